import * as healthKit from '@kingstinct/react-native-healthkit';
import { METRIC_TYPES } from '@/domain/health/types';
import { zoneNamed } from '@/test/fakes/clock';
import { createPhoneHealth } from './phoneHealth.ios';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { shouldRequest: 1, unnecessary: 2 },
  CategoryValueMenstrualFlow: { none: 5 },
  CategoryValueSleepAnalysis: { asleepUnspecified: 1, asleepCore: 3, asleepDeep: 4, asleepREM: 5 },
  isHealthDataAvailable: jest.fn(),
  getRequestStatusForAuthorization: jest.fn(),
  requestAuthorization: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryCategorySamples: jest.fn(),
  queryStatisticsCollectionForQuantity: jest.fn(),
}));

const library = jest.mocked(healthKit);
const health = createPhoneHealth(zoneNamed('Europe/Berlin'));
const readFebruary = (type) => health.readDaily(type, '2026-02-01', '2026-02-28');

type AnySample = Partial<healthKit.QuantitySample & healthKit.CategorySample>;

function sample(start: string, end: string, fields: AnySample): AnySample {
  const source = { name: 'Watch', bundleIdentifier: 'com.apple.health' };
  return {
    startDate: new Date(start),
    endDate: new Date(end),
    sourceRevision: { source, operatingSystemVersion: '26.0.0' },
    metadata: {},
    ...fields,
  };
}

const instant = (time: string, fields: AnySample) => sample(time, time, fields);

function total(start: string, quantity: number): healthKit.QueryStatisticsResponse {
  return { startDate: new Date(start), sumQuantity: { unit: 'count', quantity }, sources: [] };
}

beforeEach(() => {
  jest.resetAllMocks();
  library.isHealthDataAvailable.mockReturnValue(true);
  library.getRequestStatusForAuthorization.mockResolvedValue(
    healthKit.AuthorizationRequestStatus.unnecessary,
  );
  library.queryQuantitySamples.mockResolvedValue([]);
  library.queryCategorySamples.mockResolvedValue([]);
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([]);
});

it('asks to read, and not to write', async () => {
  await health.requestAccess(['steps']);
  expect(library.requestAuthorization).toHaveBeenCalledWith({
    toRead: ['HKQuantityTypeIdentifierStepCount'],
  });
});

it('makes no query before the user has been asked', async () => {
  library.getRequestStatusForAuthorization.mockResolvedValue(
    healthKit.AuthorizationRequestStatus.shouldRequest,
  );
  await Promise.all(METRIC_TYPES.map(readFebruary));
  expect(library.queryQuantitySamples).not.toHaveBeenCalled();
});

it('says when the device has no health store', async () => {
  library.isHealthDataAvailable.mockReturnValue(false);
  expect(await health.status()).toBe('unavailable');
});

it('fails on a locked phone, so that the reply is not taken for an empty one', async () => {
  library.queryQuantitySamples.mockRejectedValue(
    new Error('Protected health data is inaccessible'),
  );
  await expect(readFebruary('restingHr')).rejects.toThrow('inaccessible');
});

it('takes steps from HealthKit’s total and not from the phone’s and watch’s samples', async () => {
  library.queryQuantitySamples.mockResolvedValue(
    [8000, 8300].map((quantity) => instant('2026-02-10T12:00Z', { quantity })),
  );
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([
    total('2026-02-10T00:00+01:00', 8450),
  ]);
  expect(await readFebruary('steps')).toMatchObject([{ date: '2026-02-10', value: 8450 }]);
});

it('cuts steps into calendar days at local midnight', async () => {
  await readFebruary('steps');
  const [, , anchor, interval] = library.queryStatisticsCollectionForQuantity.mock.lastCall;
  expect([anchor.toISOString().slice(11, 16), interval]).toEqual(['23:00', { day: 1 }]);
});

it('files hourly steps under the hour on the clock', async () => {
  library.queryStatisticsCollectionForQuantity.mockResolvedValue([
    total('2026-02-10T08:00Z', 1200),
  ]);
  const [day] = await health.readHourlySteps('2026-02-10', '2026-02-10');
  expect(day.counts.indexOf(1200)).toBe(9);
});

it.each([
  ['hrv', 'ms'],
  ['restingHr', 'count/min'],
  ['glucose', 'mg/dL'],
])('asks for every sample of %s in %s', async (type, unit) => {
  await readFebruary(type);
  expect(library.queryQuantitySamples.mock.lastCall[1]).toMatchObject({ unit, limit: 0 });
});

it('counts neither time in bed nor time awake as sleep', async () => {
  library.queryCategorySamples.mockResolvedValue(
    [0, 1, 2, 3, 4, 5].map((value) =>
      sample(`2026-02-10T0${value}:00Z`, `2026-02-10T0${value + 1}:00Z`, { value }),
    ),
  );
  expect(await readFebruary('sleepMin')).toMatchObject([{ value: 240 }]);
});

it('reads the evening before the first day, where its night began', async () => {
  await readFebruary('sleepMin');
  const { startDate } = library.queryCategorySamples.mock.lastCall[1].filter.date;
  expect(Number(startDate)).toBeLessThan(Date.parse('2026-01-31T12:00Z'));
});

it('averages HRV taken asleep by night, apart from the whole day’s', async () => {
  library.queryCategorySamples.mockResolvedValue([
    sample('2026-02-09T21:00Z', '2026-02-10T05:00Z', { value: 3 }),
  ]);
  library.queryQuantitySamples.mockResolvedValue([
    instant('2026-02-09T22:00Z', { quantity: 50 }),
    instant('2026-02-10T03:00Z', { quantity: 60 }),
    instant('2026-02-10T14:00Z', { quantity: 20 }),
  ]);
  expect(await health.readDaily('hrv', '2026-02-10', '2026-02-10')).toMatchObject([
    { method: 'sdnnAsleep', value: 55 },
    { method: 'sdnn', value: 40 },
  ]);
});

it('dates a resting heart rate by the day that it mostly covers', async () => {
  library.queryQuantitySamples.mockResolvedValue([
    sample('2026-02-09T23:58+01:00', '2026-02-11T00:01+01:00', { quantity: 58 }),
  ]);
  expect(await readFebruary('restingHr')).toMatchObject([{ date: '2026-02-10' }]);
});

it.each([
  ['Asia/Kolkata', '2026-02-10'],
  ['Nowhere/Known', '2026-02-09'],
])('dates a sample marked %s, read in Berlin, on %s', async (HKTimeZone, date) => {
  library.queryQuantitySamples.mockResolvedValue([
    instant('2026-02-10T02:00+05:30', { quantity: 99, metadata: { HKTimeZone } }),
  ]);
  expect(await readFebruary('glucose')).toMatchObject([{ date }]);
});

it('counts the cycle from the marked start, and ignores a day logged as no flow', async () => {
  library.queryCategorySamples.mockResolvedValue([
    instant('2026-02-01T11:00Z', { value: 3, metadata: { HKMenstrualCycleStart: true } }),
    instant('2026-02-20T11:00Z', { value: 5, metadata: { HKMenstrualCycleStart: true } }),
  ]);
  expect((await readFebruary('cycleDay')).at(-1).value).toBe(28);
});

it('asks only for the newest sample as the latest glucose', async () => {
  await health.readLatestGlucose('2026-02-01', '2026-02-14');
  expect(library.queryQuantitySamples.mock.lastCall[1]).toMatchObject({
    limit: 1,
    ascending: false,
  });
});
