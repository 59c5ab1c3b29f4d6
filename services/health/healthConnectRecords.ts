import {
  aggregateGroupByDuration,
  aggregateGroupByPeriod,
  readRecords,
  SleepStageType,
  type ReadRecordsOptions,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';
import { healthAppName } from '@/data/healthApps';
import type { PeriodRecord } from '@/domain/health/cycle';
import type { Moment, Sample } from '@/domain/health/samples';
import type { SleepSpan } from '@/domain/health/sleep';
import type { StepTotal } from '@/domain/health/steps';
import type { SampledType, Span } from './store';

type Offset = { totalSeconds: number } | null | undefined;

/** The native side sends these with a period and a sleep session. The library's types lack them. */
interface Interval {
  startTime: string;
  startZoneOffset: Offset;
  endZoneOffset: Offset;
}

const SAMPLE_RECORDS = {
  hrv: 'HeartRateVariabilityRmssd',
  restingHr: 'RestingHeartRate',
  glucose: 'BloodGlucose',
} as const;

type SampleRecord =
  | RecordResult<'HeartRateVariabilityRmssd'>
  | RecordResult<'RestingHeartRate'>
  | RecordResult<'BloodGlucose'>;

const { UNKNOWN, SLEEPING, LIGHT, DEEP, REM } = SleepStageType;
const ASLEEP: number[] = [SLEEPING, LIGHT, DEEP, REM];

function during({ start, end }: Span): ReadRecordsOptions['timeRangeFilter'] {
  return { operator: 'between', startTime: start.toISOString(), endTime: end.toISOString() };
}

async function readAllPages<Type extends RecordType>(
  type: Type,
  span: Span,
): Promise<RecordResult<Type>[]> {
  const timeRangeFilter = during(span);
  let page = await readRecords(type, { timeRangeFilter });
  const records = [...page.records];
  while (page.pageToken) {
    page = await readRecords(type, { timeRangeFilter, pageToken: page.pageToken });
    records.push(...page.records);
  }
  return records;
}

/** What a clock showed at that time and offset, as `YYYY-MM-DDTHH:mm…`. */
function wallTime(time: string, offsetMs: number): string {
  return new Date(Date.parse(time) + offsetMs).toISOString();
}

function momentOf(time: string, offset: Offset): Moment {
  const ownDate = offset ? wallTime(time, offset.totalSeconds * 1000).slice(0, 10) : undefined;
  return { at: Date.parse(time), ownDate };
}

function sourceOf({ metadata }: Pick<SampleRecord, 'metadata'>): string {
  return healthAppName(metadata?.dataOrigin ?? '');
}

function valueOf(record: SampleRecord): number {
  if ('level' in record) return record.level.inMilligramsPerDeciliter;
  return 'beatsPerMinute' in record ? record.beatsPerMinute : record.heartRateVariabilityMillis;
}

function sampleOf(record: SampleRecord): Sample {
  return {
    ...momentOf(record.time, record.zoneOffset),
    value: valueOf(record),
    source: sourceOf(record),
  };
}

export async function readSamples(type: SampledType, span: Span): Promise<Sample[]> {
  const records = await readAllPages(SAMPLE_RECORDS[type], span);
  return (records as SampleRecord[]).map(sampleOf);
}

export async function readNewestSample(type: SampledType, span: Span): Promise<Sample | undefined> {
  const options = { timeRangeFilter: during(span), ascendingOrder: false, pageSize: 1 };
  const { records } = await readRecords(SAMPLE_RECORDS[type], options);
  return (records as SampleRecord[]).map(sampleOf)[0];
}

export async function readSleep(span: Span): Promise<SleepSpan[]> {
  const sessions = await readAllPages('SleepSession', span);
  return (sessions as (RecordResult<'SleepSession'> & Interval)[]).flatMap((session) => {
    const stages = session.stages?.filter(({ stage }) => stage !== UNKNOWN) ?? [];
    const asleep =
      stages.length > 0 ? stages.filter(({ stage }) => ASLEEP.includes(stage)) : [session];
    return asleep.map(({ startTime, endTime }) => ({
      start: Date.parse(startTime),
      end: momentOf(endTime, session.endZoneOffset),
      source: sourceOf(session),
    }));
  });
}

export async function readPeriods(span: Span): Promise<PeriodRecord[]> {
  const periods = await readAllPages('MenstruationPeriod', span);
  const flows = await readAllPages('MenstruationFlow', span);
  const appsThatMarkStarts = new Set(periods.map(sourceOf));
  return [
    ...(periods as (RecordResult<'MenstruationPeriod'> & Interval)[]).map((period) => ({
      ...momentOf(period.startTime, period.startZoneOffset),
      source: sourceOf(period),
      isFirstDay: true,
    })),
    ...flows.map((flow) => ({
      ...momentOf(flow.time, flow.zoneOffset),
      source: sourceOf(flow),
      isFirstDay: appsThatMarkStarts.has(sourceOf(flow)) ? false : undefined,
    })),
  ];
}

function stepTotal(localStart: string, value: number): StepTotal {
  return { date: localStart.slice(0, 10), hour: Number(localStart.slice(11, 13)), value };
}

/** Only aggregates count a step once when a phone and a watch both recorded it. */
export async function readStepTotals(span: Span, per: 'day' | 'hour'): Promise<StepTotal[]> {
  const request = { recordType: 'Steps', timeRangeFilter: during(span) } as const;
  if (per === 'day') {
    const days = await aggregateGroupByPeriod({
      ...request,
      timeRangeSlicer: { period: 'DAYS', length: 1 },
    });
    return days.map(({ startTime, result }) => stepTotal(startTime, result.COUNT_TOTAL));
  }

  const hours = await aggregateGroupByDuration({
    ...request,
    timeRangeSlicer: { duration: 'HOURS', length: 1 },
  });
  return hours.map((hour) => {
    // Unlike a day, an hour starts at an instant. Its offset, as in "+05:30", is not in the types.
    const { zoneOffset } = hour as typeof hour & { zoneOffset: string };
    const offsetMs = -Date.parse(`1970-01-01T00:00:00${zoneOffset}`);
    return stepTotal(wallTime(hour.startTime, offsetMs), hour.result.COUNT_TOTAL);
  });
}
