import { addDays, localDate, type IsoDate } from '@/domain/calendar';
import { METRIC_TYPES, type MetricType } from '@/domain/health/types';
import type { Clock } from '@/services/clock/types';
import type { HealthSource } from '@/services/health/types';
import { sampleDays, sampleGlucose, sampleHourlySteps } from '../sample/wearer';
import { scenario, type Scenario } from '../scenario';

const SLOW_ANSWER_MS = 20_000;

/** What the store holds in each scenario. */
const HOLDINGS: Record<Scenario['health'], { days: number; types: readonly MetricType[] }> = {
  full: { days: 120, types: METRIC_TYPES },
  slow: { days: 120, types: METRIC_TYPES },
  tenDays: { days: 10, types: ['sleepMin', 'hrv', 'steps'] },
  fiveDays: { days: 5, types: ['sleepMin', 'hrv', 'restingHr', 'steps'] },
  denied: { days: 0, types: [] },
};

export function createScenarioHealth(clock: Clock): HealthSource {
  async function holds(type: MetricType): Promise<boolean> {
    const { health } = scenario.get();
    if (health === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_MS));
    return HOLDINGS[health].types.includes(type);
  }

  function isHeld({ date }: { date: IsoDate }): boolean {
    const { days } = HOLDINGS[scenario.get().health];
    return date > addDays(localDate(clock.now(), clock.zone), -days);
  }

  return {
    status: async () => (scenario.get().health === 'denied' ? 'denied' : 'asked'),
    requestAccess: async () => undefined,
    // Stands for the user going there and allowing everything.
    openSettings: async () => scenario.change({ health: 'full' }),
    readDaily: async (type, from, to) =>
      (await holds(type)) ? sampleDays(clock, type, from, to).filter(isHeld) : [],
    readHourlySteps: async (from, to) =>
      (await holds('steps')) ? sampleHourlySteps(clock, from, to).filter(isHeld) : [],
    readLatestGlucose: async () => ((await holds('glucose')) ? sampleGlucose(clock) : null),
  };
}
