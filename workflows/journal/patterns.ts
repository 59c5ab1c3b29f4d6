import { noteTagsBetween } from '@/db/notes';
import { addDays, type IsoDate } from '@/domain/calendar';
import { findPatterns, type Pattern } from '@/domain/journal/patterns';
import type { Services } from '@/services/types';
import { loadTrends } from '../reads/ninetyDayLook';

const YEAR_DAYS = 365;

export async function loadPatterns(services: Services, today: IsoDate): Promise<Pattern[]> {
  const from = addDays(today, -YEAR_DAYS);
  const notes = await noteTagsBetween(services.db, from, today);
  return findPatterns(notes, await loadTrends(services, from, today));
}
