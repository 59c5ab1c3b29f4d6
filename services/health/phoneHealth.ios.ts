import type { TimeZone } from '@/domain/calendar';
import { createHealthKitStore } from './healthKit';
import { createHealthSource } from './healthSource';
import type { HealthSource } from './types';

export function createPhoneHealth(zone: TimeZone): HealthSource {
  return createHealthSource(createHealthKitStore(zone), zone);
}
