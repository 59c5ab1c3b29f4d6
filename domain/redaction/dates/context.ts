/** What the words around a date say of it. */
import * as words from '@/data/redaction/dates';
import type { Vocabulary } from '@/data/redaction/vocabulary';
import { anyOf, followedBy, matchesOf, precededBy } from '../text/patterns';
import type { Range } from '../types';
import type { Hints } from './offset';

const REACH = 60;
const CLAUSE_BREAK = new RegExp(
  `[!?;\\n。।]|(?<!\\b(?:dr|dra|mr|mrs|prof))\\.\\s|${anyOf('but mais aber pero lekin लेकिन 但')}`,
);
/** It takes in its participle, which would read as the past: "will be seen". */
const FUTURE_PASSIVE = "(?:will|'ll|to) be [a-z]+";
const TENSE = new RegExp(
  `(?<ahead>${FUTURE_PASSIVE}|${anyOf(words.FUTURE_WORDS)})|${anyOf(words.PAST_WORDS)}`,
  'g',
);
const PLAN = new RegExp(anyOf(words.PLANS));

const LINKING_WORDS = "on in is the date le en est c'est am im ist der el es fue hai है 是 于 为";
const hasBirthBefore = precededBy(
  `(?:${anyOf(words.BEFORE_A_BIRTH_DATE)}(?:[\\s.:,()-]|${anyOf(LINKING_WORDS)}){0,7}|[^\\n*]\\* ?)`,
);
const hasBirthAfter = followedBy(` ?${anyOf(words.AFTER_A_BIRTH_DATE)}`);

export function isBirthDate(text: string, { start, end }: Range): boolean {
  return hasBirthBefore(text, start) || hasBirthAfter(text, end);
}

/** The nearest word with a tense decides, first before the date and then after it. */
function pointsAhead(text: string, { start, end }: Range): boolean {
  const before =
    text
      .slice(Math.max(0, start - REACH), start)
      .split(CLAUSE_BREAK)
      .at(-1) ?? '';
  const [clause = ''] = text.slice(end, end + REACH).split(CLAUSE_BREAK);
  const [after = ''] = clause.split(',');
  const tense = matchesOf(TENSE, before).at(-1) ?? matchesOf(TENSE, after)[0];
  return tense ? tense.groups.ahead !== undefined : PLAN.test(before) || PLAN.test(after);
}

/** Reads a phrase such as "last year" right beside a date. */
function shiftReader(
  phrases: Record<number, Vocabulary>,
): (text: string, date: Range) => number | undefined {
  const shifts = Object.entries(phrases).map(([shift, vocabulary]) => ({
    shift: Number(shift),
    standsBefore: precededBy(`${anyOf(vocabulary)}[^.,]{0,8}`),
    standsAfter: followedBy(`[^.,]{0,6}${anyOf(vocabulary)}`),
  }));
  return (text, { start, end }) =>
    shifts.find(
      ({ standsBefore, standsAfter }) => standsBefore(text, start) || standsAfter(text, end),
    )?.shift;
}

const yearShiftAt = shiftReader(words.OTHER_YEARS);
const monthShiftAt = shiftReader(words.OTHER_MONTHS);

export function hintsAround(text: string, date: Range): Hints {
  return {
    pointsAhead: pointsAhead(text, date),
    yearShift: yearShiftAt(text, date),
    monthShift: monthShiftAt(text, date),
  };
}
