import { dateFromParts, daysBetween, type IsoDate } from '@/domain/calendar';
import type { Offset } from '../types';
import type { DateParts } from './parts';

/** What a sentence says of a date that lacks its year or month. */
export interface Hints {
  pointsAhead?: boolean;
  /** -1 for "last year". */
  yearShift?: number;
  /** 1 for "next month". */
  monthShift?: number;
}

/** A two-digit year further ahead than this belongs to the century before. */
const YEARS_AHEAD = 10;
/** Far enough to reach a 29 February. */
const MONTHS_TO_SEARCH = 8 * 12;

function fullYear(year: number, thisYear: number): number {
  if (year >= 100) return year;
  return 2000 + year <= thisYear + YEARS_AHEAD ? 2000 + year : 1900 + year;
}

/** How far a date lies from today. One that lacks its year or month is the nearest that fits. */
export function offsetOf(
  { day, month, year }: DateParts,
  today: IsoDate,
  { pointsAhead, yearShift, monthShift }: Hints,
): Offset | undefined {
  const thisYear = Number(today.slice(0, 4));
  const thisMonth = thisYear * 12 + Number(today.slice(5, 7)) - 1;

  /** `months` counts from January of the year 0. */
  function offsetIn(months: number): Offset | undefined {
    if (day === undefined) return { unit: 'months', count: months - thisMonth };
    const date = dateFromParts(Math.floor(months / 12), (months % 12) + 1, day);
    return date ? { unit: 'days', count: daysBetween(today, date) } : undefined;
  }

  if (year !== undefined && month !== undefined) {
    return offsetIn(fullYear(year, thisYear) * 12 + month - 1);
  }

  if (month !== undefined && yearShift !== undefined) {
    return offsetIn((thisYear + yearShift) * 12 + month - 1);
  }
  if (month === undefined && monthShift !== undefined) return offsetIn(thisMonth + monthShift);

  const step = pointsAhead ? 1 : -1;
  for (let distance = 0; distance <= MONTHS_TO_SEARCH; distance += 1) {
    const months = thisMonth + distance * step;
    if (month !== undefined && months % 12 !== month - 1) continue;
    const offset = offsetIn(months);
    if (offset && offset.count * step >= 0) return offset;
  }
  return undefined;
}
