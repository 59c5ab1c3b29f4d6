import { healthSyncs } from '@/db/schema/health';
import { addDays, HOUR_MS } from '@/domain/calendar';
import { METRIC_TYPES } from '@/domain/health/types';
import type { Services } from '@/services/types';
import { recordReads } from '@/workflows/reads/record';
import { syncHealth } from '@/workflows/reads/sync';
import { today } from '@/workflows/time';
import { scenario } from '../scenario';
import { createSampleHealth } from '../standIns/health';

export const TEN_YEARS_DAYS = 3653;

const EARLIER_VISITS_HOURS_AGO = [6, 12, 18];

/** Syncs that many of the sample wearer's days, whatever the scenario's health store would say. */
export async function storeSampleDays(services: Services, days: number): Promise<void> {
  const syncedOn = addDays(today(services), 1 - days);
  await services.db.insert(healthSyncs).values(METRIC_TYPES.map((type) => ({ type, syncedOn })));
  const health = createSampleHealth(services.clock, async () => ({ days, types: METRIC_TYPES }));
  await syncHealth({ ...services, health });
}

export async function fillHealth(services: Services): Promise<void> {
  const { data, health } = scenario.get();
  if (health !== 'full' && health !== 'slow') return;

  await storeSampleDays(services, data === 'tenYears' ? TEN_YEARS_DAYS : 120);
  for (const hours of EARLIER_VISITS_HOURS_AGO) {
    const then = new Date(Number(services.clock.now()) - hours * HOUR_MS);
    await recordReads({ ...services, clock: { ...services.clock, now: () => then } });
  }
}
