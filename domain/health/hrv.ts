import type { TimeZone } from '@/domain/calendar';
import { dailyMeansBySource, type Sample } from './samples';
import type { SleepSession } from './sleep';
import { toMetricDaily, type HrvStatistic, type MetricDaily } from './types';

/** Each is dated by its session. Both lists are walked once, since a ring gives thousands. */
function takenAsleep(samples: readonly Sample[], sessions: readonly SleepSession[]): Sample[] {
  const asleep = [];
  const sessionsToCome = [...sessions];
  for (const sample of [...samples].sort((one, other) => one.at - other.at)) {
    while (sessionsToCome[0] && sessionsToCome[0].end < sample.at) sessionsToCome.shift();
    const session = sessionsToCome[0];
    if (session && session.start <= sample.at) asleep.push({ ...sample, ownDate: session.date });
  }
  return asleep;
}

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
  const asleep = takenAsleep(samples, sessions);
  return [
    ...dailyMeansBySource(asleep, zone).map((day) =>
      toMetricDaily('hrv', day, `${statistic}Asleep`),
    ),
    ...dailyMeansBySource(samples, zone).map((day) => toMetricDaily('hrv', day, statistic)),
  ];
}
