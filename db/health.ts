import { and, between, desc, eq, gte, lt, lte, ne, or } from 'drizzle-orm';
import type { IsoDate } from '@/domain/calendar';
import type { GlucoseSample, HourlySteps, MetricDaily, MetricType } from '@/domain/health/types';
import type { Database } from './database';
import { healthSyncs, hourlySteps, latestGlucose, metricDaily } from './schema/health';
import { writesFor, type Write } from './writes';

const isSignal = ne(metricDaily.type, 'cycleDay');

/** The five signals' rows. The cycle has a query of its own, so that it can't travel with them. */
export function readSignalRows(db: Database, from: IsoDate, to: IsoDate): Promise<MetricDaily[]> {
  return db
    .select()
    .from(metricDaily)
    .where(and(between(metricDaily.date, from, to), isSignal));
}

export async function readCycleDay(db: Database, date: IsoDate): Promise<number | null> {
  const [row] = await db
    .select({ value: metricDaily.value })
    .from(metricDaily)
    .where(and(eq(metricDaily.date, date), eq(metricDaily.type, 'cycleDay')));
  return row?.value ?? null;
}

/** Stops counting at `limit`, so that a long history costs no more than a short one. */
export async function countDaysWithReadings(
  db: Database,
  to: IsoDate,
  limit: number,
): Promise<number> {
  const dates = await db
    .selectDistinct({ date: metricDaily.date })
    .from(metricDaily)
    .where(and(lte(metricDaily.date, to), isSignal))
    .orderBy(desc(metricDaily.date))
    .limit(limit);
  return dates.length;
}

export function readHourlySteps(db: Database): Promise<HourlySteps[]> {
  return db.select().from(hourlySteps);
}

export async function readLatestGlucose(db: Database): Promise<GlucoseSample | null> {
  const [sample] = await db.select().from(latestGlucose);
  return sample ?? null;
}

export async function readLastSyncs(db: Database): Promise<Map<MetricType, IsoDate>> {
  const rows = await db.select().from(healthSyncs);
  return new Map(rows.map(({ type, syncedOn }) => [type, syncedOn]));
}

function earliestDate(rows: { date: IsoDate }[]): IsoDate | undefined {
  return rows.map(({ date }) => date).sort()[0];
}

/**
 * Replaces a type's days from the reply's first one on. A store that withholds older days, or all
 * of them, does not say so: the days before its first answer can't be taken as read.
 */
export function replaceDays(
  db: Database,
  type: MetricType,
  reply: MetricDaily[],
  today: IsoDate,
): Write[] {
  const from = earliestDate(reply);
  if (!from) return [];
  return [
    db
      .delete(metricDaily)
      .where(and(between(metricDaily.date, from, today), eq(metricDaily.type, type))),
    ...writesFor(reply, (rows) => db.insert(metricDaily).values(rows)),
    db
      .insert(healthSyncs)
      .values({ type, syncedOn: today })
      .onConflictDoUpdate({ target: healthSyncs.type, set: { syncedOn: today } }),
  ];
}

export function replaceHourlySteps(db: Database, reply: HourlySteps[], keepFrom: IsoDate): Write[] {
  const from = earliestDate(reply);
  if (!from) return [];
  return [
    db.delete(hourlySteps).where(or(lt(hourlySteps.date, keepFrom), gte(hourlySteps.date, from))),
    db.insert(hourlySteps).values(reply),
  ];
}

export function replaceLatestGlucose(db: Database, reply: GlucoseSample | null): Write[] {
  return reply ? [db.delete(latestGlucose), db.insert(latestGlucose).values(reply)] : [];
}
