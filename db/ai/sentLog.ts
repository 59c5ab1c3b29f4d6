import { desc, eq, getTableColumns, lt, lte, sql } from 'drizzle-orm';
import type { Prompt } from '@/domain/ai/requests';
import type { Database } from '../database';
import { sentLog } from '../schema/ai';
import { writeAll } from '../writes';

export const SENT_LOG_SIZE = 1000;

const { prompt, inputIds, ...heading } = getTableColumns(sentLog);

export type SentEntry = Pick<typeof sentLog.$inferSelect, keyof typeof heading>;

export async function logSent(db: Database, entry: typeof sentLog.$inferInsert): Promise<void> {
  const lastToDrop = sql`(select max(sequence) from ${sentLog}) - ${SENT_LOG_SIZE}`;
  await writeAll(db, [
    db.insert(sentLog).values(entry),
    db.delete(sentLog).where(lte(sentLog.sequence, lastToDrop)),
  ]);
}

/** Newest first. */
export function listSent(
  db: Database,
  limit: number,
  after: SentEntry | null = null,
): Promise<SentEntry[]> {
  return db
    .select(heading)
    .from(sentLog)
    .where(after ? lt(sentLog.sequence, after.sequence) : undefined)
    .orderBy(desc(sentLog.sequence))
    .limit(limit);
}

export async function findSentPrompt(db: Database, id: string): Promise<Prompt | null> {
  const entry = await db.select({ prompt }).from(sentLog).where(eq(sentLog.id, id)).get();
  return entry?.prompt ?? null;
}
