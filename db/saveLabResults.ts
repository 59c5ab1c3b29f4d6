import { eq } from 'drizzle-orm';
import { timelineKey } from '@/domain/labs/identity';
import type { Database } from './database';
import type { StoredResult } from './labResults';
import { labResults } from './schema/labs';
import { writesFor, type Write } from './writes';

export function toStoredResult(result: Omit<StoredResult, 'biomarker'>): StoredResult {
  return { ...result, biomarker: timelineKey(result) };
}

export function insertResults(db: Database, results: readonly StoredResult[]): Write[] {
  return writesFor(results, (rows) => db.insert(labResults).values(rows));
}

export function updateResult(db: Database, result: StoredResult): Write {
  return db
    .update(labResults)
    .set({ ...result, backedUp: false })
    .where(eq(labResults.id, result.id));
}
