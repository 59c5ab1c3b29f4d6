import { AFTER_A_DAY, BEFORE_A_DAY, BEFORE_A_LATE_DAY, WEEKDAYS } from '@/data/redaction/dates';
import { hasUnitAt, isQuantity, NUMBER_END, NUMBER_START, UNIT } from '../numbers/quantities';
import type { Languages } from '../text/languages';
import { anyOf, followedBy, precededBy, type Match } from '../text/patterns';
import { DAY, form, MONTH, type DateForm } from './form';

const YEAR = '(?<year>(?:19|20)\\d\\d)';
const SEPARATOR = ' ?[-/.|] ?';

const hasCueBefore = precededBy(`${anyOf(BEFORE_A_DAY, WEEKDAYS)}[\\s.,:]{0,3}(?:the )?`);
const hasCueAfter = followedBy(` ?${anyOf(AFTER_A_DAY)}`);
const hasRangeAfter = followedBy(' ?(?:-|bis|und) ?(?:zum )?\\d\\d?\\.\\d');
const countsLymphNodes = precededBy('n[0-3][a-c]? ?\\(');
const LATE_DAY = '(?:1[3-9]|2\\d|3[01])';
const HAS_LATE_DAY = new RegExp(LATE_DAY);
const hasWeakCueBefore = precededBy(`${anyOf(BEFORE_A_LATE_DAY)} `);
const opensDayRange = followedBy(
  ` ?(?:-|to) ?(?:${MONTH}/${LATE_DAY}|${LATE_DAY}/${MONTH})\\b(?!${UNIT})`,
);
const endsRange = precededBy('\\d/\\d\\d? ?(?:-|to) ?');

const pair = (separator: string): string => `(?<first>${DAY})${separator}(?<second>${DAY})`;
const numeric = (source: string, accepts?: DateForm['accepts']): DateForm =>
  form(`(?=\\d)${NUMBER_START}${source}`, accepts);

const isNoQuantity = (text: string, match: Match): boolean => !isQuantity(text, match);

function isCued(text: string, { start, end }: Match): boolean {
  return (hasCueBefore(text, start) || hasCueAfter(text, end)) && !hasUnitAt(text, end);
}

/** Short dates look like doses and scores, so they need a leading zero or a word such as "on". */
function isSignalled(text: string, match: Match): boolean {
  const isPadded = /(?<!\d)0\d/.test(match.value);
  return (isPadded || isCued(text, match)) && !isQuantity(text, match);
}

/** "From 2/14" and "9/2-9/16" are dates, where "from 7/10" and "1/4-1/2" are not. */
function isUnlikeAFraction(text: string, match: Match): boolean {
  const { start, end, value } = match;
  if (isQuantity(text, match)) return false;
  if (opensDayRange(text, end)) return true;
  return (
    HAS_LATE_DAY.test(value) &&
    value !== '24/7' &&
    (hasWeakCueBefore(text, start) || endsRange(text, start))
  );
}

/** Only English puts the month first. Elsewhere 05/18 is May 2018. */
function isDayAndMonth(text: string, match: Match, languages: Languages): boolean {
  if (languages.includes('en')) return isSignalled(text, match) || isUnlikeAFraction(text, match);
  return Number(match.groups.second) <= 12 && isSignalled(text, match);
}

/** German letters date a history as "Stent 11/19". A tablet's two strengths are round, as in 5/25. */
function isMonthAndYear(text: string, match: Match, languages: Languages): boolean {
  if (countsLymphNodes(text, match.start)) return false;
  if (isSignalled(text, match)) return true;
  const [month, year] = [Number(match.groups.month), Number(match.groups.year)];
  const isRound = month % 5 === 0 && year % 5 === 0;
  return languages.includes('de') && year > 12 && !isRound && !isQuantity(text, match);
}

/** With day, month and year. */
export const FULL_NUMERIC_FORMS: DateForm[] = [
  // 2026-05-03
  numeric(`${YEAR}${SEPARATOR}(?<month>${MONTH})${SEPARATOR}(?<day>${DAY})(?!\\d)`),
  // 3/5/2026
  numeric(`${pair(SEPARATOR)}${SEPARATOR}${YEAR}(?!\\d)`),
  // 03 05 2026
  numeric(`(?=\\d\\d \\d\\d )${pair(' ')} ${YEAR}(?!\\d|${UNIT})`),
  // 3.5.26
  numeric(`${pair('(?<mark>[/.])')}\\k<mark>(?<year>\\d\\d)${NUMBER_END}`, isNoQuantity),
  // 03-05-26, which could be three doses
  numeric(`(?<!\\d-)${pair('-')}-(?<year>\\d\\d)(?!-?\\d)`, isSignalled),
];

/** With two of the three. */
export const SHORT_NUMERIC_FORMS: DateForm[] = [
  // 05/2026
  numeric(`(?<month>${MONTH})[/.-]${YEAR}${NUMBER_END}`, isNoQuantity),
  // 2026-05
  numeric(`(?<![a-z]-)${YEAR}[/.-](?<month>0[1-9]|1[0-2])(?![/.-]?\\d|${UNIT})`),
  // on 3/5
  numeric(`${pair(' ?/ ?')}${NUMBER_END}`, isDayAndMonth),
  // am 3.5.
  numeric(
    `(?<day>${DAY})\\.(?<month>${MONTH})\\.(?!\\d)`,
    (text, match) => isSignalled(text, match) || hasRangeAfter(text, match.end),
  ),
  // le 3.05
  numeric(`(?<day>${DAY})[.-](?<month>0[1-9]|1[0-2])(?![.-]?\\d)`, isCued),
  // 05/26
  numeric(`(?<month>${MONTH})/(?<year>\\d\\d)${NUMBER_END}`, isMonthAndYear),
];
