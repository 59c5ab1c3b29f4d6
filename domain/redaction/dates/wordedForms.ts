import * as words from '@/data/redaction/dates';
import { NUMBER_END, NUMBER_START, UNIT } from '../numbers/quantities';
import { anyOf, followedBy, LETTERS, precededBy, type Match } from '../text/patterns';
import { DAY, form, type DateForm } from './form';

const ORDINAL = '(?:st|nd|rd|th|er|ere|eme|ro|o|°|ten)';
const DAY_IN_DIGITS = `(?=\\d)${NUMBER_START}(?<![a-z])${DAY}(?!\\d)`;
const ANY_DAY = `(?<day>${DAY_IN_DIGITS}|${anyOf(...words.DAYS_IN_WORDS)})${ORDINAL}?`;
const MONTH_NAME = `(?<month>${anyOf(...words.MONTHS, ...words.SHORT_MONTHS)})`;

const BEFORE_FULL_YEAR =
  '\\.?(?:,?\\s?| (?:de|del|of|del ano|सन्?) |[/-])(?=(?:1\\.?[5-9]|2\\.?0)\\d\\d|[dm])';
const BEFORE_SHORT_YEAR =
  "(?:\\.?,? ?'|[/.-]| (?=\\d\\d(?:[,.;)]\\s|\\.?$|\\n))|)(?=\\d\\d(?!\\d))";
const YEAR_IN_WORDS = `${anyOf('deux_mille mille_neuf_cent dos_mil mil_novecientos')}(?:[ -]${anyOf(...words.DAYS_IN_WORDS, words.TENS_IN_WORDS)}){0,4}`;
const THEN_YEAR = `(?:${BEFORE_FULL_YEAR}|${BEFORE_SHORT_YEAR})(?<year>\\d\\.?\\d{3}|\\d\\d|${YEAR_IN_WORDS})${NUMBER_END}(?!${UNIT})`;

const hasCueBefore = precededBy(`${anyOf(words.BEFORE_A_MONTH)}[ -]?`);
const hasCueAfter = followedBy(` ${anyOf(words.AFTER_A_MONTH)}`);
const hasVerbAfter = followedBy(
  ` ${anyOf('be have not also help cause need make mean take work')}`,
);

/** "On the 3rd" is a date, and "on the 3rd floor" or "am 3. Tag" is not. */
const PHRASE_END = `(?![,./-]?\\d|${UNIT})(?:(?! ?[${LETTERS}\\d])|(?= ${anyOf(words.AFTER_A_LONE_DAY)}))`;

/** In "2 may be enough" and "a week or 2 ago", no month is meant. */
function meansMonth(text: string, { groups, value, end }: Match): boolean {
  if (groups.year) return true;
  if (groups.month === 'ago') return value.includes(' de ');
  return !(value.endsWith('may') && hasVerbAfter(text, end));
}

function isCuedMonth(text: string, { start, end, value }: Match): boolean {
  if (value === 'mar' || value === 'ago') return false;
  // In Hindi typed in Latin letters, "mai" is "I".
  return hasCueBefore(text, start) || (value !== 'mai' && hasCueAfter(text, end));
}

/** With the month's name, and a day or a year. */
export const WORDED_FORMS: DateForm[] = [
  // May 3rd, 2026
  form(`${MONTH_NAME}\\.?[\\s-]?(?:the )?${ANY_DAY}(?![/.-]\\d\\d(?!\\d))${THEN_YEAR}`),
  // 3 May, 3 de mayo de 2026, 03-MAY-26
  form(`${ANY_DAY}(?: of | de |[.,]?\\s?|[/-])${MONTH_NAME}(?:${THEN_YEAR})?`, meansMonth),
  // May 3
  form(`${MONTH_NAME}\\.? ?(?:the )?${ANY_DAY}(?![a-z]|,\\d)${NUMBER_END}(?!${UNIT})`, meansMonth),
  // May 2026
  form(`${MONTH_NAME}${THEN_YEAR}`),
];

/** A month or a day on its own. */
export const LONE_FORMS: DateForm[] = [
  // in May
  form(MONTH_NAME, isCuedMonth),
  // the 23rd
  form(`(?=\\d)(?<=\\b(?:the|on) )(?<day>${DAY})(?:st|nd|rd|th)${PHRASE_END}`),
  // am 23.
  form(`(?=\\d)(?<=\\b(?:am|zum|dem|den) )(?<day>${DAY})\\.${PHRASE_END}`),
  // le 23, el día 23
  form(`(?=\\d)(?<=\\b(?:le|el|el dia) )(?<day>${DAY})(?:er)?${PHRASE_END}`),
  // jueves 23
  form(`(?=\\d)(?<=${anyOf(words.WEEKDAYS)} )(?<day>${DAY})${ORDINAL}?${PHRASE_END}`),
  // 23 तारीख
  form(`(?<day>${DAY_IN_DIGITS}) ?${anyOf('tarikh tareekh tarik तारीख़')}`),
];
