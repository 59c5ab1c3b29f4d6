import type { BatchItem } from 'drizzle-orm/batch';
import { chunk } from '@/domain/collections';
import type { Database } from './database';

/** A Drizzle insert, update or delete that has been built and not yet awaited. */
export type Write = BatchItem<'sqlite'>;

/** SQLite takes 32,766 values a statement, which this leaves room for with 60 columns. */
const ROWS_A_STATEMENT = 500;

/** Commits all the writes or none. */
export async function writeAll(db: Database, writes: Write[]): Promise<void> {
  const [first, ...rest] = writes;
  if (first) await db.batch([first, ...rest]);
}

/** As many writes as it takes to cover any number of rows or ids, including none. */
export function writesFor<Row>(rows: readonly Row[], write: (someRows: Row[]) => Write): Write[] {
  return chunk(rows, ROWS_A_STATEMENT).map(write);
}
