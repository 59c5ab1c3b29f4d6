import { readDailyRead, readDailyReads } from '@/db/reads';
import { addDays } from '@/domain/calendar';
import type { Read } from '@/domain/reads/read';
import type { Services } from '@/services/types';
import { loadCurrentRead } from './currentRead';

const MOST_EARLIER_READS = 3;

/** The last few reads that were made since the day before, newest first. */
export async function loadEarlierReads({ db }: Services, current: Read): Promise<Read[]> {
  const stored = await readDailyReads(db, addDays(current.date, -1), current.date);
  return stored.filter(({ id }) => id !== current.id).slice(0, MOST_EARLIER_READS);
}

/** The current read as it stands, or an earlier one as it was last made. */
export async function loadRead(services: Services, id: string): Promise<Read> {
  const current = await loadCurrentRead(services);
  if (current.id === id) return current;
  return (await readDailyRead(services.db, id)) ?? current;
}
