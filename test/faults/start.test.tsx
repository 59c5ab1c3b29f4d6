import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { MIGRATIONS } from '@/db/migrations/steps';
import { openApp, openTab, press } from '../app';
import { backUp, OTHER_CODE } from '../backups';
import { rowCounts } from '../storage';
import { createPhoneWithRecords } from '../usedPhone';
import { findWelcome, startRestore } from '../yourData';

const RELEASED_STEPS = MIGRATIONS.length;

let services;
let backup;

beforeEach(async () => {
  services = await createPhoneWithRecords();
  backup = await backUp(services);
});

afterEach(() => MIGRATIONS.splice(RELEASED_STEPS));

async function startAndFail() {
  await services.dbFile.close();
  await openApp(services);
  await screen.findByRole('heading', { name: 'Your data couldn’t be opened' });
}

async function expectNotesAfterTryingAgain() {
  await press('Try again');
  await openTab('Journal');
  expect(await screen.findByText('2 notes')).toBeOnTheScreen();
}

test('a keychain that throws at launch costs nothing once it answers', async () => {
  jest.spyOn(services.secrets, 'get').mockRejectedValueOnce(new Error('Interaction not allowed'));
  await startAndFail();
  await expectNotesAfterTryingAgain();
});

test('a missing key is named, and no new one is made', async () => {
  await services.secrets.remove('databaseKey');
  await startAndFail();
  expect(screen.getByText(/key that unlocks it is missing/)).toBeOnTheScreen();
  expect(await services.secrets.get('databaseKey')).toBeNull();
});

test('a full disk at launch is named, and costs nothing once there is room', async () => {
  jest.spyOn(services.sqlite, 'open').mockRejectedValueOnce(new Error('database or disk is full'));
  await startAndFail();
  expect(screen.getByText(/out of space/)).toBeOnTheScreen();
  await expectNotesAfterTryingAgain();
});

test('a migration that fails midway leaves the records for a version that works', async () => {
  MIGRATIONS.push(['DELETE FROM notes', 'ALTER TABLE missing ADD COLUMN mood text']);
  await startAndFail();
  MIGRATIONS.pop();
  await expectNotesAfterTryingAgain();
});

test('a database from a later version asks for an update', async () => {
  await services.db.run(sql`PRAGMA user_version = 1000`);
  await startAndFail();
  expect(screen.getByText(/saved by a newer Nadilo/)).toBeOnTheScreen();
});

test('a backup can be restored when the key is missing', async () => {
  await services.secrets.remove('databaseKey');
  await startAndFail();
  await startRestore(services, backup);
  await press('Done');
  await findWelcome();
  expect(await rowCounts(services)).toMatchObject({ labResults: 3, notes: 2, sourceDocuments: 1 });
});

describe('a damaged database', () => {
  let damaged;

  beforeEach(async () => {
    await services.dbFile.close();
    damaged = Buffer.from(services.sqlite.file.fill(7, 0, 100));
    await startAndFail();
  });

  test('is left as it is by trying again', async () => {
    await press('Try again');
    await screen.findByRole('heading', { name: 'Your data couldn’t be opened' });
    expect(damaged.equals(services.sqlite.file)).toBe(true);
  });

  test('is kept with its documents when a backup is restored in its place', async () => {
    await startRestore(services, backup);
    await press('Done');
    await findWelcome();
    expect(damaged.equals(services.sqlite.filesSetAside[0])).toBe(true);
    expect([...services.files.contents.keys()]).toEqual([
      expect.stringMatching(/^set-aside\/.+\/sources\/.+\.pdf$/),
      expect.stringMatching(/^sources\/.+\.pdf$/),
    ]);
  });

  test('stays in place when the backup’s code is wrong', async () => {
    await startRestore(services, { ...backup, code: OTHER_CODE });
    await screen.findByText(/This code doesn’t open this backup/);
    expect(damaged.equals(services.sqlite.file)).toBe(true);
  });
});
