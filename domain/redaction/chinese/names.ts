import * as chinese from '@/data/redaction/chinese';
import { blankOut, joinNeighbours } from '../merge';
import { UNIT } from '../numbers/quantities';
import { followedBy, HAN, matchesOf, oneOf, precededBy, spanOf, termsOf } from '../text/patterns';
import type { Range, Span } from '../types';
import { nameCandidatesAt, surnameAt } from './nameCandidates';
import { costsOf, segment } from './segment';

const RUN = new RegExp(`[${HAN}]+`, 'g');
const MEDICAL_WORD = new RegExp(
  `${oneOf(termsOf(chinese.NAME_LIKE_WORDS))}|[${HAN}]{1,2}${oneOf(termsOf(chinese.DRUG_ENDINGS))}`,
  'g',
);
const FIELD_NAME = `${oneOf(termsOf(chinese.NAME_FIELDS))}(?: ?:\\s?|[ \\t])|姓 ?名[\\s:]{0,2}`;
const FIELD_END = `(?:(?![${HAN}])|(?=${oneOf(termsOf(chinese.OTHER_FIELDS))}))`;
/** Forms pad a name of two characters with a space. */
const FIELD = new RegExp(`(?:${FIELD_NAME})(?<name>[${HAN}] ?[${HAN}]{1,3}?)${FIELD_END}`, 'g');
/** The dot between the parts of a foreign name. */
const NAME_DOT = new RegExp(`(?<=[${HAN}])·(?:[a-z]·)?(?=[${HAN}])`, 'g');
const LONGEST_NAME_PART = 6;
const FUNCTION_CHARACTERS = '的和与在是由为于及了也对被';
const NAME_LENGTHS = [4, 3, 2];

const hasMedicalEnding = followedBy(
  `${oneOf(termsOf(chinese.AFTER_A_MEDICAL_NAME))}|病(?![了人情史历])| ?\\d[\\d.]{0,5}${UNIT}`,
);
const isTaken = precededBy('(?:吃|服|服用|注射|开)[了的着过]?');

function likelyNames(text: string, runs: Range[]): Range[] {
  return runs
    .flatMap((run) => segment(text, run, (start) => nameCandidatesAt(text, start)))
    .flatMap(({ start, nameEnd }) => (nameEnd ? [{ start, end: nameEnd }] : []))
    .filter(
      ({ start, end }) =>
        !hasMedicalEnding(text, end) && !(end - start > 1 && isTaken(text, start)),
    );
}

function namesInFields(text: string): Range[] {
  return matchesOf(FIELD, text)
    .map(({ end, groups }) => ({ start: end - (groups.name ?? '').length, end }))
    .filter(({ start }) => surnameAt(text, start));
}

/** 玛丽·居里. */
function dottedNames(text: string): Range[] {
  const spellsName = (index: number): boolean =>
    costsOf('foreignCharacters').has(text.charAt(index)) &&
    !FUNCTION_CHARACTERS.includes(text.charAt(index));
  return matchesOf(NAME_DOT, text).map((dot) => {
    let [start, end] = [dot.start - 1, dot.end + 1];
    while (dot.start - start < LONGEST_NAME_PART && spellsName(start - 1)) start -= 1;
    while (end - dot.end < LONGEST_NAME_PART && spellsName(end)) end += 1;
    return { start, end };
  });
}

function repeats(text: string, runs: Range[], names: Range[]): Range[] {
  const known = new Set(names.map(({ start, end }) => text.slice(start, end)));
  const openers = new Set(names.map(({ start }) => text.charAt(start)));
  const found: Range[] = [];
  for (const run of runs) {
    for (let start = run.start; start < run.end; start += 1) {
      if (!openers.has(text.charAt(start))) continue;
      const length = NAME_LENGTHS.find(
        (each) => start + each <= run.end && known.has(text.slice(start, start + each)),
      );
      if (length) found.push({ start, end: start + length });
    }
  }
  return found;
}

export function findChineseNames(source: string): Span[] {
  const text = blankOut(source, matchesOf(MEDICAL_WORD, source));
  const runs = matchesOf(RUN, text);
  const names = joinNeighbours(
    [...namesInFields(text), ...dottedNames(text), ...likelyNames(text, runs)],
    0,
  );
  return [...names, ...repeats(text, runs, names)].map((range) => spanOf('name', range));
}
