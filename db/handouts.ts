import { and, eq } from 'drizzle-orm';
import type { Handout } from '@/domain/handout/types';
import type { Database } from './database';
import { handouts } from './schema/handouts';

export async function findHandout(db: Database, prepDocId: string): Promise<Handout | null> {
  return (await db.select().from(handouts).where(eq(handouts.prepDocId, prepDocId)).get()) ?? null;
}

/** Adds a result's handout, or changes what the one that it has is made from. */
export function saveHandout(
  db: Database,
  handout: Pick<Handout, 'id' | 'prepDocId' | 'inputIds' | 'choices'>,
): Promise<Handout> {
  return db
    .insert(handouts)
    .values(handout)
    .onConflictDoUpdate({ target: handouts.prepDocId, set: { inputIds: handout.inputIds } })
    .returning()
    .get();
}

/**
 * Changes a handout that is still there, and that still has `ownerToken` when one is given.
 * Tells whether it did: printing and uploading are slow enough for a deletion to overtake them.
 */
export async function updateHandout(
  db: Database,
  { id, ownerToken }: { id: string; ownerToken?: string },
  changes: Partial<Handout>,
): Promise<boolean> {
  const changed = await db
    .update(handouts)
    .set(changes)
    .where(and(eq(handouts.id, id), ownerToken ? eq(handouts.ownerToken, ownerToken) : undefined))
    .returning({ id: handouts.id });
  return changed.length > 0;
}
