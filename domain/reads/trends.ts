import { dayNumber, type IsoDate } from '@/domain/calendar';
import { SIGNALS, type Signal } from '@/domain/health/types';
import { BASELINE_WINDOW_DAYS, baselineOf, zScore, type Baseline } from './baseline';
import { wholeDaysBetween, valuesOf, type History, type Series } from './history';

export const LOOK_DAYS = 90;
export const LOOK_REFRESH_DAYS = 7;

/** The mean of a span's last 28 days against that of its first 28. */
export interface Change {
  from: number;
  to: number;
  /** In SDs of the first 28 days. */
  z: number;
  /** Anything but `steady` is a notable change. */
  direction: 'up' | 'down' | 'steady';
}

/** One signal over a span of days, all from one source. */
export interface Trend {
  type: Signal;
  points: { date: IsoDate; value: number }[];
  /** Of the span's last 28 days. */
  baseline: Baseline | null;
  /** Null when either end of the span has too few values. */
  change: Change | null;
}

export type NotableTrend = Trend & { change: { direction: 'up' | 'down' } & Change };

function changeBetween(first: Baseline, last: Baseline): Change {
  const z = zScore(last.mean, first);
  const way = z > 0 ? 'up' : 'down';
  return { from: first.mean, to: last.mean, z, direction: Math.abs(z) < 1 ? 'steady' : way };
}

function trendOf(series: Series, from: number, to: number): Trend {
  const first = baselineOf(
    valuesOf(wholeDaysBetween(series, from, from + BASELINE_WINDOW_DAYS - 1)),
  );
  const last = baselineOf(valuesOf(wholeDaysBetween(series, to - BASELINE_WINDOW_DAYS + 1, to)));
  return {
    type: series.type,
    points: wholeDaysBetween(series, from, to).map(({ date, value }) => ({ date, value })),
    baseline: last,
    change: first && last && changeBetween(first, last),
  };
}

/** HRV taken asleep is the cleaner measure, so it is used even when it has only half the days. */
function weightOf({ days, method }: Series): number {
  return method.endsWith('Asleep') ? days.size * 2 : days.size;
}

/** A trend for each signal in a history that runs from `from` to `to`, by its fullest source. */
export function trendsOf(history: History, from: IsoDate, to: IsoDate): Trend[] {
  const fullestFirst = [...history].sort((one, other) => weightOf(other) - weightOf(one));
  return SIGNALS.flatMap((type) => {
    const series = fullestFirst.find((candidate) => candidate.type === type);
    return series ? trendOf(series, dayNumber(from), dayNumber(to)) : [];
  });
}

/** Largest first. */
export function notableTrends(trends: readonly Trend[]): NotableTrend[] {
  return trends
    .filter((trend): trend is NotableTrend => !!trend.change && trend.change.direction !== 'steady')
    .sort((one, other) => Math.abs(other.change.z) - Math.abs(one.change.z));
}
