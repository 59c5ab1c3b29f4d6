import { readLastSyncs, replaceDays, replaceHourlySteps, replaceLatestGlucose } from '@/db/health';
import { writeAll, type Write } from '@/db/writes';
import { addDays, wallClock, type IsoDate } from '@/domain/calendar';
import { GLUCOSE_SHOWN_DAYS } from '@/domain/health/glucose';
import { buildsOverDay, isReading, METRIC_TYPES, type MetricType } from '@/domain/health/types';
import { BASELINE_WINDOW_DAYS } from '@/domain/reads/baseline';
import type { Services } from '@/services/types';
import { loadSettings } from '@/workflows/settings';
import { today } from '@/workflows/time';
import { recordReads } from './record';

const FULL_SYNC_DAYS = 120;

/** Watches and rings can hand over their readings days late. */
const RECENT_SYNC_DAYS = 7;

/** Long enough for 120 days of a glucose monitor's samples. */
const ANSWER_TIMEOUT_MS = 60_000;

/** `incomplete`: the store failed or hung on some type. What it did give is saved. */
export type SyncOutcome = 'complete' | 'incomplete';

function unlessTooSlow<Answer>(answer: Promise<Answer>): Promise<Answer> {
  return new Promise((resolve, reject) => {
    const giveUp = (): void => reject(new Error('The health store did not answer.'));
    const timer = setTimeout(giveUp, ANSWER_TIMEOUT_MS);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function firstDayToRead(to: IsoDate, lastSync: IsoDate | undefined): IsoDate {
  if (!lastSync) return addDays(to, 1 - FULL_SYNC_DAYS);
  const recent = addDays(to, 1 - RECENT_SYNC_DAYS);
  return lastSync < recent ? lastSync : recent;
}

async function askForDays(
  services: Services,
  type: MetricType,
  lastSync?: IsoDate,
): Promise<Write[]> {
  const to = today(services);
  const reply = await services.health.readDaily(type, firstDayToRead(to, lastSync), to);
  const days = reply
    .filter(isReading)
    .map((day) => ({ ...day, partial: day.date === to && buildsOverDay(type) }));
  return replaceDays(services.db, type, days, to);
}

async function askForHourlySteps(services: Services): Promise<Write[]> {
  const { db, health, clock } = services;
  const to = today(services);
  const from = addDays(to, -BASELINE_WINDOW_DAYS);
  const hoursOver = wallClock(clock.now(), clock.zone).getUTCHours();
  const reply = await health.readHourlySteps(from, to);
  const days = reply.map(({ date, counts }) => ({
    date,
    counts: date === to ? counts.slice(0, hoursOver) : counts,
  }));
  return replaceHourlySteps(db, days, from);
}

async function askForLatestGlucose(services: Services): Promise<Write[]> {
  const to = today(services);
  const reply = await services.health.readLatestGlucose(addDays(to, -GLUCOSE_SHOWN_DAYS), to);
  return replaceLatestGlucose(services.db, reply);
}

/** The replies are stored together, so that the read does not change as each type arrives. */
async function sync(services: Services, lastSyncs: Map<MetricType, IsoDate>): Promise<SyncOutcome> {
  const requests = [
    ...METRIC_TYPES.map((type) => askForDays(services, type, lastSyncs.get(type))),
    askForHourlySteps(services),
    askForLatestGlucose(services),
  ];
  const replies = await Promise.allSettled(requests.map(unlessTooSlow));

  // Delete all may have run while the store was answering.
  const { disclaimerAcceptedAt } = await loadSettings(services);
  if (!disclaimerAcceptedAt) return 'incomplete';

  const writes = replies.flatMap((reply) => (reply.status === 'fulfilled' ? reply.value : []));
  await writeAll(services.db, writes);
  await recordReads(services);
  return replies.every(({ status }) => status === 'fulfilled') ? 'complete' : 'incomplete';
}

/** Reads the last 7 days, or back to the last sync. A type that is new gets all 120. */
export async function syncHealth(services: Services): Promise<SyncOutcome> {
  return sync(services, await readLastSyncs(services.db));
}

/** Reads all 120 days again. */
export function refreshHealth(services: Services): Promise<SyncOutcome> {
  return sync(services, new Map());
}
