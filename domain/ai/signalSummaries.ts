import { daysBetween, type IsoDate } from '../calendar';
import { SIGNALS, type Signal } from '../health/types';
import { positionOf, zScore } from '../reads/baseline';
import { isJudged, type JudgedSignal, type SignalReading } from '../reads/signals';
import type { Trend } from '../reads/trends';
import { mean } from '../statistics';
import type { Source } from './context';
import type { RoundedZ, SignalSummary, Standing } from './summaries';

const WEEK_DAYS = 7;
const WEEKS_AGO = [0, 1, 2, 3];
const MIN_DAYS_IN_WEEK = 4;

const rounded = (z: number): RoundedZ => (Math.round(z * 10) / 10) as RoundedZ;

const standingOf = (z: number): Standing => ({ z: rounded(z), position: positionOf(z) });

function weeksOf({ points, baseline }: Trend, today: IsoDate): SignalSummary['weeks'] {
  const weekOf = (date: IsoDate): number => Math.floor((daysBetween(date, today) - 1) / WEEK_DAYS);
  return WEEKS_AGO.flatMap((weeksAgo) => {
    const values = points.filter(({ date }) => weekOf(date) === weeksAgo).map(({ value }) => value);
    if (!baseline || values.length < MIN_DAYS_IN_WEEK) return [];
    return { weeksAgo, ...standingOf(zScore(mean(values), baseline)) };
  });
}

function judgedDays(readings: SignalReading[], type: Signal): JudgedSignal[] {
  const judged = readings.filter(isJudged).filter((reading) => reading.type === type);
  const byDate = new Map(judged.map((reading) => [reading.date, reading]));
  return [...byDate.values()].sort((a, b) => daysBetween(a.date, b.date));
}

/** One summary for each signal of which anything can be said. Trends end yesterday. */
export function summariseSignals(
  readings: SignalReading[],
  trends: Trend[],
  today: IsoDate,
): { summary: SignalSummary; source: Source }[] {
  return SIGNALS.flatMap((type) => {
    const judged = judgedDays(readings, type);
    const trend = trends.find((candidate) => candidate.type === type);
    const weeks = trend ? weeksOf(trend, today) : [];
    if (judged.length === 0 && weeks.length === 0) return [];

    const days = judged.map(({ date, z, byHour }) => ({
      daysAgo: daysBetween(date, today),
      soFar: byHour !== null,
      ...standingOf(z),
    }));
    const change = trend?.change;
    const ninetyDays = change ? { z: rounded(change.z), direction: change.direction } : null;
    return {
      summary: { kind: 'signal', type, days, weeks, ninetyDays },
      source: { kind: 'signal', type, latest: judged[0] ?? null },
    };
  });
}
