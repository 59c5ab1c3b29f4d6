import { daysBetween, eachDay, type IsoDate, type TimeZone } from '@/domain/calendar';
import { dateOf, type Moment } from './samples';
import type { DayValue } from './types';

/** After this day the log has probably been left off, and a count would only worry. */
export const LAST_CYCLE_DAY = 60;

/** Records this many days apart or fewer belong to one period. */
const SAME_PERIOD_DAYS = 10;

export interface PeriodRecord extends Moment {
  source: string;
  /** Undefined when the app that logged it does not mark first days. */
  isFirstDay?: boolean;
}

type Start = Pick<DayValue, 'date' | 'source'>;

function periodStarts(records: readonly PeriodRecord[], from: IsoDate, zone: TimeZone): Start[] {
  const starts: Start[] = [];
  // The days before `from` were not read, so a period may have been under way then.
  let lastFlow = from;
  for (const record of [...records].sort((one, other) => one.at - other.at)) {
    const date = dateOf(record, zone);
    const lastStart = starts.at(-1);
    const isFirstDay = record.isFirstDay ?? daysBetween(lastFlow, date) > SAME_PERIOD_DAYS;
    const isRepeat = lastStart && daysBetween(lastStart.date, date) <= SAME_PERIOD_DAYS;
    if (isFirstDay && !isRepeat) starts.push({ date, source: record.source });
    lastFlow = date;
  }
  return starts;
}

/** Each day counted from the last period's start, given the records from `from` to `to`. */
export function cycleDays(
  records: readonly PeriodRecord[],
  from: IsoDate,
  to: IsoDate,
  zone: TimeZone,
): DayValue[] {
  const newestFirst = periodStarts(records, from, zone).reverse();
  return eachDay(from, to).flatMap((date) => {
    const start = newestFirst.find((candidate) => candidate.date <= date);
    if (!start) return [];
    const value = daysBetween(start.date, date) + 1;
    return value > LAST_CYCLE_DAY ? [] : { date, value, source: start.source };
  });
}
