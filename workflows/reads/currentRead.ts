import { readHourlySteps, readSignalRows } from '@/db/health';
import { hourlySteps, metricDaily } from '@/db/schema/health';
import { settings } from '@/db/schema/settings';
import { addDays } from '@/domain/calendar';
import { computeRead, READ_LOOKBACK_DAYS, type Read } from '@/domain/reads/read';
import { readWindowAt } from '@/domain/reads/window';
import type { Services } from '@/services/types';
import { loadSettings } from '@/workflows/settings';

/** A write to any of these can change the current read. */
export const READ_TABLES = [metricDaily, hourlySteps, settings];

/** The read for this moment, from what is stored. It neither asks the health store nor writes. */
export async function loadCurrentRead(services: Services): Promise<Read> {
  const { db, clock } = services;
  const { readTimes } = await loadSettings(services);
  const window = readWindowAt(clock.now(), clock.zone, readTimes);
  const rows = await readSignalRows(db, addDays(window.date, -READ_LOOKBACK_DAYS), window.date);
  return computeRead(window, rows, await readHourlySteps(db));
}
