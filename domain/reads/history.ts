import { dayNumber } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { SIGNALS, type MetricDaily, type Method, type Signal } from '@/domain/health/types';

/** Values that can be compared with one another. */
export interface Series {
  name: string;
  type: Signal;
  method: Method;
  /** By day number. */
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

export function seriesOf(type: Signal, rows: readonly MetricDaily[]): Series {
  const [first] = rows;
  return {
    name: first ? seriesName(first) : type,
    type,
    method: first?.method ?? 'standard',
    days: new Map(rows.map((row) => [dayNumber(row.date), row])),
  };
}

/** In order of name, so that a choice between equals falls the same way every day. */
export function historyOf(rows: readonly MetricDaily[]): History {
  const byType = groupBy(rows, ({ type }) => type);
  return SIGNALS.flatMap((type) => {
    const bySeries = groupBy(byType.get(type) ?? [], seriesName);
    return [...bySeries.values()].map((days) => seriesOf(type, days));
  }).sort((one, other) => (one.name < other.name ? -1 : 1));
}

/** From one day number to another, both included. A missing day has no row. */
export function wholeDaysBetween(series: Series, first: number, last: number): MetricDaily[] {
  const rows = [];
  for (let day = first; day <= last; day += 1) {
    const row = series.days.get(day);
    if (row && !row.partial) rows.push(row);
  }
  return rows;
}

export const valuesOf = (rows: readonly MetricDaily[]): number[] => rows.map(({ value }) => value);
