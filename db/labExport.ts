import { eq } from 'drizzle-orm';
import type { LabResult } from '@/domain/labs/types';
import type { Database } from './database';
import { labResults } from './schema/labs';

/** Every confirmed result, oldest first. */
export function readExportableResults(db: Database): Promise<LabResult[]> {
  return db
    .select()
    .from(labResults)
    .where(eq(labResults.confirmed, true))
    .orderBy(labResults.collectedOn);
}
