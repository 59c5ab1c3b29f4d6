import { and, between, desc, eq, ne } from 'drizzle-orm';
import type { IsoDate } from '@/domain/calendar';
import type { Read } from '@/domain/reads/read';
import type { Database } from './database';
import { reads } from './schema/health';

/** A read that is saved again keeps its id and the time when it was first made. */
export async function saveRead(db: Database, row: typeof reads.$inferInsert): Promise<void> {
  const { id, createdAt, ...changes } = row;
  await db.insert(reads).values(row).onConflictDoUpdate({ target: reads.id, set: changes });
}

export async function readDailyRead(db: Database, id: string): Promise<Read | null> {
  const [row] = await db.select({ inputs: reads.inputs }).from(reads).where(eq(reads.id, id));
  return row ? (row.inputs as Read) : null;
}

/** Newest first. */
export async function readDailyReads(db: Database, from: IsoDate, to: IsoDate): Promise<Read[]> {
  const rows = await db
    .select({ inputs: reads.inputs })
    .from(reads)
    .where(and(between(reads.date, from, to), ne(reads.kind, 'ninetyDay')))
    .orderBy(desc(reads.createdAt));
  return rows.map(({ inputs }) => inputs as Read);
}

export async function readLastLookDate(
  db: Database,
  from: IsoDate,
  to: IsoDate,
): Promise<IsoDate | null> {
  const [look] = await db
    .select({ date: reads.date })
    .from(reads)
    .where(and(between(reads.date, from, to), eq(reads.kind, 'ninetyDay')))
    .orderBy(desc(reads.date));
  return look?.date ?? null;
}
