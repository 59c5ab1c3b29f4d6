import { addDays } from '@/domain/calendar';
import type { HourlySteps, MetricDaily } from '@/domain/health/types';
import type { Language } from '@/domain/language';
import { computeRead } from '@/domain/reads/read';
import { readWindowAt } from '@/domain/reads/window';
import { defaultSettings, type GlucoseUnit } from '@/domain/settings';
import { createWording } from '@/locales/wording';
import { zoneNamed } from './fakes/clock';
import { daysOf, usually } from './fakes/health';

export const MORNING = '2027-01-07T08:00Z';
export const NOON = '2027-01-07T12:00Z';
export const EVENING = '2027-01-07T20:00Z';
export const AFTER_MIDNIGHT = '2027-01-08T01:30Z';

const utc = zoneNamed('UTC');

export function readAt(instant: string, rows: MetricDaily[][], hourly: HourlySteps[] = []) {
  const window = readWindowAt(new Date(instant), utc, defaultSettings([], null).readTimes);
  return computeRead(window, rows.flat(), hourly);
}

// Each of these is nine usual days and then the given ones, ending on 7 January 2027.
export const sleep = (...last) => daysOf('sleepMin', [...usually(420, 30), ...last]);
export const hrv = (...last) => daysOf('hrv', [...usually(50, 5), ...last]);
export const restingHr = (...last) => daysOf('restingHr', [...usually(60, 2), ...last]);
export const glucose = (...last) => daysOf('glucose', [...usually(100, 4), ...last]);
export const steps = (...last) => daysOf('steps', [...usually(9000, 1000), ...last]);

/** Days that end today, with these steps before noon and 6,000 more at six in the evening. */
export function stepsByNoon(totals: number[]) {
  return totals.map((total, index) => ({
    date: addDays('2027-01-07', index + 1 - totals.length),
    counts: Array(24).fill(0).with(9, total).with(18, 6000),
  }));
}

export function signalWording(language: Language = 'en', glucoseUnit: GlucoseUnit = 'mg/dL') {
  return { ...createWording(language, null, utc), glucoseUnit };
}

/** With plain spaces in place of those that keep a number and its unit together. */
export const plain = (text: string) => text.replace(/\s/g, ' ');
