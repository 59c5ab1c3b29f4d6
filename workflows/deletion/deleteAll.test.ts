import { sql } from 'drizzle-orm';
import { SECRET_NAMES } from '@/services/secrets/types';
import { ask } from '@/test/ai';
import { everythingStored, tableNames, tablesInUse, tablesOf, textsIn } from '@/test/storage';
import { createFullyUsedPhone } from '@/test/usedPhone';
import { exportLabs } from '../backup/exportLabs';
import { revokePending } from '../handout/revoke';
import { launch } from '../launch';
import { refreshHealth } from '../reads/sync';
import { orderDeleteAll } from './deleteAll';

const PLANTED = 'xylophone';

let services;
beforeEach(async () => (services = await createFullyUsedPhone()));

async function deleteAll() {
  await orderDeleteAll(services);
  await launch(services);
}

/** A column of its own lets the word into tables that hold only numbers. */
async function plantEverywhere() {
  const { db, files, cache, secrets } = services;
  for (const name of await tableNames(services)) {
    await db.run(sql`alter table ${sql.identifier(name)} add column planted`);
    await db.run(sql`update ${sql.identifier(name)} set planted = ${PLANTED}`);
  }
  await exportLabs(services, 'csv');
  await files.write('set-aside/earlier/nadilo.db', new Uint8Array());
  for (const path of ['picked/report.pdf', 'pages/1.jpg', 'ImageManipulator/upright.jpg']) {
    await cache.write(path, new Uint8Array());
  }
  for (const store of [files, cache]) {
    for (const path of store.contents.keys()) await store.append(path, Buffer.from(PLANTED));
  }
  for (const name of SECRET_NAMES) await secrets.set(name, PLANTED);
}

async function placesWithPlantedWord() {
  const { tables, files, keychain } = await everythingStored(services);
  const places = Object.entries({ ...tables, ...files, ...textsIn(services.cache), ...keychain });
  return {
    found: places.filter(([, held]) => String(held).includes(PLANTED)).map(([name]) => name),
    searched: places.map(([name]) => name),
  };
}

test('a word planted in every table, file and keychain entry is in none afterwards', async () => {
  await plantEverywhere();
  const before = await placesWithPlantedWord();
  expect(before.found).toEqual(before.searched);

  await deleteAll();
  expect((await placesWithPlantedWord()).found).toEqual([]);
});

test('a planted word is nowhere in the database’s file afterwards', async () => {
  await plantEverywhere();
  await deleteAll();
  await services.dbFile.close();
  expect(Buffer.from(services.sqlite.file).includes(PLANTED)).toBe(false);
});

test('keeps only what revoking the links needs, under a new key', async () => {
  const oldKey = await services.secrets.get('databaseKey');
  await deleteAll();
  const link = [expect.stringMatching(/^[0-9a-f]{64}$/), '2027-01-14T08:00:00.000Z'];
  expect(await tablesInUse(services)).toEqual(['pendingRevocations']);
  expect((await tablesOf(services)).pendingRevocations).toEqual([link, link]);
  expect(textsIn(services.files)).toEqual({});
  expect([...services.secrets.items]).toEqual([['databaseKey', expect.not.stringMatching(oldKey)]]);
});

test('keeps nothing once the links are revoked', async () => {
  await deleteAll();
  await revokePending(services);
  expect(await tablesInUse(services)).toEqual([]);
});

test('takes the read off the widgets and the watch', async () => {
  const [surface] = services.surfaces;
  expect(JSON.stringify(surface.shown())).toContain('HRV');
  await deleteAll();
  expect(surface.shown().fresh.headline).toBe('No readings yet');
});

test('a reply that was on its way is not saved afterwards', async () => {
  const reply = services.ai.replySlowly();
  const asking = ask(services, 'Is my glucose high?');
  await reply.started;
  await deleteAll();
  reply.write('A little.');
  reply.end();
  await expect(asking).rejects.toThrow('cancelled');
  expect(await tablesInUse(services)).toEqual(['pendingRevocations']);
});

test('readings that were on their way are not saved afterwards', async () => {
  let answer;
  const answered = new Promise((resolve) => (answer = resolve));
  services.health.beforeAnswer = () => answered;
  const syncing = refreshHealth(services);
  await deleteAll();
  answer();
  await syncing;
  expect(await tablesInUse(services)).toEqual(['pendingRevocations']);
});
