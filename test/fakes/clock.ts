import { tzOffset } from '@date-fns/tz';
import type { TimeZone } from '@/domain/calendar';

export function zoneNamed(name: string): TimeZone {
  return { offsetAt: (epochMs) => (name === 'UTC' ? 0 : tzOffset(name, new Date(epochMs))) };
}

/** Stands still at 08:00 UTC on Thursday 7 January 2027 until a test moves it. */
export function createFakeClock() {
  let now = new Date('2027-01-07T08:00:00Z');
  let zone = zoneNamed('UTC');
  return {
    now: () => now,
    zone: { offsetAt: (epochMs: number) => zone.offsetAt(epochMs) },
    set(instant: string | Date) {
      now = new Date(instant);
    },
    travelTo(zoneName: string) {
      zone = zoneNamed(zoneName);
    },
  };
}
