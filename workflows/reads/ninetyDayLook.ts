import { countDaysWithReadings, readSignalRows } from '@/db/health';
import { readLastLookDate } from '@/db/reads';
import { addDays, type IsoDate } from '@/domain/calendar';
import { historyOf } from '@/domain/reads/history';
import { LOOK_DAYS, LOOK_REFRESH_DAYS, trendsOf, type Trend } from '@/domain/reads/trends';
import type { Services } from '@/services/types';
import { today } from '@/workflows/time';

export interface ReadyLook {
  state: 'ready';
  /** The day when it was made. It covers the 90 whole days before. */
  date: IsoDate;
  from: IsoDate;
  to: IsoDate;
  refreshesOn: IsoDate;
  trends: Trend[];
}

type NinetyDayLook = ReadyLook | { state: 'counting'; daysToGo: number };

/** Each tracked signal over a span of whole days, with how its last 28 compare with its first 28. */
export async function loadTrends({ db }: Services, from: IsoDate, to: IsoDate): Promise<Trend[]> {
  return trendsOf(historyOf(await readSignalRows(db, from, to)), from, to);
}

/** Its span moves on once a week. Readings that arrive late for days inside it count at once. */
export async function loadNinetyDayLook(services: Services): Promise<NinetyDayLook> {
  const currentDate = today(services);
  const daysToGo = LOOK_DAYS - (await countDaysWithReadings(services.db, currentDate, LOOK_DAYS));
  if (daysToGo > 0) return { state: 'counting', daysToGo };

  const weekStart = addDays(currentDate, 1 - LOOK_REFRESH_DAYS);
  const date = (await readLastLookDate(services.db, weekStart, currentDate)) ?? currentDate;
  const from = addDays(date, -LOOK_DAYS);
  const to = addDays(date, -1);
  const trends = await loadTrends(services, from, to);
  return { state: 'ready', date, from, to, refreshesOn: addDays(date, LOOK_REFRESH_DAYS), trends };
}
