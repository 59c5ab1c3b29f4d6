import { eq } from 'drizzle-orm';
import type { Database } from '../database';
import { aiQueue } from '../schema/ai';

export type QueuedJob = typeof aiQueue.$inferSelect;

/** In the order in which they were approved. */
export function listQueue(db: Database): Promise<QueuedJob[]> {
  return db.select().from(aiQueue).orderBy(aiQueue.sequence);
}

export async function addToQueue(db: Database, item: typeof aiQueue.$inferInsert): Promise<void> {
  await db.insert(aiQueue).values(item);
}

export async function updateQueued(
  db: Database,
  id: string,
  changes: Partial<Pick<QueuedJob, 'heldBy' | 'recipient'>>,
): Promise<void> {
  await db.update(aiQueue).set(changes).where(eq(aiQueue.id, id));
}

export async function removeFromQueue(db: Database, id: string): Promise<void> {
  await db.delete(aiQueue).where(eq(aiQueue.id, id));
}
