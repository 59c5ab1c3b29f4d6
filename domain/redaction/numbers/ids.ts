import { ID_LABELS, NUMBER_WORDS, WARD_LABELS } from '@/data/redaction/numbers';
import type { Passage } from '../text/passage';
import { anyOf, matchesOf, precededBy, spanOf, type Match } from '../text/patterns';
import type { Range, Span } from '../types';
import { digitCount, hasUnitAt, isQuantity, NUMBER_END, NUMBER_START, UNIT } from './quantities';

const KNOWN_FORMS = {
  usSocialSecurity: '\\d{3}-\\d\\d-\\d{4}',
  usMedicare: '\\d[a-z][a-z\\d]\\d-?[a-z][a-z\\d]\\d-?[a-z]{2}\\d\\d',
  ukNationalInsurance: '[a-z]{2} \\d\\d \\d\\d \\d\\d [a-d]',
  frenchSocialSecurity: '[12] \\d\\d \\d\\d (?:\\d\\d|2[ab]) ?\\d{3} \\d{3}(?: \\d\\d)?',
  germanPension: '\\d\\d \\d{6} [a-z] \\d{3}',
  spanishIdentity: '\\d\\d\\.?\\d{3}\\.?\\d{3}-?[a-z]',
  spanishSocialSecurity: '\\d\\d[ /-]\\d{7,8}[ /-]\\d\\d',
  indianHealthAccount: '\\d\\d(?:[ -]\\d{4}){3}',
  aadhaarOrCard: '\\d{4}(?:[ -]\\d{4}){2,4}',
  dottedGroups: '\\d{3,4}\\.\\d{4}(?:\\.\\d{2,4}){1,2}',
  numberInBoxes: '(?!(?<digit>\\d)(?: \\k<digit>){3})(?<!\\b\\d )\\d(?: \\d\\b){9,60}',
  dateInBoxes: '[0-3] \\d (?:[./] )?[01] \\d (?:[./] )?(?:1 9|2 0) \\d \\d',
  iban: '[a-z]{2}\\d\\d [a-z\\d]{4}(?: \\d{4}){2,6}(?: \\d{1,3})?',
};
const KNOWN_FORM = new RegExp(
  `\\b${NUMBER_START}(?:${Object.values(KNOWN_FORMS).join('|')})\\b${NUMBER_END}`,
  'g',
);

/** Letters and digits in groups, of which one of the first three has a digit. */
const CODE =
  '\\b(?:[a-z]{1,6}[-/]){0,2}[a-z]{0,12}\\d[a-z\\d]*(?:[-/.][a-z]{0,4}\\d[a-z\\d]*){0,6}(?:-[a-z]{1,3}\\b)?';
const CODE_PREFIX = /(?<=\b([A-Z]{1,4} ))/y;
const ANY_CODE = new RegExp(CODE, 'g');
const SPACED_CODE = new RegExp(`${CODE}(?: \\d{2,10}\\b(?!${UNIT})){0,6}`, 'y');

const LINKING_WORDS = `is was card code ends_in ending_in ending c'est est le de du ist lautet es el hai है कार्ड 是 为`;
const hasLabelAt = precededBy(
  `${anyOf(ID_LABELS)}(?:[\\s.:#°=()-]|${anyOf(NUMBER_WORDS, LINKING_WORDS)}){0,9}`,
);
const hasNumberWordAt = precededBy(
  `(?:#|nummer|${anyOf(NUMBER_WORDS)})(?:[\\s.:]|${anyOf(LINKING_WORDS)}){0,4}`,
);

const hasWardAt = precededBy(`${anyOf(WARD_LABELS)}[ .:]{0,3}`);

const LEAST_DIGITS_AFTER_A_LABEL = 4;
const HAS_QUANTITY = new RegExp(`\\d${UNIT}`);
/** A year, a decimal, a blood pressure or a round count. */
const EVERYDAY_NUMBER = /^(?:(?:19|20)\d\d|\d+\.\d\d?|\d{2,3}[/-]\d{2,3}|\d{1,4}000)$/;
const ROUND_NUMBERS = /^(?:\d{0,5}00\b\D?)+$/;
const UNLABELLED_FORMS = [
  /(?<![\d.])\d{7}/,
  /^\d{4}(?!00)\d\d$/,
  /[a-z](?:\d\d)?-?\d{5}|\d{5}-?[a-z]/i,
  /^[A-Z]{2,5}[-/]?\d{4}/,
  /^[a-z]{5}\d{4}[a-z]$/,
  /^(?=.*\d{4})\d{2,}(?:-\d{2,}){2,}$/,
];

/** Where a labelled code starts, which may be at letters of its own: "ID: YIF 804 412". */
function labelledStart({ text, cased }: Passage, { start }: Match): number | undefined {
  if (hasLabelAt(text, start) || hasNumberWordAt(text, start)) return start;
  CODE_PREFIX.lastIndex = start;
  const prefix = CODE_PREFIX.exec(cased)?.[1];
  return prefix && hasLabelAt(text, start - prefix.length) ? start - prefix.length : undefined;
}

function labelledCode(passage: Passage, code: Match): Range | undefined {
  const start = labelledStart(passage, code);
  if (start === undefined) return undefined;
  SPACED_CODE.lastIndex = code.start;
  const value = SPACED_CODE.exec(passage.text)?.[0] ?? '';
  const isId = digitCount(value) >= LEAST_DIGITS_AFTER_A_LABEL || /^[a-z]+-?\d{3}/.test(value);
  return isId && !EVERYDAY_NUMBER.test(value)
    ? { start, end: code.start + value.length }
    : undefined;
}

function idIn(passage: Passage, code: Match): Range[] {
  const { text, cased } = passage;
  const { start, end, value } = code;
  if (hasUnitAt(text, end) || HAS_QUANTITY.test(value)) return [];
  const labelled = labelledCode(passage, code);
  if (labelled) return [labelled];
  if (hasWardAt(text, start)) return [code];
  const written = cased.slice(start, end);
  if (!UNLABELLED_FORMS.some((form) => form.test(written))) return [];
  const isRound = EVERYDAY_NUMBER.test(value) || ROUND_NUMBERS.test(value);
  return isRound || isQuantity(text, code) ? [] : [code];
}

/** Record, insurance and identity numbers: by their form, their label or their sheer length. */
export function findIds(passage: Passage): Span[] {
  const { text } = passage;
  const known = matchesOf(KNOWN_FORM, text).filter(
    (match) => !isQuantity(text, match) && !ROUND_NUMBERS.test(match.value),
  );
  const others = matchesOf(ANY_CODE, text).flatMap((code) => idIn(passage, code));
  return [...known, ...others].map((range) => spanOf('id', range));
}
