import { createMemoryDriver } from '@/test/fakes/sqlite';
import { migrate, NewerDatabaseError } from './migrate';

const first = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('kept')"];
const open = () => createMemoryDriver().open('key');

test('applies only the steps that are new', async () => {
  const connection = await open();
  await migrate(connection, [first]);
  await migrate(connection, [first, ['ALTER TABLE notes ADD mood TEXT']]);
  expect(await connection.query('SELECT text, mood FROM notes')).toEqual([['kept', null]]);
});

test('leaves the data as it was when a step fails midway', async () => {
  const connection = await open();
  await expect(migrate(connection, [first, ['DELETE FROM notes', 'NOT SQL']])).rejects.toThrow();
  expect(await connection.query('SELECT text FROM notes')).toEqual([['kept']]);
});

test('refuses a database from a later version', async () => {
  const connection = await open();
  await migrate(connection, [first]);
  await expect(migrate(connection, [])).rejects.toBeInstanceOf(NewerDatabaseError);
});
