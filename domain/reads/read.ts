import { addDays, dayNumber, eachDay, type IsoDate } from '@/domain/calendar';
import { SIGNALS, type HourlySteps, type MetricDaily, type Signal } from '@/domain/health/types';
import { mean } from '@/domain/statistics';
import { BASELINE_WINDOW_DAYS } from './baseline';
import { historyOf, wholeDaysBetween, seriesOf, valuesOf, type History } from './history';
import { compareHours, judgeSteps, type Comparison } from './pace';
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
  /** Over the last 7 whole days, when most of them were recorded. */
  weekMeans: Record<'sleepMin' | 'steps', number | null>;
  /** What the read draws: the steps of each hour at midday, the week's nights in the evening. */
  comparisons: Comparison[];
}

/** The same for a day and kind, however often the read is worked out. */
export function readId(date: IsoDate, kind: ReadKind | 'ninetyDay'): string {
  return `${date}-${kind}`;
}

function judgeGlucose(rows: MetricDaily[], { date, kind }: ReadWindow): SignalReading {
  // By the evening, the mean so far stands for the day's.
  const days = rows
    .filter(({ type }) => type === 'glucose')
    .map((day) => (day.date === date ? { ...day, partial: false } : day));
  const judgedDate = kind === 'evening' ? date : addDays(date, -1);
  return judgeSeries(seriesOf('glucose', days), judgedDate);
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

function weekMean(history: History, type: Signal, lastDate: IsoDate): number | null {
  const series = history.find((candidate) => candidate.type === type);
  const last = dayNumber(lastDate);
  const days = series ? wholeDaysBetween(series, last - WEEK_DAYS + 1, last) : [];
  return days.length > WEEK_DAYS / 2 ? mean(valuesOf(days)) : null;
}

function compareNights(history: History, date: IsoDate): Comparison[] {
  const { baseline } = judgeSignal(history, 'sleepMin', date);
  if (!baseline || weekMean(history, 'sleepMin', date) === null) return [];
  return eachDay(addDays(date, 1 - WEEK_DAYS), date).map((night) => ({
    value: judgeSignal(history, 'sleepMin', night).value,
    usual: baseline.mean,
  }));
}

function comparisonsFor(
  { kind, date }: ReadWindow,
  history: History,
  hourly: HourlySteps[],
): Comparison[] {
  if (kind === 'morning') return [];
  return kind === 'midday' ? compareHours(hourly, date) : compareNights(history, date);
}

function stateOf(history: History, signals: SignalReading[]): ReadState {
  if (signals.some(isJudged)) return 'ready';
  if (signals.some(({ baseline }) => baseline)) return 'waiting';
  return history.length > 0 ? 'building' : 'empty';
}

export function computeRead(window: ReadWindow, rows: MetricDaily[], hourly: HourlySteps[]): Read {
  const history = historyOf(rows);
  const signals = SIGNALS.map((type) => {
    if (type === 'steps') return judgeSteps(history, hourly, window);
    if (type === 'glucose') return judgeGlucose(rows, window);
    return judgeSignal(history, type, window.date);
  });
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
    weekMeans: {
      sleepMin: weekMean(history, 'sleepMin', window.date),
      steps: weekMean(history, 'steps', addDays(window.date, -1)),
    },
    comparisons: comparisonsFor(window, history, hourly),
  };
}
