import { sql, type Column, type SQL } from 'drizzle-orm';

/** Matches the rows whose JSON list of input ids holds any of these ids. */
export function madeFromAny(inputIds: Column, ids: readonly string[]): SQL {
  const wanted = sql`select value from json_each(${JSON.stringify(ids)})`;
  return sql`exists (select 1 from json_each(${inputIds}) where value in (${wanted}))`;
}
