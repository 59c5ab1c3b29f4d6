import { readCycleDay, readLatestGlucose } from '@/db/health';
import { latestGlucose } from '@/db/schema/health';
import type { GlucoseSample } from '@/domain/health/types';
import type { Read } from '@/domain/reads/read';
import type { Services } from '@/services/types';
import { loadCurrentRead, READ_TABLES } from './currentRead';

export const TODAY_TABLES = [...READ_TABLES, latestGlucose];

export interface TodayView {
  read: Read;
  /** Only the morning read has one. */
  cycleDay: number | null;
  glucose: GlucoseSample | null;
}

export async function loadTodayView(services: Services): Promise<TodayView> {
  const { db } = services;
  const read = await loadCurrentRead(services);
  return {
    read,
    cycleDay: read.kind === 'morning' ? await readCycleDay(db, read.date) : null,
    glucose: await readLatestGlucose(db),
  };
}
