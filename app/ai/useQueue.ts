import { listQueue, type QueuedJob } from '@/db/ai/queue';
import { aiQueue } from '@/db/schema/ai';
import { useServices } from '@/hooks/useServices';
import { useStored } from '@/hooks/useStored';

export function useQueue(): QueuedJob[] {
  const { db } = useServices();
  return useStored({ key: ['aiQueue'], tables: [aiQueue], load: () => listQueue(db) }) ?? [];
}
