import type { IsoDate } from '@/domain/calendar';
import { NUMBER_START } from '../numbers/quantities';
import type { Languages } from '../text/languages';
import { anyOf, followedBy, matchesOf, precededBy, spanOf, type Match } from '../text/patterns';
import type { Span } from '../types';
import { hintsAround, isBirthDate } from './context';
import { CHINESE_FORMS } from './chineseForms';
import { DAY } from './form';
import { FULL_NUMERIC_FORMS, SHORT_NUMERIC_FORMS } from './numericForms';
import { offsetOf } from './offset';
import { dayOrderOf, partsOf } from './parts';
import { LONE_FORMS, WORDED_FORMS } from './wordedForms';

/** The most telling first, since a stretch of text goes to the first form that fits it. */
const DATE_FORMS = [
  ...FULL_NUMERIC_FORMS,
  ...CHINESE_FORMS,
  ...WORDED_FORMS,
  ...SHORT_NUMERIC_FORMS,
  ...LONE_FORMS,
];

/** As in "rue du 8 mai 1945". */
const namesAStreet = precededBy(`${anyOf('rue_du avenue_du place_du calle avenida straße_des')} `);

const hasTwoDigitsAt = followedBy(' \\d\\d\\b');

const UNTIL = anyOf('to and au et bis bis_zum und al y से');
const RANGE_START = new RegExp(
  `(?<=${NUMBER_START}(${DAY})((?:\\.|st|nd|rd|th|er)? ?(?:-|${UNTIL}) ?))`,
  'y',
);

function writtenDates(text: string, languages: Languages): Match[] {
  const taken = new Uint8Array(text.length);
  const dates: Match[] = [];
  for (const { pattern, accepts } of DATE_FORMS) {
    for (const match of matchesOf(pattern, text)) {
      const { start, end, groups } = match;
      if (taken[start] || taken[end - 1] || !accepts(text, match, languages)) continue;
      if (Math.min(Number(groups.first), Number(groups.second)) > 12) continue;
      taken.fill(1, start, end);
      if (!namesAStreet(text, start)) dates.push(match);
    }
  }
  return [
    ...dates,
    ...dates.flatMap((date) => rangeStart(text, date)).filter(({ start }) => !taken[start]),
  ];
}

/** The "3" of "3 to 5 May", as a date in the same month. */
function rangeStart(text: string, date: Match): Match[] {
  RANGE_START.lastIndex = date.start;
  const [, day, link = ''] = RANGE_START.exec(text) ?? [];
  const part = date.groups.first ? 'first' : 'day';
  if (!day || !/^\d/.test(date.value) || !(Number(day) < Number(date.groups[part]))) return [];
  const end = date.start - link.length;
  return [{ ...date, start: end - day.length, end, groups: { ...date.groups, [part]: day } }];
}

/** Elsewhere the "85" of "nov 30 85" could be a reading. In a birth date it is the year. */
function birthDateSpan(text: string, { start, end, groups }: Match): Span {
  const hasYearAfter = !groups.year && hasTwoDigitsAt(text, end);
  return { kind: 'birthDate', start, end: hasYearAfter ? end + ' 85'.length : end };
}

export function findDates(text: string, languages: Languages, today: IsoDate): Span[] {
  const dates = writtenDates(text, languages);
  const dayOrder = dayOrderOf(dates, languages);
  return dates.map((date) => {
    // Its offset would give a birth date away.
    if (isBirthDate(text, date)) return birthDateSpan(text, date);
    const parts = partsOf(date, dayOrder);
    const hints = date.groups.year ? {} : hintsAround(text, date);
    return { ...spanOf('date', date), offset: parts && offsetOf(parts, today, hints) };
  });
}
