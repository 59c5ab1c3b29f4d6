import type { TimeZone } from '@/domain/calendar';
import { dailyMeansBySource, type Sample } from './samples';
import type { SleepSession } from './sleep';
import { toMetricDaily, type HrvStatistic, type MetricDaily } from './types';

/**
 * Two means a day for each source: of the samples taken asleep, and of them all. Each has its own
 * baseline, so a night without the watch is compared with whole days and not with nights.
 */
export function hrvDays(
  samples: readonly Sample[],
  sessions: readonly SleepSession[],
  statistic: HrvStatistic,
  zone: TimeZone,
): MetricDaily[] {
  const asleep = samples.flatMap((sample) => {
    const session = sessions.find(({ start, end }) => start <= sample.at && sample.at <= end);
    return session ? { ...sample, ownDate: session.date } : [];
  });
  return [
    ...dailyMeansBySource(asleep, zone).map((day) =>
      toMetricDaily('hrv', day, `${statistic}Asleep`),
    ),
    ...dailyMeansBySource(samples, zone).map((day) => toMetricDaily('hrv', day, statistic)),
  ];
}
