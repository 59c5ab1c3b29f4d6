import { inArray, isNotNull, sql } from 'drizzle-orm';
import type { Medication } from '@/domain/prepare/types';
import type { Database } from './database';
import { medications } from './schema/prepare';

const CURRENT_FIRST = [isNotNull(medications.stoppedOn), sql`${medications.name} collate nocase`];

export function listMedications(db: Database): Promise<Medication[]> {
  return db
    .select()
    .from(medications)
    .orderBy(...CURRENT_FIRST);
}

export function medicationsByIds(db: Database, ids: string[]): Promise<Medication[]> {
  return db
    .select()
    .from(medications)
    .where(inArray(medications.id, ids))
    .orderBy(...CURRENT_FIRST);
}

/** Adds the medication, or replaces the one with its id. */
export async function saveMedication(db: Database, medication: Medication): Promise<void> {
  await db
    .insert(medications)
    .values(medication)
    .onConflictDoUpdate({ target: medications.id, set: medication });
}
