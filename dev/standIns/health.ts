import { addDays, localDate, type IsoDate } from '@/domain/calendar';
import { METRIC_TYPES, type MetricType } from '@/domain/health/types';
import type { Clock } from '@/services/clock/types';
import type { HealthSource } from '@/services/health/types';
import { sampleDays, sampleGlucose, sampleHourlySteps } from '../sample/wearer';
import { scenario, type Scenario } from '../scenario';

/** How much of the sample wearer's past a store holds. */
interface Holdings {
  days: number;
  types: readonly MetricType[];
}

const SLOW_ANSWER_MS = 20_000;

const SCENARIO_HOLDINGS: Record<Scenario['health'], Holdings> = {
  full: { days: 120, types: METRIC_TYPES },
  slow: { days: 120, types: METRIC_TYPES },
  tenDays: { days: 10, types: ['sleepMin', 'hrv', 'steps'] },
  fiveDays: { days: 5, types: ['sleepMin', 'hrv', 'restingHr', 'steps'] },
  denied: { days: 0, types: [] },
};

export function createSampleHealth(clock: Clock, holdings: () => Promise<Holdings>): HealthSource {
  async function held<Day extends { date: IsoDate }>(type: MetricType, all: Day[]): Promise<Day[]> {
    const { days, types } = await holdings();
    const first = addDays(localDate(clock.now(), clock.zone), 1 - days);
    return types.includes(type) ? all.filter(({ date }) => date >= first) : [];
  }

  return {
    status: async () => ((await holdings()).types.length > 0 ? 'asked' : 'denied'),
    requestAccess: async () => undefined,
    // Stands for the user going there and allowing everything.
    openSettings: async () => scenario.change({ health: 'full' }),
    readDaily: (type, from, to) => held(type, sampleDays(clock, type, from, to)),
    readHourlySteps: (from, to) => held('steps', sampleHourlySteps(clock, from, to)),
    readLatestGlucose: async () =>
      (await holdings()).types.includes('glucose') ? sampleGlucose(clock) : null,
  };
}

export function createScenarioHealth(clock: Clock): HealthSource {
  return createSampleHealth(clock, async () => {
    const { health } = scenario.get();
    if (health === 'slow') await new Promise((resolve) => setTimeout(resolve, SLOW_ANSWER_MS));
    return SCENARIO_HOLDINGS[health];
  });
}
