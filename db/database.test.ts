import { createMemoryDriver } from '@/test/fakes/sqlite';
import { createDatabase } from './database';
import { settings } from './schema/settings';
import { writeAll, writesFor } from './writes';

async function openDatabase() {
  const { db, dbFile } = createDatabase(createMemoryDriver());
  await dbFile.open('key');
  const insert = (key) => db.insert(settings).values({ key, value: '1' });
  const keys = async () => (await db.select().from(settings)).map(({ key }) => key);
  return { db, dbFile, insert, keys };
}

test('keeps none of a batch when one of its writes fails', async () => {
  const { db, insert, keys } = await openDatabase();
  await expect(writeAll(db, [insert('a'), insert('a')])).rejects.toThrow();
  expect(await keys()).toEqual([]);
});

test('keeps a write that was made while a failing batch ran', async () => {
  const { db, insert, keys } = await openDatabase();
  await Promise.allSettled([writeAll(db, [insert('a'), insert('a')]), insert('b')]);
  expect(await keys()).toEqual(['b']);
});

test('tells listeners which table was written', async () => {
  const { dbFile, insert } = await openDatabase();
  const listener = jest.fn();
  dbFile.onWrite(listener);
  await insert('a');
  expect(listener.mock.calls).toEqual([[['settings']]]);
});

test('writes more rows than one statement can hold', async () => {
  const { db, keys } = await openDatabase();
  const rows = Array.from({ length: 20_000 }, (_, index) => ({ key: `k${index}`, value: '1' }));
  await writeAll(
    db,
    writesFor(rows, (someRows) => db.insert(settings).values(someRows)),
  );
  expect(await keys()).toHaveLength(20_000);
});

test('gives undefined for a row that is not there', async () => {
  const { db } = await openDatabase();
  expect(await db.select().from(settings).get()).toBeUndefined();
});
