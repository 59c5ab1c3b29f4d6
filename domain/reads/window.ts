import {
  addDays,
  instantAt,
  localDate,
  localTime,
  wallClock,
  type IsoDate,
  type Timestamp,
  type TimeZone,
} from '@/domain/calendar';
import type { ReadTimes } from '@/domain/settings';

export type ReadKind = keyof ReadTimes;

export interface ReadWindow {
  /** The day that the read is about. After midnight that is the day before. */
  date: IsoDate;
  kind: ReadKind;
  /** The whole hours of that day that have passed, or null once it is over. */
  hour: number | null;
  endsAt: Timestamp;
}

export function readWindowAt(now: Date, zone: TimeZone, times: ReadTimes): ReadWindow {
  const date = localDate(now, zone);
  const time = localTime(now, zone);
  const hour = wallClock(now, zone).getUTCHours();
  const startOf = (kind: ReadKind, day = date): Timestamp =>
    instantAt(day, times[kind], zone).toISOString();

  if (time < times.morning) {
    return { date: addDays(date, -1), kind: 'evening', hour: null, endsAt: startOf('morning') };
  }
  if (time < times.midday) return { date, kind: 'morning', hour, endsAt: startOf('midday') };
  if (time < times.evening) return { date, kind: 'midday', hour, endsAt: startOf('evening') };
  return { date, kind: 'evening', hour, endsAt: startOf('morning', addDays(date, 1)) };
}
