import type { IsoDate, Timestamp } from '@/domain/calendar';

/** What is scored against a usual range. A tie for the one big thing goes to the earlier one. */
export const SIGNALS = ['sleepMin', 'hrv', 'restingHr', 'glucose', 'steps'] as const;
export const METRIC_TYPES = [...SIGNALS, 'cycleDay'] as const;

export type Signal = (typeof SIGNALS)[number];
export type MetricType = (typeof METRIC_TYPES)[number];

/** HealthKit's HRV is SDNN and Health Connect's is RMSSD. Neither converts to the other. */
export type HrvStatistic = 'sdnn' | 'rmssd';

/** How a value was measured. Only HRV has more than one way. */
export type Method = 'standard' | HrvStatistic | `${HrvStatistic}Asleep`;

const STORED_UNITS: Record<MetricType, string> = {
  sleepMin: 'min',
  hrv: 'ms',
  restingHr: 'bpm',
  glucose: 'mg/dL',
  steps: 'count',
  cycleDay: 'day',
};

export interface DayValue {
  date: IsoDate;
  value: number;
  /** The apps or devices that recorded it. */
  source: string;
}

/** HRV and resting heart rate have one of these a day for each source and method. The rest have one a day. */
export interface MetricDaily extends DayValue {
  type: MetricType;
  unit: string;
  method: Method;
  /** Steps or glucose that were last read before their day was over. */
  partial: boolean;
}

export interface HourlySteps {
  date: IsoDate;
  /** A count for each hour on the clock from midnight. Once stored, only the hours that were over. */
  counts: number[];
}

export interface GlucoseSample {
  /** In mg/dL. */
  value: number;
  takenAt: Timestamp;
}

export function toMetricDaily(
  type: MetricType,
  day: DayValue,
  method: Method = 'standard',
): MetricDaily {
  return { ...day, type, unit: STORED_UNITS[type], method, partial: false };
}

export function buildsOverDay(type: MetricType): type is 'steps' | 'glucose' {
  return type === 'steps' || type === 'glucose';
}

/** A zero means that the device was not worn. */
export function isReading({ value }: { value: number }): boolean {
  return Number.isFinite(value) && value > 0;
}
