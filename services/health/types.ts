import type { IsoDate } from '@/domain/calendar';
import type { GlucoseSample, HourlySteps, MetricDaily, MetricType } from '@/domain/health/types';

/**
 * `asked` is the most that can be known: iOS never reveals that reading was denied.
 * `unavailable` is a phone with no health store, or with one that needs installing or updating.
 */
export type HealthStatus = 'unavailable' | 'notAsked' | 'denied' | 'asked';

/** The phone's health store, read-only. A type that was not granted reads as empty. */
export interface HealthSource {
  status(): Promise<HealthStatus>;
  /** Shows the system's prompt, if the system will still show it. */
  requestAccess(types: readonly MetricType[]): Promise<void>;
  /** Opens the place where the user can change access, or install the store. */
  openSettings(): Promise<void>;
  /** Both dates are included. A day without a reading has no row. */
  readDaily(type: MetricType, from: IsoDate, to: IsoDate): Promise<MetricDaily[]>;
  readHourlySteps(from: IsoDate, to: IsoDate): Promise<HourlySteps[]>;
  readLatestGlucose(from: IsoDate, to: IsoDate): Promise<GlucoseSample | null>;
}
