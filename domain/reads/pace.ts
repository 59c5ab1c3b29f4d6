import { addDays, type IsoDate } from '@/domain/calendar';
import { HOURS_IN_DAY } from '@/domain/health/steps';
import { isReading, toMetricDaily, type HourlySteps } from '@/domain/health/types';
import { mean, sum } from '@/domain/statistics';
import { BASELINE_MIN_DAYS } from './baseline';
import { seriesOf, type History } from './history';
import { isJudged, judgeSeries, judgeSignal, type SignalReading } from './signals';
import type { ReadWindow } from './window';

/** A value beside the usual one. The value is null when it is missing or still to come. */
export interface Comparison {
  value: number | null;
  usual: number;
}

function countsOn(hourly: HourlySteps[], date: IsoDate): number[] {
  return hourly.find((day) => day.date === date)?.counts ?? [];
}

/** A day's steps against other days' by the same hour, as far as its hours have been read. */
function judgePace(
  hourly: HourlySteps[],
  { date, source }: SignalReading,
  hour: number,
): SignalReading {
  const byHour = Math.min(hour, countsOn(hourly, date).length);
  const totals = hourly
    .filter(({ counts }) => counts.length >= byHour)
    .map((day) => ({ date: day.date, value: sum(day.counts.slice(0, byHour)), source }))
    .filter(isReading)
    .map((total) => toMetricDaily('steps', total));
  return { ...judgeSeries(seriesOf('steps', totals), date), byHour };
}

/** Steps build up over a day, so a read judges a finished day's, or the pace of this one. */
export function judgeSteps(
  history: History,
  hourly: HourlySteps[],
  { date, kind, hour }: ReadWindow,
): SignalReading {
  const wholeDay = judgeSignal(history, 'steps', date);
  if (hour === null) return wholeDay;

  const yesterday = judgeSignal(history, 'steps', addDays(date, -1));
  if (kind === 'morning') return yesterday;

  const pace = judgePace(hourly, wholeDay, hour);
  return isJudged(pace) ? pace : yesterday;
}

/** The steps of each of a day's hours. Empty when that day, or a week of others, has no hours. */
export function compareHours(hourly: HourlySteps[], date: IsoDate): Comparison[] {
  const counts = countsOn(hourly, date);
  const earlier = hourly.filter((day) => day.date < date && day.counts.length === HOURS_IN_DAY);
  if (counts.length === 0 || earlier.length < BASELINE_MIN_DAYS) return [];
  return Array.from({ length: HOURS_IN_DAY }, (_, hour) => ({
    value: counts[hour] ?? null,
    usual: Math.round(mean(earlier.map((day) => day.counts[hour] ?? 0))),
  }));
}
