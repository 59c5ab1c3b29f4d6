import { addDays, dayNumber, type IsoDate } from '@/domain/calendar';
import {
  isReading,
  SIGNALS,
  toMetricDaily,
  type HourlySteps,
  type MetricDaily,
  type Signal,
} from '@/domain/health/types';
import { mean, sum } from '@/domain/statistics';
import { BASELINE_WINDOW_DAYS } from './baseline';
import { historyOf, rowsBetween, seriesOf, valuesOf, type History } from './history';
import {
  isInside,
  isJudged,
  judgeSeries,
  judgeSignal,
  type JudgedSignal,
  type SignalReading,
} from './signals';
import type { ReadKind, ReadWindow } from './window';

const WEEK_DAYS = 7;
const MIN_NIGHTS_IN_WEEK = 4;

/** A run of days outside the usual range is counted up to this length. */
export const LONGEST_RUN_DAYS = 7;

/** How far before its own day a read looks. */
export const READ_LOOKBACK_DAYS = BASELINE_WINDOW_DAYS + LONGEST_RUN_DAYS;

/** `waiting` has baselines, but none of the day's values yet. */
type ReadState = 'empty' | 'building' | 'waiting' | 'ready';

/** Numbers only: `describeRead` words it. It never holds the cycle, which stays on Today. */
export interface Read extends ReadWindow {
  id: string;
  state: ReadState;
  /** All five, in the order of `SIGNALS`. */
  signals: SignalReading[];
  /** The one big thing. Null unless the state is `ready`. */
  lead: JudgedSignal | null;
  vitalityIn: number;
  vitalityTotal: number;
  /** Days in a row that the lead has been outside its range on the same side. */
  leadRunDays: number;
  /** All of the day's steps so far, with the baseline of whole days. */
  daySteps: Pick<SignalReading, 'value' | 'baseline'>;
  /** Mean sleep over the last week, when most of its nights were recorded. */
  weekSleepMin: number | null;
}

/** The same for a day and kind, however often the read is worked out. */
export function readId(date: IsoDate, kind: ReadKind | 'ninetyDay'): string {
  return `${date}-${kind}`;
}

function judgeSteps(history: History, hourly: HourlySteps[], window: ReadWindow): SignalReading {
  const { date, kind, hour } = window;
  const wholeDay = judgeSignal(history, 'steps', date);
  const yesterday = judgeSignal(history, 'steps', addDays(date, -1));
  if (hour === null) return wholeDay;
  if (kind === 'morning') return yesterday;

  const totalsByHour = hourly
    .map((day) => ({ date: day.date, value: sum(day.counts.slice(0, hour)) }))
    .filter(isReading)
    .map((total) => toMetricDaily('steps', { ...total, source: wholeDay.source }));
  const soFar = judgeSeries(seriesOf('steps', totalsByHour), 'steps', date);
  return isJudged(soFar) ? { ...soFar, byHour: hour } : yesterday;
}

function judgedDate(type: Signal, { date, kind }: ReadWindow): IsoDate {
  return type === 'glucose' && kind !== 'evening' ? addDays(date, -1) : date;
}

function furthestFromUsual(judged: JudgedSignal[]): JudgedSignal | null {
  const furthest = Math.max(...judged.map(({ z }) => Math.abs(z)));
  return judged.find(({ z }) => Math.abs(z) === furthest) ?? null;
}

function runDays(history: History, lead: JudgedSignal): number {
  if (isInside(lead)) return 0;
  for (let days = 1; days < LONGEST_RUN_DAYS; days += 1) {
    const earlier = judgeSignal(history, lead.type, addDays(lead.date, -days));
    if (!isJudged(earlier) || isInside(earlier)) return days;
    if (Math.sign(earlier.z) !== Math.sign(lead.z)) return days;
  }
  return LONGEST_RUN_DAYS;
}

function weekSleep(history: History, date: IsoDate): number | null {
  const sleep = history.find(({ type }) => type === 'sleepMin');
  const day = dayNumber(date);
  const nights = sleep ? rowsBetween(sleep, day - WEEK_DAYS + 1, day) : [];
  return nights.length < MIN_NIGHTS_IN_WEEK ? null : mean(valuesOf(nights));
}

function stateOf(history: History, signals: SignalReading[]): ReadState {
  if (signals.some(isJudged)) return 'ready';
  if (signals.some(({ baseline }) => baseline)) return 'waiting';
  return history.length > 0 ? 'building' : 'empty';
}

export function computeRead(window: ReadWindow, rows: MetricDaily[], hourly: HourlySteps[]): Read {
  const history = historyOf(rows);
  const signals = SIGNALS.map((type) =>
    type === 'steps'
      ? judgeSteps(history, hourly, window)
      : judgeSignal(history, type, judgedDate(type, window)),
  );
  const judged = signals.filter(isJudged);
  const lead = furthestFromUsual(judged);
  const { value, baseline } = judgeSignal(history, 'steps', window.date);

  return {
    ...window,
    id: readId(window.date, window.kind),
    state: stateOf(history, signals),
    signals,
    lead,
    vitalityIn: judged.filter(isInside).length,
    vitalityTotal: judged.length,
    leadRunDays: lead ? runDays(history, lead) : 0,
    daySteps: { value, baseline },
    weekSleepMin: weekSleep(history, window.date),
  };
}
