import { count, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { IsoDate } from '@/domain/calendar';
import type { Database } from './database';
import { labResults, sourceDocuments } from './schema/labs';
import type { Write } from './writes';

export type SourceDocument = typeof sourceDocuments.$inferSelect;

/** A source document, with what was saved from it. */
export interface LabImport extends SourceDocument {
  resultCount: number;
  firstDate: IsoDate;
  lastDate: IsoDate;
}

function selectImports(db: Database, condition?: SQL): Promise<LabImport[]> {
  const firstDate = sql<IsoDate>`min(${labResults.collectedOn})`;
  const lastDate = sql<IsoDate>`max(${labResults.collectedOn})`;
  return db
    .select({ ...getTableColumns(sourceDocuments), resultCount: count(), firstDate, lastDate })
    .from(sourceDocuments)
    .innerJoin(labResults, eq(labResults.sourceDocId, sourceDocuments.id))
    .where(condition)
    .groupBy(sourceDocuments.id)
    .orderBy(desc(lastDate));
}

/** The one collected last comes first. */
export const readImports = (db: Database): Promise<LabImport[]> => selectImports(db);

export async function readImport(db: Database, id: string): Promise<LabImport | null> {
  const [labImport] = await selectImports(db, eq(sourceDocuments.id, id));
  return labImport ?? null;
}

/** By each source document's id. */
export async function readSourceKinds(
  db: Database,
): Promise<Record<string, SourceDocument['kind']>> {
  const { id, kind } = sourceDocuments;
  const rows = await db.select({ id, kind }).from(sourceDocuments);
  return Object.fromEntries(rows.map((row) => [row.id, row.kind]));
}

export async function readSourceFolders(db: Database): Promise<string[]> {
  const rows = await db.select({ path: sourceDocuments.localPath }).from(sourceDocuments);
  return rows.map(({ path }) => path);
}

export const insertSourceDocument = (db: Database, document: SourceDocument): Write =>
  db.insert(sourceDocuments).values(document);
