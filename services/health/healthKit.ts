import {
  AuthorizationRequestStatus,
  CategoryValueMenstrualFlow,
  CategoryValueSleepAnalysis,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  queryCategorySamples,
  queryQuantitySamples,
  queryStatisticsCollectionForQuantity,
  requestAuthorization,
  type FilterForSamples,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import { localDate, wallClock, type TimeZone } from '@/domain/calendar';
import type { Moment, Sample } from '@/domain/health/samples';
import { METRIC_TYPES, type MetricType } from '@/domain/health/types';
import { dateInZone } from './dateInZone';
import type { HealthStore, SampledType, Span } from './store';
import type { HealthStatus } from './types';

const IDENTIFIERS = {
  sleepMin: 'HKCategoryTypeIdentifierSleepAnalysis',
  hrv: 'HKQuantityTypeIdentifierHeartRateVariabilitySDNN',
  restingHr: 'HKQuantityTypeIdentifierRestingHeartRate',
  glucose: 'HKQuantityTypeIdentifierBloodGlucose',
  steps: 'HKQuantityTypeIdentifierStepCount',
  cycleDay: 'HKCategoryTypeIdentifierMenstrualFlow',
} as const;

/** Without a unit, HealthKit answers in the one that the user prefers. */
const UNITS = { hrv: 'ms', restingHr: 'count/min', glucose: 'mg/dL' } as const;

const ASLEEP = [
  CategoryValueSleepAnalysis.asleepUnspecified,
  CategoryValueSleepAnalysis.asleepCore,
  CategoryValueSleepAnalysis.asleepDeep,
  CategoryValueSleepAnalysis.asleepREM,
];

const NO_LIMIT = 0;

function during({ start, end }: Span): FilterForSamples {
  return { date: { startDate: start, endDate: end } };
}

function momentOf(instant: Date | number, zoneName: string | undefined): Moment {
  const at = Number(instant);
  return { at, ownDate: zoneName ? dateInZone(at, zoneName) : undefined };
}

async function statusOf(types: readonly MetricType[]): Promise<HealthStatus> {
  if (!isHealthDataAvailable()) return 'unavailable';
  const toRead = types.map((type) => IDENTIFIERS[type]);
  const request = await getRequestStatusForAuthorization({ toRead });
  return request === AuthorizationRequestStatus.shouldRequest ? 'notAsked' : 'asked';
}

async function newestSamples(type: SampledType, span: Span, limit: number): Promise<Sample[]> {
  const options = { filter: during(span), unit: UNITS[type], limit, ascending: false };
  const samples = await queryQuantitySamples(IDENTIFIERS[type], options);
  return samples.map(({ startDate, endDate, quantity, sourceRevision, metadata }) => ({
    // A resting heart rate spans its whole day, and either end can cross midnight.
    ...momentOf((Number(startDate) + Number(endDate)) / 2, metadata.HKTimeZone),
    value: quantity,
    source: sourceRevision.source.name,
  }));
}

export function createHealthKitStore(zone: TimeZone): HealthStore {
  return {
    name: 'Apple Health',
    hrvStatistic: 'sdnn',
    status: () => statusOf(METRIC_TYPES),
    // A query throws before the user has been asked. After a refusal it returns nothing.
    mayRead: async (type) => (await statusOf([type])) === 'asked',
    isTooFarBack: () => false,

    async requestAccess(types) {
      if (!isHealthDataAvailable()) return;
      await requestAuthorization({ toRead: types.map((type) => IDENTIFIERS[type]) });
    },

    async openSettings() {
      await openURL('x-apple-health://');
    },

    readSamples: (type, span) => newestSamples(type, span, NO_LIMIT),
    readNewestSample: async (type, span) => (await newestSamples(type, span, 1))[0],

    async readSleep(span) {
      const options = { filter: during(span), limit: NO_LIMIT };
      const samples = await queryCategorySamples(IDENTIFIERS.sleepMin, options);
      return samples
        .filter(({ value }) => ASLEEP.includes(value))
        .map(({ startDate, endDate, sourceRevision, metadata }) => ({
          start: Number(startDate),
          end: momentOf(endDate, metadata.HKTimeZone),
          source: sourceRevision.source.name,
        }));
    },

    async readPeriods(span) {
      const options = { filter: during(span), limit: NO_LIMIT };
      const samples = await queryCategorySamples(IDENTIFIERS.cycleDay, options);
      return samples
        .filter(({ value }) => value !== CategoryValueMenstrualFlow.none)
        .map(({ startDate, sourceRevision, metadata }) => ({
          ...momentOf(startDate, metadata.HKTimeZone),
          source: sourceRevision.source.name,
          isFirstDay: metadata.HKMenstrualCycleStart,
        }));
    },

    async readStepTotals(span, per) {
      const totals = await queryStatisticsCollectionForQuantity(
        IDENTIFIERS.steps,
        ['cumulativeSum'],
        span.start,
        { [per]: 1 },
        { filter: during(span), unit: 'count' },
      );
      return totals.flatMap(({ startDate, sumQuantity }) => {
        if (!startDate || !sumQuantity) return [];
        const hour = wallClock(startDate, zone).getUTCHours();
        return { date: localDate(startDate, zone), hour, value: sumQuantity.quantity };
      });
    },
  };
}
