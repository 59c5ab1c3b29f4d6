import { addDays, type IsoDate } from '@/domain/calendar';
import {
  toMetricDaily,
  type GlucoseSample,
  type HourlySteps,
  type Method,
  type MetricDaily,
  type MetricType,
} from '@/domain/health/types';
import type { HealthSource, HealthStatus } from '@/services/health/types';

interface Recording {
  /** The day of the last value. By default, the fake clock's today. */
  endingOn?: IsoDate;
  source?: string;
  method?: Method;
}

interface FakeHealth extends HealthSource {
  access: HealthStatus;
  days: MetricDaily[];
  hourlySteps: HourlySteps[];
  latestGlucose: GlucoseSample | null;
  /** Awaited before each answer. A test makes the store hang or fail here. */
  beforeAnswer: (type: MetricType) => unknown;
  accessRequests: (readonly MetricType[])[];
  dailyRequests: { type: MetricType; from: IsoDate; to: IsoDate }[];
  settingsOpened: number;
  /** Adds `daysOf(...)` to the store. */
  record: (...recording: Parameters<typeof daysOf>) => void;
}

/** A value a day, oldest first. Null is a day without one. */
export function daysOf(type: MetricType, values: (number | null)[], recording: Recording = {}) {
  const { endingOn = '2027-01-07', source = 'Watch', method } = recording;
  return values.flatMap((value, index) => {
    const date = addDays(endingOn, index + 1 - values.length);
    return value === null ? [] : toMetricDaily(type, { date, value, source }, method);
  });
}

/** Nine values with exactly this mean and sample SD. */
export function usually(mean: number, sd: number) {
  return [-1, 1, -1, 1, -1, 1, -1, 1, 0].map((side) => mean + side * sd);
}

/** A health store that has been granted and holds nothing, until a test records in it. */
export function createFakeHealth() {
  async function mayRead(type: MetricType) {
    await health.beforeAnswer(type);
    return health.access === 'asked';
  }

  const health: FakeHealth = {
    access: 'asked',
    days: [],
    hourlySteps: [],
    latestGlucose: null,
    beforeAnswer: () => undefined,
    accessRequests: [],
    dailyRequests: [],
    settingsOpened: 0,
    record: (...recording) => void health.days.push(...daysOf(...recording)),

    status: async () => health.access,
    async requestAccess(types) {
      health.accessRequests.push(types);
      if (health.access === 'notAsked') health.access = 'asked';
    },
    async openSettings() {
      health.settingsOpened += 1;
    },
    async readDaily(type, from, to) {
      health.dailyRequests.push({ type, from, to });
      if (!(await mayRead(type))) return [];
      return health.days.filter((day) => day.type === type && day.date >= from && day.date <= to);
    },
    async readHourlySteps(from, to) {
      if (!(await mayRead('steps'))) return [];
      return health.hourlySteps.filter(({ date }) => date >= from && date <= to);
    },
    readLatestGlucose: async () => ((await mayRead('glucose')) ? health.latestGlucose : null),
  };
  return health;
}
