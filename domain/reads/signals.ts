import { dayNumber, type IsoDate } from '@/domain/calendar';
import { SIGNALS, type Method, type Signal } from '@/domain/health/types';
import {
  BASELINE_WINDOW_DAYS,
  baselineOf,
  positionOf,
  zScore,
  type Baseline,
  type Position,
} from './baseline';
import { wholeDaysBetween, seriesOf, valuesOf, type History, type Series } from './history';

interface Reading {
  type: Signal;
  /** The judged day. */
  date: IsoDate;
  /** Set when the value and its baseline are steps up to this hour, not whole days. */
  byHour: number | null;
  /** Empty when the signal is not tracked. */
  source: string;
  method: Method;
  /** How many of the 28 days before have a value. */
  baselineDays: number;
}

export interface JudgedSignal extends Reading {
  status: 'judged';
  value: number;
  baseline: Baseline;
  z: number;
  position: Position;
}

/** Its status says why it does not count. */
export interface UnjudgedSignal extends Reading {
  status: 'notTracked' | 'noBaseline' | 'noValue' | 'partial';
  value: number | null;
  baseline: Baseline | null;
}

/** One signal on one day, against its usual range. */
export type SignalReading = JudgedSignal | UnjudgedSignal;

export interface SignalDay {
  date: IsoDate;
  /** All five, in the order of `SIGNALS`. */
  signals: SignalReading[];
}

export const isJudged = (reading: SignalReading): reading is JudgedSignal =>
  reading.status === 'judged';

export const isInside = ({ position }: JudgedSignal): boolean => position === 'inside';

export function judgeSeries(series: Series, date: IsoDate): SignalReading {
  const day = dayNumber(date);
  const row = series.days.get(day);
  const earlier = wholeDaysBetween(series, day - BASELINE_WINDOW_DAYS, day - 1);
  const baseline = baselineOf(valuesOf(earlier));
  const latest = row ?? earlier.at(-1);
  const reading = {
    type: series.type,
    date,
    byHour: null,
    source: latest?.source ?? '',
    method: series.method,
    baselineDays: earlier.length,
    value: row?.value ?? null,
    baseline,
  };

  if (!latest) return { ...reading, status: 'notTracked' };
  if (!baseline) return { ...reading, status: 'noBaseline' };
  if (!row) return { ...reading, status: 'noValue' };
  if (row.partial) return { ...reading, status: 'partial' };
  const z = zScore(row.value, baseline);
  return { ...reading, status: 'judged', value: row.value, baseline, z, position: positionOf(z) };
}

/** What decides between sources, weightiest first. */
const SOURCE_PREFERENCES: ((reading: SignalReading) => boolean)[] = [
  isJudged,
  ({ value }) => value !== null,
  ({ baseline }) => baseline !== null,
  ({ baselineDays }) => baselineDays > 0,
  // Moving about skews HRV.
  ({ method }) => method.endsWith('Asleep'),
  // Coarse on purpose: one night on the charger should not change the source.
  ({ baselineDays }) => baselineDays > BASELINE_WINDOW_DAYS / 2,
];

function preferred(one: SignalReading, other: SignalReading): SignalReading {
  const deciding = SOURCE_PREFERENCES.find((holds) => holds(one) !== holds(other));
  return deciding?.(other) ? other : one;
}

/** A day's value against the baseline of the same source. */
export function judgeSignal(history: History, type: Signal, date: IsoDate): SignalReading {
  return [seriesOf(type, []), ...history.filter((series) => series.type === type)]
    .map((series) => judgeSeries(series, date))
    .reduce(preferred);
}

export function judgeDay(history: History, date: IsoDate): SignalReading[] {
  return SIGNALS.map((type) => judgeSignal(history, type, date));
}
