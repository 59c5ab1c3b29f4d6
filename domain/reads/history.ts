import { dayNumber } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import type { MetricDaily, MetricType, Method } from '@/domain/health/types';

/** Values that can be compared with one another, by day number. */
export interface Series {
  type: MetricType;
  method: Method;
  days: Map<number, MetricDaily>;
}

export type History = Series[];

/** Two devices disagree on HRV and resting heart rate, so each keeps a series of its own. */
export function seriesName({
  type,
  source,
  method,
}: Pick<MetricDaily, 'type' | 'source' | 'method'>): string {
  return type === 'hrv' || type === 'restingHr' ? `${type} ${source} ${method}` : type;
}

/** In order of name, so that a choice between equals falls the same way every day. */
export function historyOf(rows: readonly MetricDaily[]): History {
  return [...groupBy(rows, seriesName)]
    .sort(([one], [other]) => (one < other ? -1 : 1))
    .flatMap(([, days]) => (days[0] ? seriesOf(days[0].type, days) : []));
}

export function seriesOf(type: MetricType, rows: readonly MetricDaily[]): Series {
  return {
    type,
    method: rows[0]?.method ?? 'standard',
    days: new Map(rows.map((row) => [dayNumber(row.date), row])),
  };
}

/** The rows from one day number to another, both included. A missing day has none. */
export function rowsBetween(series: Series, first: number, last: number): MetricDaily[] {
  const rows = [];
  for (let day = first; day <= last; day += 1) {
    const row = series.days.get(day);
    if (row) rows.push(row);
  }
  return rows;
}

export const valuesOf = (rows: readonly MetricDaily[]): number[] => rows.map(({ value }) => value);
