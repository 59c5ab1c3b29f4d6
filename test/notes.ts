import { saveNote } from '@/db/notes';
import { deriveTags } from '@/domain/journal/deriveTags';
import type { Services } from '@/services/types';
import { timestamp, today } from '@/workflows/time';

/** Stores an English note with its derived tags, and returns it. */
export async function storeNote(services: Services, text: string, date = today(services)) {
  const note = {
    id: services.cipher.newId(),
    date,
    text,
    tags: deriveTags(text, 'en'),
    corrections: {},
    createdAt: timestamp(services),
  };
  await saveNote(services.db, note);
  return note;
}
