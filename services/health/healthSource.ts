import { addDays, instantAt, type IsoDate, type TimeZone } from '@/domain/calendar';
import { cycleDays, LAST_CYCLE_DAY } from '@/domain/health/cycle';
import { hrvDays } from '@/domain/health/hrv';
import { dailyMeans, dailyMeansBySource } from '@/domain/health/samples';
import { sleepDays, sleepSessions } from '@/domain/health/sleep';
import { hourlyStepDays } from '@/domain/health/steps';
import {
  isReading,
  toMetricDaily,
  type DayValue,
  type MetricDaily,
  type MetricType,
} from '@/domain/health/types';
import type { HealthStore, Span } from './store';
import type { HealthSource } from './types';

/** A day's sleep starts the evening before, and a record from another zone can be a day off. */
const LEAD_IN_DAYS = 2;

/** Back to a cycle's start, and far enough before it to see that it is one. */
const CYCLE_LEAD_IN_DAYS = LAST_CYCLE_DAY + 14;

/** The whole days inside the 30 that Health Connect gives without its history permission. */
const ALWAYS_READABLE_DAYS = 29;

function spanOf(from: IsoDate, to: IsoDate, zone: TimeZone): Span {
  return { start: instantAt(from, '00:00', zone), end: instantAt(addDays(to, 1), '00:00', zone) };
}

export function createHealthSource(store: HealthStore, zone: TimeZone): HealthSource {
  /** The first days can be incomplete, since what began before `from` is not read. */
  async function readDays(type: MetricType, from: IsoDate, to: IsoDate): Promise<MetricDaily[]> {
    const span = spanOf(from, to, zone);
    const rows = (days: DayValue[]): MetricDaily[] => days.map((day) => toMetricDaily(type, day));
    switch (type) {
      case 'sleepMin':
        return rows(sleepDays(sleepSessions(await store.readSleep(span), zone)));
      case 'restingHr':
        return rows(dailyMeansBySource(await store.readSamples(type, span), zone));
      case 'glucose':
        return rows(dailyMeans(await store.readSamples(type, span), zone));
      case 'cycleDay':
        return rows(cycleDays(await store.readPeriods(span), from, to, zone));
      case 'steps': {
        const totals = await store.readStepTotals(span, 'day');
        return rows(
          totals.map(({ date, value }) => ({ date, value: Math.round(value), source: store.name })),
        );
      }
      case 'hrv': {
        const samples = await store.readSamples(type, span);
        const sleep = (await store.mayRead('sleepMin')) ? await store.readSleep(span) : [];
        return hrvDays(samples, sleepSessions(sleep, zone), store.hrvStatistic, zone);
      }
    }
  }

  async function readWholeDays(
    type: MetricType,
    from: IsoDate,
    to: IsoDate,
  ): Promise<MetricDaily[]> {
    try {
      const leadIn = type === 'cycleDay' ? CYCLE_LEAD_IN_DAYS : LEAD_IN_DAYS;
      return await readDays(type, addDays(from, -leadIn), to);
    } catch (error) {
      if (!store.isTooFarBack(error)) throw error;
      const earliest = addDays(to, -ALWAYS_READABLE_DAYS);
      const days = await readDays(type, earliest, to);
      return days.filter(({ date }) => date > earliest);
    }
  }

  return {
    status: store.status,
    requestAccess: store.requestAccess,
    openSettings: store.openSettings,

    async readDaily(type, from, to) {
      if (!(await store.mayRead(type))) return [];
      const days = await readWholeDays(type, from, to);
      return days.filter((day) => day.date >= from && day.date <= to && isReading(day));
    },

    async readHourlySteps(from, to) {
      if (!(await store.mayRead('steps'))) return [];
      const totals = await store.readStepTotals(spanOf(from, to, zone), 'hour');
      return hourlyStepDays(totals).filter(({ date }) => date >= from && date <= to);
    },

    async readLatestGlucose(from, to) {
      if (!(await store.mayRead('glucose'))) return null;
      const sample = await store.readNewestSample('glucose', spanOf(from, to, zone));
      if (!sample || !isReading(sample)) return null;
      return { value: sample.value, takenAt: new Date(sample.at).toISOString() };
    },
  };
}
