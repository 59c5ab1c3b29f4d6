import { HOUR_MS, MINUTE_MS, type IsoDate, type TimeZone } from '@/domain/calendar';
import { groupBy } from '@/domain/collections';
import { sum } from '@/domain/statistics';
import { dateOf, sourceNames, type Moment } from './samples';
import { isReading, type DayValue } from './types';

const LONGEST_GAP_MS = HOUR_MS;

/** A stretch of time asleep, in any stage. */
export interface SleepSpan {
  start: number;
  end: Moment;
  source: string;
}

export interface SleepSession {
  start: number;
  end: number;
  /** The date on which it ends. */
  date: IsoDate;
  asleepMs: number;
  spans: SleepSpan[];
}

/** Oldest first. Time that several spans cover counts once, whichever devices they come from. */
export function sleepSessions(spans: readonly SleepSpan[], zone: TimeZone): SleepSession[] {
  const sessions: SleepSession[] = [];
  for (const span of [...spans].sort((one, other) => one.start - other.start)) {
    const { start } = span;
    const end = span.end.at;
    const date = dateOf(span.end, zone);
    const session = sessions.at(-1);

    if (!session || start - session.end > LONGEST_GAP_MS) {
      sessions.push({ start, end, date, asleepMs: end - start, spans: [span] });
    } else if (end > session.end) {
      session.asleepMs += end - Math.max(start, session.end);
      session.end = end;
      session.date = date;
      session.spans.push(span);
    }
  }
  return sessions;
}

export function sleepDays(sessions: readonly SleepSession[]): DayValue[] {
  return [...groupBy(sessions, ({ date }) => date)]
    .map(([date, daySessions]) => ({
      date,
      value: sum(daySessions.map(({ asleepMs }) => asleepMs)) / MINUTE_MS,
      source: sourceNames(daySessions.flatMap(({ spans }) => spans)),
    }))
    .filter(isReading);
}
