import { readImports } from '@/db/sourceDocuments';
import { clearLeftovers } from '@/workflows/deletion/clearLeftovers';
import { orderDeleteAll } from '@/workflows/deletion/deleteAll';
import { deleteRecord } from '@/workflows/deletion/deleteRecord';
import { revokePending } from '@/workflows/handout/revoke';
import { launch } from '@/workflows/launch';
import { createConnectedServices } from '../ai';
import { storeLinkedHandout } from '../handouts';
import { tablesInUse } from '../storage';
import { createFullyUsedPhone, GLUCOSE, storeReport } from '../usedPhone';
import { atEachStep } from './steps';

const EVERYTHING = {
  tables: ['aiState', 'handouts', 'labResults', 'prepDocs', 'settings', 'sourceDocuments'],
  files: 3,
  liveLinks: 1,
  hasAiKey: true,
};
const NO_RECORDS = { tables: ['aiState', 'settings'], files: 0, liveLinks: 0, hasAiKey: true };
const NOTHING = { tables: [], files: 0, liveLinks: 0, hasAiKey: false };

async function createPhone() {
  const phone = await createConnectedServices();
  const [result] = await storeReport(phone, [GLUCOSE]);
  await storeLinkedHandout(phone, { inputIds: [result.id] });
  return phone;
}

async function createPhoneToErase() {
  const phone = await createPhone();
  await orderDeleteAll(phone);
  return phone;
}

async function afterNextLaunch(phone) {
  await phone.dbFile.close();
  await launch(phone);
  await clearLeftovers(phone);
  await revokePending(phone);
  return {
    tables: await tablesInUse(phone),
    files: phone.files.contents.size,
    liveLinks: await phone.links.countHosted(),
    hasAiKey: phone.secrets.items.has('aiKey'),
  };
}

describe.each(['failure', 'kill'])('after a %s at any step', (fault) => {
  test('a record is deleted with all that was made from it, or is untouched', () =>
    atEachStep(fault, {
      createPhone,
      async job(phone) {
        const [{ id }] = await readImports(phone.db);
        await deleteRecord(phone, { kind: 'sourceDocument', id });
      },
      async check(phone, failed) {
        expect(await afterNextLaunch(phone)).toEqual(failed ? EVERYTHING : NO_RECORDS);
      },
    }));

  test('a Delete all that could not begin erases nothing', () =>
    atEachStep(fault, {
      createPhone,
      job: orderDeleteAll,
      async check(phone, failed) {
        expect(await afterNextLaunch(phone)).toEqual(failed ? EVERYTHING : NOTHING);
      },
    }));

  test('a Delete all that had begun is finished by the next launch', () =>
    atEachStep(fault, {
      createPhone: createPhoneToErase,
      job: launch,
      check: async (phone) => expect(await afterNextLaunch(phone)).toEqual(NOTHING),
    }));
});

test('Delete all finishes when the phone died halfway through noting it down', async () => {
  const phone = await createPhone();
  const { write } = phone.files;
  jest
    .spyOn(phone.files, 'write')
    .mockImplementationOnce((path, bytes) => write(path, bytes.slice(0, 20)));
  await orderDeleteAll(phone);
  expect(await afterNextLaunch(phone)).toEqual({ ...NOTHING, liveLinks: 1 });
});

test('Delete all clears the widgets even while the database can’t be erased', async () => {
  const phone = await createFullyUsedPhone();
  jest.spyOn(phone.sqlite, 'remove').mockRejectedValue(new Error('I/O error'));
  await orderDeleteAll(phone);
  await expect(launch(phone)).rejects.toThrow('did not finish');
  expect(phone.surfaces[0].shown().fresh.headline).toBe('No readings yet');
});

test('Delete all goes on when the watch is out of reach', async () => {
  const phone = await createPhoneToErase();
  phone.surfaces.unshift({ show: () => Promise.reject(new Error('Not paired')) });
  expect(await afterNextLaunch(phone)).toEqual(NOTHING);
});

test('Delete all clears the rest of the cache when the system keeps a folder of its own', async () => {
  const phone = await createPhoneToErase();
  await phone.cache.write('Snapshots/system', new Uint8Array(1));
  await phone.cache.write('picked/report.pdf', new Uint8Array(1));
  jest.spyOn(phone.cache, 'remove').mockRejectedValueOnce(new Error('Not permitted'));
  await launch(phone);
  expect([...phone.cache.contents.keys()]).toEqual(['Snapshots/system']);
});
