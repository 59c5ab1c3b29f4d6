import { and, desc, eq, inArray, lt, sql, type SQL, type Table } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';
import { groupBy } from '@/domain/collections';
import type { Database } from './database';
import { labResults } from './schema/labs';

/** A `LabResult` with `biomarker`, the key of its timeline. */
export type StoredResult = Omit<typeof labResults.$inferSelect, 'backedUp'>;

const other = alias(labResults, 'other');

/** The order in which rows were saved. It settles which of two results of one day is later. */
const rowid = (table: Table): SQL => sql`${table}.rowid`;

const newestFirst = (table: typeof labResults | typeof other): SQL[] => [
  desc(table.collectedOn),
  desc(rowid(table)),
];

/** One parameter however long the list, since SQLite limits their number. */
const listOf = (values: readonly string[]): SQL =>
  sql`(select value from json_each(${JSON.stringify(values)}))`;

const isConfirmed = eq(labResults.confirmed, true);
const isUnconfirmed = eq(labResults.confirmed, false);

/** For each biomarker, its last `count` confirmed results, newest first. It reads no others. */
export async function readRecentResults(db: Database, count: number): Promise<StoredResult[][]> {
  const listed = db
    .selectDistinct({ biomarker: labResults.biomarker })
    .from(labResults)
    .where(isConfirmed)
    .as('listed');
  const recent = db
    .select({ rowid: rowid(other) })
    .from(other)
    .where(and(eq(other.confirmed, true), eq(other.biomarker, listed.biomarker)))
    .orderBy(...newestFirst(other))
    .limit(count);
  const rows = await db
    .select({ result: labResults })
    .from(listed)
    .innerJoin(labResults, inArray(rowid(labResults), recent))
    .orderBy(...newestFirst(labResults));
  const results = rows.map(({ result }) => result);
  return [...groupBy(results, ({ biomarker }) => biomarker).values()];
}

/** The confirmed result of each biomarker that was collected last, newest first. */
export async function readLatestResults(db: Database): Promise<StoredResult[]> {
  return (await readRecentResults(db, 1)).flat();
}

/** One biomarker's confirmed results, newest first. */
export function readTimeline(db: Database, biomarker: string): Promise<StoredResult[]> {
  return db
    .select()
    .from(labResults)
    .where(and(isConfirmed, eq(labResults.biomarker, biomarker)))
    .orderBy(...newestFirst(labResults));
}

/** The confirmed results among these ids, newest first. Other ids are ignored. */
export function readResultsByIds(db: Database, ids: readonly string[]): Promise<StoredResult[]> {
  return db
    .select()
    .from(labResults)
    .where(and(inArray(labResults.id, listOf(ids)), isConfirmed))
    .orderBy(...newestFirst(labResults));
}

/** The confirmed results of one import, in the document's order. */
export function readImportResults(db: Database, sourceDocId: string): Promise<StoredResult[]> {
  return db
    .select()
    .from(labResults)
    .where(and(eq(labResults.sourceDocId, sourceDocId), isConfirmed))
    .orderBy(rowid(labResults));
}

export function readUnconfirmedResults(db: Database, limit: number): Promise<StoredResult[]> {
  return db.select().from(labResults).where(isUnconfirmed).orderBy(rowid(labResults)).limit(limit);
}

export function countUnconfirmedResults(db: Database): Promise<number> {
  return db.$count(labResults, isUnconfirmed);
}

/** Every stored result that one of these could be a duplicate of. */
export function readResultsLike(
  db: Database,
  results: readonly StoredResult[],
): Promise<StoredResult[]> {
  const isAmong = (column: 'biomarker' | 'collectedOn'): SQL =>
    inArray(labResults[column], listOf([...new Set(results.map((result) => result[column]))]));
  return db
    .select()
    .from(labResults)
    .where(and(isAmong('biomarker'), isAmong('collectedOn')));
}

/** By a result's id, the last confirmed result of its biomarker from an earlier day. */
export async function readPreviousResults(
  db: Database,
  ids: readonly string[],
): Promise<Map<string, StoredResult>> {
  const later = alias(labResults, 'later');
  const oneBefore = db
    .select({ rowid: rowid(other) })
    .from(other)
    .where(
      and(
        eq(other.confirmed, true),
        eq(other.biomarker, later.biomarker),
        lt(other.collectedOn, later.collectedOn),
      ),
    )
    .orderBy(...newestFirst(other))
    .limit(1);
  const rows = await db
    .select({ id: later.id, previous: labResults })
    .from(later)
    .innerJoin(labResults, inArray(rowid(labResults), oneBefore))
    .where(inArray(later.id, listOf(ids)));
  return new Map(rows.map(({ id, previous }) => [id, previous]));
}
