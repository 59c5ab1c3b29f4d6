import { saveNote } from '@/db/notes';
import { deriveTags } from '@/domain/journal/deriveTags';
import type { Services } from '@/services/types';
import { blankNote } from '@/workflows/journal/blankNote';
import { today } from '@/workflows/time';

/** Stores an English note with its derived tags, and returns it. */
export async function storeNote(services: Services, text: string, date = today(services)) {
  const note = { ...blankNote(services), date, text, tags: deriveTags(text, 'en') };
  await saveNote(services.db, note);
  return note;
}
