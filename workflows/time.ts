import { localDate, type IsoDate, type Timestamp } from '@/domain/calendar';
import type { Services } from '@/services/types';

export function today({ clock }: Services): IsoDate {
  return localDate(clock.now(), clock.zone);
}

export function timestamp({ clock }: Services): Timestamp {
  return clock.now().toISOString();
}
