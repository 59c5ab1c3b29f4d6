import { addDays, dayNumber, daysBetween, type IsoDate } from '@/domain/calendar';
import { convertReading } from '../convert';
import { flagOf } from '../flag';
import type { LabFlag, LabResult } from '../types';

interface Point {
  date: IsoDate;
  value: number;
}

export interface SeriesPoint extends Point {
  /** In the series' unit. */
  result: LabResult;
  /** Judged as printed, before converting rounded anything. */
  flag: LabFlag | null;
}

export interface Series {
  unit: string;
  /** Oldest first. */
  points: SeriesPoint[];
}

interface RangeStep {
  from?: IsoDate;
  to?: IsoDate;
  low: number | null;
  high: number | null;
}

/** A line through two points says nothing that the points don't. */
const MIN_TREND_DATES = 3;

/**
 * The numeric results of a timeline, which is newest first. The first series is in the latest one's
 * unit, and a result that can't be converted to it starts another.
 */
export function toSeries(timeline: readonly LabResult[]): Series[] {
  const byUnit = new Map<string, SeriesPoint[]>();
  for (const printed of timeline) {
    const units = [...byUnit.keys()];
    const result = units.map((unit) => convertReading(printed, unit)).find(Boolean) ?? printed;
    if (result.value === null) continue;
    const points = byUnit.get(result.unit) ?? [];
    points.push({ date: result.collectedOn, value: result.value, result, flag: flagOf(printed) });
    byUnit.set(result.unit, points);
  }
  return [...byUnit].map(([unit, points]) => ({ unit, points: points.reverse() }));
}

const midway = (a?: Point, b?: Point): IsoDate | undefined =>
  a && b && addDays(a.date, Math.round(daysBetween(a.date, b.date) / 2));

/** Each printed range reaches halfway to the results beside it. A result with none leaves a gap. */
export function rangeSteps(points: readonly SeriesPoint[]): RangeStep[] {
  const steps: RangeStep[] = [];
  for (const [index, point] of points.entries()) {
    const { rangeLow: low, rangeHigh: high } = point.result;
    const to = midway(point, points[index + 1]);
    const last = steps.at(-1);
    if (last?.low === low && last.high === high) last.to = to;
    else steps.push({ from: last?.to, to, low, high });
  }
  return steps.filter(({ low, high }) => low !== null || high !== null);
}

/** The two ends of the least-squares line. A result such as "<0.1" has no place to give it. */
export function trendLine(points: readonly SeriesPoint[]): Point[] | undefined {
  const exact = points.filter(({ result }) => result.comparator === null);
  if (new Set(exact.map(({ date }) => date)).size < MIN_TREND_DATES) return undefined;

  const meanOf = (term: (day: number, value: number) => number): number =>
    exact.reduce((sum, { date, value }) => sum + term(dayNumber(date), value), 0) / exact.length;
  const meanDay = meanOf((day) => day);
  const meanValue = meanOf((_, value) => value);
  const slope =
    meanOf((day, value) => (day - meanDay) * (value - meanValue)) /
    meanOf((day) => (day - meanDay) ** 2);

  return [...exact.slice(0, 1), ...exact.slice(-1)].map(({ date }) => ({
    date,
    value: meanValue + slope * (dayNumber(date) - meanDay),
  }));
}
