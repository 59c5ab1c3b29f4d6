import type { TimeZone } from '@/domain/calendar';

export interface Clock {
  now(): Date;
  /** Follows the phone when it travels. */
  zone: TimeZone;
}
