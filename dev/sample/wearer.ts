/** Invented readings from a watch and a glucose monitor. The same moment gives the same values. */
import {
  dayNumber,
  daysBetween,
  eachDay,
  HOUR_MS,
  localDate,
  MINUTE_MS,
  wallClock,
  type IsoDate,
} from '@/domain/calendar';
import {
  isReading,
  SIGNALS,
  toMetricDaily,
  type GlucoseSample,
  type HourlySteps,
  type MetricDaily,
  type MetricType,
  type Signal,
} from '@/domain/health/types';
import { sum } from '@/domain/statistics';
import type { Clock } from '@/services/clock/types';

/** `latest` is today's value and then yesterday's. `before` is the mean until two months ago. */
const HABITS: Record<Signal, { mean: number; sd: number; before: number; latest: number[] }> = {
  sleepMin: { mean: 426, sd: 34, before: 420, latest: [432, 411] },
  hrv: { mean: 52, sd: 6, before: 51, latest: [38, 53] },
  restingHr: { mean: 58.5, sd: 1.8, before: 63, latest: [59, 58] },
  glucose: { mean: 99, sd: 4, before: 100, latest: [100, 98] },
  steps: { mean: 8700, sd: 1700, before: 8100, latest: [9420, 9140] },
};

// prettier-ignore
const STEPS_PERCENT_BY_HOUR = [0, 0, 0, 0, 0, 0, 1, 6, 12, 5, 4, 5, 10, 7, 4, 4, 5, 11, 12, 6, 4, 3, 1, 0];

const CYCLE_LENGTH = 29;
const CHANGE = { endedDaysAgo: 30, tookDays: 30 };

/** Until this hour the night is not over, and the wearer's day is still the one before. */
const DAY_START_HOUR = 4;

/** Bell-shaped, with a mean of 0 and an SD of 1. */
function noise(seed: number): number {
  const uniform = (part: number): number => Math.abs(Math.sin(seed * 3 + part) * 43758.5453) % 1;
  return (uniform(0) + uniform(1) + uniform(2) - 1.5) * 2;
}

function daysAgo(clock: Clock, date: IsoDate): number {
  return daysBetween(date, localDate(Number(clock.now()) - DAY_START_HOUR * HOUR_MS, clock.zone));
}

/** Zero for a day that has not begun. */
function wholeDayValue(clock: Clock, type: Signal, date: IsoDate): number {
  const { mean, sd, before, latest } = HABITS[type];
  const age = daysAgo(clock, date);
  if (age < 0) return 0;
  const shareOfBefore = Math.min(Math.max((age - CHANGE.endedDaysAgo) / CHANGE.tookDays, 0), 1);
  const scatter = sd * noise(dayNumber(date) * SIGNALS.length + SIGNALS.indexOf(type));
  return latest[age] ?? Math.round(mean + (before - mean) * shareOfBefore + scatter);
}

function stepsByHour(clock: Clock, date: IsoDate): number[] {
  const weights = STEPS_PERCENT_BY_HOUR.map(
    (percent, hour) => percent * (1 + 0.1 * noise(dayNumber(date) * 24 + hour)),
  );
  const stepsAWeight = wholeDayValue(clock, 'steps', date) / sum(weights);
  const hoursPassed = (Number(wallClock(clock.now(), clock.zone)) - Date.parse(date)) / HOUR_MS;
  return weights.map((weight, hour) =>
    hour + 1 <= hoursPassed ? Math.round(weight * stepsAWeight) : 0,
  );
}

function valueSoFar(clock: Clock, type: MetricType, date: IsoDate): number {
  if (type === 'cycleDay') return (dayNumber(date) % CYCLE_LENGTH) + 1;
  return type === 'steps' ? sum(stepsByHour(clock, date)) : wholeDayValue(clock, type, date);
}

export function sampleDays(
  clock: Clock,
  type: MetricType,
  from: IsoDate,
  to: IsoDate,
): MetricDaily[] {
  const source = type === 'glucose' ? 'Glucose monitor' : 'Watch';
  return eachDay(from, to)
    .map((date) => ({ date, value: valueSoFar(clock, type, date), source }))
    .filter(isReading)
    .map((day) => toMetricDaily(type, day, type === 'hrv' ? 'sdnnAsleep' : 'standard'));
}

export function sampleHourlySteps(clock: Clock, from: IsoDate, to: IsoDate): HourlySteps[] {
  return eachDay(from, to).map((date) => ({ date, counts: stepsByHour(clock, date) }));
}

export function sampleGlucose(clock: Clock): GlucoseSample {
  return { value: 96, takenAt: new Date(Number(clock.now()) - 12 * MINUTE_MS).toISOString() };
}
