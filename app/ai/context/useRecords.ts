import { readResultsByIds, type StoredResult } from '@/db/labResults';
import { noteTagsByIds, type NoteTags } from '@/db/notes';
import { notes } from '@/db/schema/journal';
import { labResults } from '@/db/schema/labs';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';

export interface Records {
  results: StoredResult[];
  notes: NoteTags[];
}

/** The records with these ids as they are now, so that a deleted one shows nowhere. */
export function useRecords(ids: string[]): Records | undefined {
  const { db } = useServices();
  return useStored({
    key: ['aiRecords', ids],
    tables: [labResults, notes],
    load: async () => ({
      results: await readResultsByIds(db, ids),
      notes: await noteTagsByIds(db, ids),
    }),
  });
}
