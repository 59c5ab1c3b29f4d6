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

test('a transaction that fails keeps none of its writes, and spares one made meanwhile', async () => {
  const { dbFile, insert, keys } = await openDatabase();
  const failing = dbFile.transaction(async (db) => {
    await db.insert(settings).values({ key: 'a', value: '1' });
    throw new Error('I/O error');
  });
  await Promise.allSettled([failing, insert('b')]);
  expect(await keys()).toEqual(['b']);
});

test('opens again after closing has failed', async () => {
  const driver = createMemoryDriver();
  const connection = await driver.open('key');
  const close = () => connection.close().then(() => Promise.reject(new Error('I/O error')));
  jest.spyOn(driver, 'open').mockResolvedValueOnce({ ...connection, close });
  const { db, dbFile } = createDatabase(driver);
  await dbFile.open('key');
  await expect(dbFile.close()).rejects.toThrow();
  await dbFile.open('key');
  expect(await db.$count(settings)).toBe(0);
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
