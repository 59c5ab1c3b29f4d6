import { getTableColumns, gt, inArray, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Settings } from '@/domain/settings';
import type { Database } from './database';
import { MIGRATIONS } from './migrations/steps';
import { conversations, messages, readProse, sentLog } from './schema/ai';
import { handouts, pendingRevocations } from './schema/handouts';
import { metricDaily, reads } from './schema/health';
import { notes } from './schema/journal';
import { labResults, sourceDocuments } from './schema/labs';
import { medications, prepDocs } from './schema/prepare';
import { settings } from './schema/settings';
import { writeAll, writesFor } from './writes';

export const SCHEMA_VERSION = MIGRATIONS.length;

/**
 * The other tables are refilled by a sync, or belong to one phone: the AI's state and its queue.
 * Rows are read before those they belong to, so one saved during a backup is never an orphan in it.
 */
const TABLES = {
  settings,
  metricDaily,
  readProse,
  reads,
  sentLog,
  messages,
  conversations,
  handouts,
  pendingRevocations,
  prepDocs,
  medications,
  notes,
  labResults,
  sourceDocuments,
};

export type TableName = keyof typeof TABLES;
export type Row = Record<string, unknown>;

export const BACKED_UP_TABLES = Object.keys(TABLES) as TableName[];

/** A new phone has its own permissions to ask for, and may have no passcode. */
const SETTINGS_OF_ONE_PHONE: unknown[] = [
  'disclaimerAcceptedAt',
  'onboardedAt',
  'appLock',
] satisfies (keyof Settings)[];

const PAGE_SIZE = 100;
const rowid = sql<number>`rowid`;

/** Hands over a table's rows a page at a time, in the order in which they were added. */
export async function forEachPage(
  db: Database,
  name: TableName,
  take: (rows: Row[]) => Promise<void>,
): Promise<void> {
  const table: SQLiteTable = TABLES[name];
  // A sequence number is not a record's identity. The restoring phone hands out its own.
  const { sequence, ...row } = getTableColumns(table);
  let after: number | undefined = 0;
  while (after !== undefined) {
    const page: { rowid: number; row: Row }[] = await db
      .select({ rowid, row })
      .from(table)
      .where(gt(rowid, after))
      .orderBy(rowid)
      .limit(PAGE_SIZE);
    const rows = page
      .map((entry) => entry.row)
      .filter(({ key }) => table !== settings || !SETTINGS_OF_ONE_PHONE.includes(key));
    if (rows.length > 0) await take(rows);
    after = page[PAGE_SIZE - 1]?.rowid;
  }
}

/** A record that the phone already has stays as it is, so edits made since the backup survive. */
export async function mergePage(db: Database, name: TableName, rows: Row[]): Promise<void> {
  const table: SQLiteTable = TABLES[name];
  const restored = table === labResults ? rows.map((row) => ({ ...row, backedUp: true })) : rows;
  await db.insert(table).values(restored).onConflictDoNothing();
}

// Spelled out, so that SQLite can use the partial index.
const inNoBackup = sql`${labResults.backedUp} = 0`;

export async function countResultsInNoBackup(db: Database): Promise<number> {
  return db.$count(labResults, inNoBackup);
}

export async function listResultsInNoBackup(db: Database): Promise<string[]> {
  const rows = await db.select({ id: labResults.id }).from(labResults).where(inNoBackup);
  return rows.map(({ id }) => id);
}

export function markBackedUp(db: Database, resultIds: string[]): Promise<void> {
  return writeAll(
    db,
    writesFor(resultIds, (ids) =>
      db.update(labResults).set({ backedUp: true }).where(inArray(labResults.id, ids)),
    ),
  );
}
