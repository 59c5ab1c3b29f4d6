import { countResultsInNoBackup } from '@/db/backup';
import { listNotes, saveNote } from '@/db/notes';
import { handouts } from '@/db/schema/handouts';
import { readImports } from '@/db/sourceDocuments';
import { ask, createConnectedServices, savedMessages } from '@/test/ai';
import { backUp, restore } from '@/test/backups';
import { createFakeServices, createOnboardedServices } from '@/test/fakes/services';
import { storeLabs } from '@/test/labs';
import { storeNote } from '@/test/notes';
import { rowCounts, tablesOf, textsIn } from '@/test/storage';
import {
  createFullyUsedPhone,
  createPhoneWithRecords,
  GLUCOSE,
  storeReport,
} from '@/test/usedPhone';
import { deleteRecord } from '../deletion/deleteRecord';
import { revokeLink } from '../handout/revoke';
import { filesOf, openSource } from '../labs/openSource';
import { launch } from '../launch';
import { loadSettings } from '../settings';
import { recoveryCode } from './makeBackup';

async function newPhoneWith(backup) {
  const services = createFakeServices();
  await launch(services);
  await restore(services, backup);
  return services;
}

describe('three labs, two notes and a PDF, restored twice on a new phone', () => {
  let backup;
  let services;

  beforeEach(async () => {
    backup = await backUp(await createPhoneWithRecords());
    services = await newPhoneWith(backup);
    await restore(services, backup);
  });

  test('are three, two and one', async () => {
    expect(await rowCounts(services)).toMatchObject({
      labResults: 3,
      notes: 2,
      sourceDocuments: 1,
    });
  });

  test('have a PDF that opens', async () => {
    const [report] = await readImports(services.db);
    const source = await openSource(services, await filesOf(services, report), async () => null);
    expect(source.pages).toHaveLength(1);
    await source.close();
  });

  test('count as backed up', async () => {
    expect(await countResultsInNoBackup(services.db)).toBe(0);
  });

  test('go into later backups under the same code', async () => {
    expect(await recoveryCode(services)).toBe(backup.code);
  });
});

test('a new phone gets every table that no sync refills and that is not about one phone', async () => {
  const oldPhone = await createFullyUsedPhone();
  const newPhone = await newPhoneWith(await backUp(oldPhone));
  const { settings, aiState, aiQueue, healthSyncs, hourlySteps, latestGlucose, ...carried } =
    await tablesOf(oldPhone);
  expect(await tablesOf(newPhone)).toMatchObject(carried);
});

test('a new phone gets every source document and handout', async () => {
  const oldPhone = await createFullyUsedPhone();
  const newPhone = await newPhoneWith(await backUp(oldPhone));
  expect(textsIn(newPhone.files)).toEqual(textsIn(oldPhone.files));
});

test('a new phone gets the settings, but does its own onboarding and has no app lock', async () => {
  const oldPhone = await createOnboardedServices({ language: 'hi', appLock: true });
  const newPhone = await newPhoneWith(await backUp(oldPhone));
  expect(await loadSettings(newPhone)).toMatchObject({
    language: 'hi',
    appLock: false,
    disclaimerAcceptedAt: null,
    onboardedAt: null,
  });
});

test('a new phone can revoke the old one’s links', async () => {
  const oldPhone = await createFullyUsedPhone();
  const newPhone = { ...(await newPhoneWith(await backUp(oldPhone))), links: oldPhone.links };
  const [handout] = await newPhone.db.select().from(handouts);
  await revokeLink(newPhone, handout.id);
  expect(await oldPhone.links.countHosted()).toBe(0);
});

test.each([2 ** 20, 2 ** 21 + 1])('a document of %i bytes comes back as it was', async (size) => {
  const oldPhone = await createOnboardedServices();
  const scan = oldPhone.cipher.randomBytes(size);
  await storeReport(oldPhone, [GLUCOSE], scan);
  const [restored] = (await newPhoneWith(await backUp(oldPhone))).files.contents.values();
  expect(Buffer.compare(restored, scan)).toBe(0);
});

test.each([200, 251])('all of %i results come back', async (count) => {
  const oldPhone = await createOnboardedServices();
  await storeLabs(oldPhone, ...Array(count).fill(GLUCOSE));
  const newPhone = await newPhoneWith(await backUp(oldPhone));
  expect(await rowCounts(newPhone)).toMatchObject({ labResults: count });
});

describe('on a phone that is in use', () => {
  let services;
  let backup;

  beforeEach(async () => {
    services = await createPhoneWithRecords();
    backup = await backUp(services);
  });

  test('records made since the backup survive', async () => {
    await storeNote(services, 'Written since');
    await storeReport(services, [{ ...GLUCOSE, on: '2027-01-06' }]);
    await restore(services, backup);
    expect(await rowCounts(services)).toMatchObject({
      labResults: 4,
      notes: 3,
      sourceDocuments: 2,
    });
  });

  test('an edit made since the backup survives', async () => {
    const [note] = await listNotes(services.db, 1);
    await saveNote(services.db, { ...note, text: 'Corrected' });
    await restore(services, backup);
    expect(await listNotes(services.db, 1)).toMatchObject([{ id: note.id, text: 'Corrected' }]);
  });

  test('an import that was deleted comes back with its document', async () => {
    const documents = textsIn(services.files);
    const [{ id }] = await readImports(services.db);
    await deleteRecord(services, { kind: 'sourceDocument', id });
    await restore(services, backup);
    expect(await readImports(services.db)).toMatchObject([{ id, resultCount: 3 }]);
    expect(textsIn(services.files)).toEqual(documents);
  });

  test('another phone’s backup leaves this phone’s code as it is', async () => {
    await restore(services, await backUp(await createOnboardedServices()));
    expect(await recoveryCode(services)).toBe(backup.code);
  });
});

test('messages written on two phones are all kept, each question before its reply', async () => {
  const [one, other] = [await createConnectedServices(), await createConnectedServices()];
  await ask(one, 'Asked here');
  await ask(other, 'Asked there');
  await restore(one, await backUp(other));
  expect(await savedMessages(one)).toMatchObject([
    { text: 'Asked here' },
    { role: 'ai' },
    { text: 'Asked there' },
    { role: 'ai' },
  ]);
});
