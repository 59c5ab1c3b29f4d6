/** A calendar day as `YYYY-MM-DD`. It has no zone, so it is the same day everywhere. */
export type IsoDate = string;

/** A time of day as `HH:mm`. Like dates, these compare correctly as text. */
export type ClockTime = string;

/** An instant, as written by `Date.toISOString`. */
export type Timestamp = string;

/**
 * A time zone is only its offsets. Hermes can't resolve a zone's name without megabytes of
 * polyfills, but its `Date` knows the phone's own offset at any instant.
 */
export interface TimeZone {
  /** Minutes east of UTC. */
  offsetAt(epochMs: number): number;
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Days since 1970. UTC has no daylight saving, so stepping these steps by calendar. */
export function dayNumber(date: IsoDate): number {
  return Date.parse(date) / DAY_MS;
}

export function dateOfDayNumber(day: number): IsoDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: IsoDate, days: number): IsoDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

/** Positive when `to` is later. */
export function daysBetween(from: IsoDate, to: IsoDate): number {
  return dayNumber(to) - dayNumber(from);
}

/** Every day from `from` to `to`, both included. */
export function eachDay(from: IsoDate, to: IsoDate): IsoDate[] {
  const first = dayNumber(from);
  return Array.from({ length: dayNumber(to) - first + 1 }, (_, index) =>
    dateOfDayNumber(first + index),
  );
}

/** Null when there is no such day, as with 30 February. January is month 1. */
export function dateFromParts(year: number, month: number, day: number): IsoDate | null {
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1 && year <= 9999;
  return exists ? date.toISOString().slice(0, 10) : null;
}

/** A date whose UTC fields read as a clock on the wall does at that instant. */
export function wallClock(instant: Date | number, zone: TimeZone): Date {
  const epochMs = Number(instant);
  return new Date(epochMs + zone.offsetAt(epochMs) * MINUTE_MS);
}

export function localDate(instant: Date | number, zone: TimeZone): IsoDate {
  return wallClock(instant, zone).toISOString().slice(0, 10);
}

export function localTime(instant: Date | number, zone: TimeZone): ClockTime {
  return wallClock(instant, zone).toISOString().slice(11, 16);
}

/** The instant at which a clock in the zone shows that date and time. */
export function instantAt(date: IsoDate, time: ClockTime, zone: TimeZone): Date {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const byEarlierOffset = wall - zone.offsetAt(wall - DAY_MS) * MINUTE_MS;
  const byLaterOffset = wall - zone.offsetAt(wall + DAY_MS) * MINUTE_MS;
  const showsIt = (epochMs: number): boolean => wallClock(epochMs, zone).getTime() === wall;
  // A time that the clocks repeat means its first occurrence. One that they skip moves forward.
  return new Date(
    showsIt(byLaterOffset) && !showsIt(byEarlierOffset) ? byLaterOffset : byEarlierOffset,
  );
}
