import { inArray } from 'drizzle-orm';
import type { Database } from '../database';
import { notes } from '../schema/journal';
import { labResults } from '../schema/labs';
import { medications } from '../schema/prepare';

/** Whether each of these distinct ids still belongs to a lab result, a note or a medication. */
export async function allRecordsExist(db: Database, ids: string[]): Promise<boolean> {
  const found = await Promise.all(
    [labResults, notes, medications].map((table) =>
      db.select({ id: table.id }).from(table).where(inArray(table.id, ids)),
    ),
  );
  return found.flat().length === ids.length;
}
