/** Looks at what a phone has stored without going through the app's own queries. */
import { sql } from 'drizzle-orm';
import type { FakeServices } from './fakes/services';

export async function tableNames({ db }: FakeServices) {
  const rows = await db.values(sql`select name from sqlite_master where type = 'table'`);
  return rows.flat().sort() as string[];
}

/** Each table's rows, by its name. */
export async function tablesOf(services: FakeServices) {
  const tables: Record<string, unknown[][]> = {};
  for (const name of await tableNames(services)) {
    tables[name] = await services.db.values(sql`select * from ${sql.identifier(name)}`);
  }
  return tables;
}

export async function rowCounts(services: FakeServices) {
  const tables = Object.entries(await tablesOf(services));
  return Object.fromEntries(tables.map(([name, rows]) => [name, rows.length]));
}

export async function tablesInUse(services: FakeServices) {
  const counts = await rowCounts(services);
  return Object.keys(counts).filter((name) => counts[name]);
}

/** Each file's bytes as text, by its path. */
export function textsIn({ contents }: FakeServices['files']) {
  return Object.fromEntries(
    [...contents].map(([path, bytes]) => [path, Buffer.from(bytes).toString('latin1')]),
  );
}

export async function everythingStored(services: FakeServices) {
  return {
    tables: await tablesOf(services),
    files: textsIn(services.files),
    keychain: Object.fromEntries(services.secrets.items),
  };
}
