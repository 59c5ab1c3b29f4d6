import { localDate, type IsoDate, type TimeZone } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { mean } from '@/domain/statistics';
import { isReading, type DayValue } from './types';

export interface Moment {
  /** Milliseconds since 1970. */
  at: number;
  /** The date where it was recorded, when the record says. Otherwise the phone's zone decides. */
  ownDate?: IsoDate;
}

export interface Sample extends Moment {
  value: number;
  source: string;
}

export function dateOf({ at, ownDate }: Moment, zone: TimeZone): IsoDate {
  return ownDate ?? localDate(at, zone);
}

export function sourceNames(records: readonly { source: string }[]): string {
  return [...new Set(records.map(({ source }) => source))].sort().join(', ');
}

export function dailyMeans(samples: readonly Sample[], zone: TimeZone): DayValue[] {
  const days = groupBy(samples.filter(isReading), (sample) => dateOf(sample, zone));
  return [...days].map(([date, daySamples]) => ({
    date,
    value: mean(daySamples.map(({ value }) => value)),
    source: sourceNames(daySamples),
  }));
}

export function dailyMeansBySource(samples: readonly Sample[], zone: TimeZone): DayValue[] {
  const sources = groupBy(samples, ({ source }) => source);
  return [...sources.values()].flatMap((ofOneSource) => dailyMeans(ofOneSource, zone));
}
