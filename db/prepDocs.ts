import { desc, eq, sql } from 'drizzle-orm';
import type { PrepDoc } from '@/domain/prepare/types';
import type { Database } from './database';
import { prepDocs } from './schema/prepare';

/** Newest first. */
export function listPrepDocs(
  db: Database,
  limit: number,
  after: PrepDoc | null = null,
): Promise<PrepDoc[]> {
  const older = after
    ? sql`(${prepDocs.createdAt}, ${prepDocs.id}) < (${after.createdAt}, ${after.id})`
    : undefined;
  return db
    .select()
    .from(prepDocs)
    .where(older)
    .orderBy(desc(prepDocs.createdAt), desc(prepDocs.id))
    .limit(limit);
}

export async function findPrepDoc(db: Database, id: string): Promise<PrepDoc | null> {
  return (await db.select().from(prepDocs).where(eq(prepDocs.id, id)).get()) ?? null;
}

/** Adds the result, or replaces the one with its id. */
export async function savePrepDoc(db: Database, doc: PrepDoc): Promise<void> {
  await db.insert(prepDocs).values(doc).onConflictDoUpdate({ target: prepDocs.id, set: doc });
}
