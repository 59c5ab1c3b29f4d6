import type { PeriodRecord } from '@/domain/health/cycle';
import type { Sample } from '@/domain/health/samples';
import type { SleepSpan } from '@/domain/health/sleep';
import type { StepTotal } from '@/domain/health/steps';
import type { HrvStatistic, MetricType } from '@/domain/health/types';
import type { HealthSource } from './types';

/** From one local midnight to another. */
export interface Span {
  start: Date;
  end: Date;
}

export type SampledType = 'hrv' | 'restingHr' | 'glucose';

/** One platform's records in common shapes and units. `createHealthSource` turns them into days. */
export interface HealthStore extends Pick<
  HealthSource,
  'status' | 'requestAccess' | 'openSettings'
> {
  name: string;
  hrvStatistic: HrvStatistic;
  mayRead(type: MetricType): Promise<boolean>;
  /** Whether a read failed because it reached further back than the user allows. */
  isTooFarBack(error: unknown): boolean;
  readSamples(type: SampledType, span: Span): Promise<Sample[]>;
  readNewestSample(type: SampledType, span: Span): Promise<Sample | undefined>;
  readSleep(span: Span): Promise<SleepSpan[]>;
  readPeriods(span: Span): Promise<PeriodRecord[]>;
  readStepTotals(span: Span, per: 'day' | 'hour'): Promise<StepTotal[]>;
}
