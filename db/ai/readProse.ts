import { and, eq } from 'drizzle-orm';
import type { Database } from '../database';
import { readProse } from '../schema/ai';

export type ReadProse = typeof readProse.$inferSelect;

export async function findReadProse(
  db: Database,
  readId: string,
  fingerprint: string,
): Promise<ReadProse | null> {
  const isCurrent = and(eq(readProse.readId, readId), eq(readProse.fingerprint, fingerprint));
  return (await db.select().from(readProse).where(isCurrent).get()) ?? null;
}

export async function saveReadProse(db: Database, prose: ReadProse): Promise<void> {
  await db
    .insert(readProse)
    .values(prose)
    .onConflictDoUpdate({ target: readProse.readId, set: prose });
}
