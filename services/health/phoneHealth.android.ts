import type { TimeZone } from '@/domain/calendar';
import { healthConnectStore } from './healthConnect';
import { createHealthSource } from './healthSource';
import type { HealthSource } from './types';

export function createPhoneHealth(zone: TimeZone): HealthSource {
  return createHealthSource(healthConnectStore, zone);
}
