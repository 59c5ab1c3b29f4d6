import type { TimeZone } from '@/domain/calendar';
import type { HealthSource } from './types';

/** HealthKit on iOS and Health Connect on Android. Each library loads only on its own platform. */
export function createPhoneHealth(zone: TimeZone): HealthSource;
