import { openURL } from 'expo-linking';
import { NativeModules } from 'react-native';
import {
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';
import { DAY_MS, MINUTE_MS } from '@/domain/calendar';
import { METRIC_TYPES } from '@/domain/health/types';
import { zoneNamed } from '@/test/fakes/clock';
import { createPhoneHealth } from './phoneHealth.android';

// The library's JavaScript runs as it is. The replies are shaped as its Kotlin side writes them.
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native', () => ({
  Platform: { select: ({ android }) => android },
  NativeModules: {
    HealthConnect: {
      getSdkStatus: jest.fn(),
      initialize: jest.fn(),
      getGrantedPermissions: jest.fn(),
      requestPermission: jest.fn(),
      readRecords: jest.fn(),
      aggregateGroupByPeriod: jest.fn(),
      aggregateGroupByDuration: jest.fn(),
    },
  },
}));

const native = NativeModules.HealthConnect;
const health = createPhoneHealth(zoneNamed('Europe/Berlin'));
const readFebruary = (type) => health.readDaily(type, '2026-02-01', '2026-02-28');
const metadata = { dataOrigin: 'com.ouraring.oura' };

function grant(...recordTypes: string[]) {
  native.getGrantedPermissions.mockResolvedValue(
    recordTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
}

function hold(recordsByType, earliestAllowed = 0) {
  native.readRecords.mockImplementation(async (type, options) => {
    const { timeRangeFilter, pageToken = '0', pageSize = 1000, ascendingOrder = true } = options;
    if (Date.parse(timeRangeFilter.startTime) < earliestAllowed) {
      throw Object.assign(new Error('SecurityException'), { code: 'PERMISSION_ERROR' });
    }
    const oldestFirst = recordsByType[type] ?? [];
    const all = ascendingOrder ? oldestFirst : oldestFirst.toReversed();
    const end = Number(pageToken) + pageSize;
    return {
      records: all.slice(Number(pageToken), end),
      pageToken: end < all.length ? `${end}` : null,
    };
  });
}

function glucose(
  time: string | number,
  mmol: number,
  zoneOffset = null,
): RecordResult<'BloodGlucose'> {
  const level = { inMillimolesPerLiter: mmol, inMilligramsPerDeciliter: mmol * 18 };
  return {
    time: new Date(time).toISOString(),
    zoneOffset,
    level,
    metadata,
    specimenSource: 1,
    mealType: 0,
    relationToMeal: 0,
  };
}

function night(stages: number[]): RecordResult<'SleepSession'> {
  const hour = (index: number) => `2026-02-10T0${index}:00:00Z`;
  return {
    startTime: hour(0),
    endTime: hour(7),
    stages: stages.map((stage, index) => ({
      stage,
      startTime: hour(index),
      endTime: hour(index + 1),
    })),
    metadata,
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  native.getSdkStatus.mockResolvedValue(SdkAvailabilityStatus.SDK_AVAILABLE);
  native.initialize.mockResolvedValue(true);
  grant(
    'Steps',
    'SleepSession',
    'RestingHeartRate',
    'HeartRateVariabilityRmssd',
    'BloodGlucose',
    'MenstruationFlow',
  );
  hold({});
});

describe('access', () => {
  it('is asked for reading only', async () => {
    await health.requestAccess(METRIC_TYPES);
    const [permissions] = native.requestPermission.mock.lastCall;
    expect(new Set(permissions.map(({ accessType }) => accessType))).toEqual(new Set(['read']));
  });

  it('is denied when nothing is granted', async () => {
    grant();
    expect(await health.status()).toBe('denied');
  });

  it('to HRV alone is enough to read it', async () => {
    grant('HeartRateVariabilityRmssd');
    hold({
      SleepSession: [night([])],
      HeartRateVariabilityRmssd: [
        { time: '2026-02-10T03:00:00Z', heartRateVariabilityMillis: 64, metadata },
      ],
    });
    expect(await readFebruary('hrv')).toMatchObject([
      { value: 64, method: 'rmssd', source: 'Oura' },
    ]);
  });

  it('without the history permission gives the last 30 days', async () => {
    hold(
      { RestingHeartRate: [{ time: '2026-02-10T03:00:00Z', beatsPerMinute: 57, metadata }] },
      Date.parse('2026-02-28T20:00Z') - 30 * DAY_MS,
    );
    expect(await health.readDaily('restingHr', '2025-11-01', '2026-02-28')).toMatchObject([
      { value: 57 },
    ]);
  });
});

describe('without Health Connect', () => {
  beforeEach(() => {
    native.getSdkStatus.mockResolvedValue(
      SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
    );
    native.initialize.mockRejectedValue(new Error('Service not available'));
  });

  it('the store is unavailable', async () => {
    expect(await health.status()).toBe('unavailable');
  });

  it('a read is empty', async () => {
    expect(await readFebruary('steps')).toEqual([]);
  });

  it('the way to settings leads to where it can be installed', async () => {
    await health.openSettings();
    expect(openURL).toHaveBeenCalledWith(
      expect.stringContaining('id=com.google.android.apps.healthdata'),
    );
  });
});

describe('glucose', () => {
  const week = Array.from({ length: 2016 }, (_, index) =>
    glucose(Date.parse('2026-02-10T00:00+01:00') + index * 5 * MINUTE_MS, 5.5),
  );

  it('is read to the last page', async () => {
    hold({ BloodGlucose: week });
    expect(await readFebruary('glucose')).toHaveLength(7);
  });

  it('fails whole when a later page fails', async () => {
    native.readRecords
      .mockResolvedValueOnce({ records: week.slice(0, 1000), pageToken: '1000' })
      .mockRejectedValueOnce(
        Object.assign(new Error('Rate limited'), { code: 'UNDERLYING_ERROR' }),
      );
    await expect(readFebruary('glucose')).rejects.toThrow('Rate limited');
  });

  it('is kept in mg/dL', async () => {
    hold({ BloodGlucose: [glucose('2026-02-10T08:00Z', 5.5)] });
    expect(await readFebruary('glucose')).toMatchObject([{ value: 99, unit: 'mg/dL' }]);
  });

  it('is dated by the record’s own offset', async () => {
    hold({
      BloodGlucose: [
        glucose('2026-02-10T02:00+05:30', 5.5, { id: '+05:30', totalSeconds: 19_800 }),
      ],
    });
    expect(await readFebruary('glucose')).toMatchObject([{ date: '2026-02-10' }]);
  });

  it('has the newest sample as its latest', async () => {
    hold({ BloodGlucose: week });
    expect((await health.readLatestGlucose('2026-02-03', '2026-02-17')).takenAt).toBe(
      week.at(-1).time,
    );
  });
});

describe('sleep', () => {
  it('counts only the stages that are asleep', async () => {
    hold({ SleepSession: [night([1, 2, 3, 4, 5, 6, 7])] });
    expect(await readFebruary('sleepMin')).toMatchObject([{ value: 240 }]);
  });

  it.each([[[]], [[SleepStageType.UNKNOWN]]])(
    'is the whole session when its stages are %j',
    async (stages) => {
      hold({ SleepSession: [night(stages)] });
      expect(await readFebruary('sleepMin')).toMatchObject([{ value: 420 }]);
    },
  );
});

describe('steps', () => {
  it('are missing on a day that no app wrote to', async () => {
    native.aggregateGroupByPeriod.mockResolvedValue([
      { startTime: '2026-02-09T00:00', result: { COUNT_TOTAL: 0, dataOrigins: [] } },
      {
        startTime: '2026-02-10T00:00',
        result: { COUNT_TOTAL: 8450, dataOrigins: ['phone', 'watch'] },
      },
    ]);
    expect(await readFebruary('steps')).toMatchObject([{ date: '2026-02-10', value: 8450 }]);
  });

  it.each([
    ['2026-02-10T03:30:00Z', '+05:30'],
    ['2026-02-10T17:00:00Z', '-08:00'],
    ['2026-02-10T09:00:00Z', 'Z'],
  ])('from %s at %s count for nine o’clock', async (startTime, zoneOffset) => {
    native.aggregateGroupByDuration.mockResolvedValue([
      { startTime, zoneOffset, result: { COUNT_TOTAL: 700 } },
    ]);
    const [day] = await health.readHourlySteps('2026-02-10', '2026-02-10');
    expect(day.counts.indexOf(700)).toBe(9);
  });
});

describe('the cycle', () => {
  const flow = { time: '2026-02-20T09:00:00Z', flow: 1, metadata };

  it('counts from a period’s start, not from the same app’s later spotting', async () => {
    const period = { startTime: '2026-02-03T09:00:00Z', endTime: '2026-02-07T09:00:00Z', metadata };
    hold({ MenstruationPeriod: [period], MenstruationFlow: [flow] });
    expect((await readFebruary('cycleDay')).at(-1).value).toBe(26);
  });

  it('counts from the flow when an app logs no periods', async () => {
    hold({ MenstruationFlow: [flow] });
    expect((await readFebruary('cycleDay')).at(-1).value).toBe(9);
  });
});
