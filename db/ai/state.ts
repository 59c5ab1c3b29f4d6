import type { Database } from '../database';
import { aiState } from '../schema/ai';
import { writeAll } from '../writes';

export type StoredAiState = typeof aiState.$inferSelect;

export async function readAiState(db: Database): Promise<StoredAiState | null> {
  return (await db.select().from(aiState).get()) ?? null;
}

export async function replaceAiState(db: Database, state: StoredAiState): Promise<void> {
  await writeAll(db, [db.delete(aiState), db.insert(aiState).values(state)]);
}

export async function updateAiState(db: Database, changes: Partial<StoredAiState>): Promise<void> {
  await db.update(aiState).set(changes);
}

export async function clearAiState(db: Database): Promise<void> {
  await db.delete(aiState);
}
