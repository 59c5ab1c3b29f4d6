import { useWording } from '@/components/wording';
import { listNotes } from '@/db/notes';
import { notes } from '@/db/schema/journal';
import { foldText } from '@/domain/journal/foldText';
import type { Note } from '@/domain/journal/note';
import { TAGS } from '@/domain/journal/tags';
import { useServices } from '@/hooks/useServices';
import { useStoredPages, type Pages } from '@/hooks/useStored';

const PAGE_SIZE = 30;

/** Notes, newest first: all of them, or those whose words or tags match a search. */
export function useNotes(query = ''): Pages<Note> {
  const { t } = useWording();
  const { db } = useServices();
  const words = foldText(query.trim());
  const tags = TAGS.filter((tag) => foldText(t(`journal.tags.${tag}`)).includes(words));
  const search = words ? { words, tags } : undefined;
  return useStoredPages<Note>({
    key: ['notes', search],
    tables: [notes],
    pageSize: PAGE_SIZE,
    load: (last) => listNotes(db, PAGE_SIZE, last, search),
  });
}
