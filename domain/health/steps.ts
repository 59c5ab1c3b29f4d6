import type { IsoDate } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { sum } from '@/domain/statistics';
import { isReading, type HourlySteps } from './types';

export const HOURS_IN_DAY = 24;

/** Nobody takes the same number of steps in this many hours and none in the others. */
const EVEN_HOURS = 6;

/** The platform's own total for a day or an hour, with overlapping devices counted once. */
export interface StepTotal {
  date: IsoDate;
  /** The hour on the clock at which it starts. */
  hour: number;
  value: number;
}

/** Some apps write one record for a whole day, which the platform shares out among its hours. */
function isSharedOut(totals: readonly StepTotal[]): boolean {
  // The last hour gets less when the record ends part of the way through it.
  const counts = totals.slice(0, -1).map(({ value }) => value);
  return counts.length >= EVEN_HOURS && Math.max(...counts) - Math.min(...counts) <= 1;
}

/** Takes totals in order of time. A day whose hours say nothing of when steps were taken is left out. */
export function hourlyStepDays(totals: readonly StepTotal[]): HourlySteps[] {
  return [...groupBy(totals.filter(isReading), ({ date }) => date)]
    .filter(([, dayTotals]) => !isSharedOut(dayTotals))
    .map(([date, dayTotals]) => ({
      date,
      // An hour has two totals when the clocks go back.
      counts: Array.from({ length: HOURS_IN_DAY }, (_, hour) =>
        Math.round(sum(dayTotals.filter((total) => total.hour === hour).map(({ value }) => value))),
      ),
    }));
}
