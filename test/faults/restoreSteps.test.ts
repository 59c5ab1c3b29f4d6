import { makeBackup } from '@/workflows/backup/makeBackup';
import { restoreInPlaceOfUnreadable } from '@/workflows/backup/restore';
import { clearLeftovers } from '@/workflows/deletion/clearLeftovers';
import { launch } from '@/workflows/launch';
import { backUp, pickBackup, restore } from '../backups';
import { createOnboardedServices } from '../fakes/services';
import { rowCounts, textsIn } from '../storage';
import { createPhoneWithRecords, GLUCOSE, storeReport } from '../usedPhone';
import { atEachStep } from './steps';

const OWN = { labResults: 1, notes: 0, sourceDocuments: 1, wholePdfs: 1, files: 1 };
const BACKED_UP = { labResults: 3, notes: 2, sourceDocuments: 1, wholePdfs: 1, files: 1 };
const BOTH = { labResults: 4, notes: 2, sourceDocuments: 2, wholePdfs: 2, files: 2 };

let backup;
beforeAll(async () => (backup = await backUp(await createPhoneWithRecords())));

async function createPhone() {
  const phone = await createOnboardedServices();
  await storeReport(phone, [GLUCOSE]);
  return phone;
}

async function heldBy(phone) {
  const { labResults, notes, sourceDocuments } = await rowCounts(phone);
  const files = Object.entries(textsIn(phone.files)).filter(([path]) => path.startsWith('sources'));
  const wholePdfs = files.filter(([, text]) => text.endsWith('%%EOF'));
  return { labResults, notes, sourceDocuments, wholePdfs: wholePdfs.length, files: files.length };
}

async function relaunch(phone) {
  await phone.dbFile.close();
  await launch(phone);
  await clearLeftovers(phone);
}

const restoring = { createPhone, job: (phone) => restore(phone, backup) };

test('a restore that meets a failure at any step is whole, or is nothing and says so', () =>
  atEachStep('failure', {
    ...restoring,
    check: async (phone, failed) => expect(await heldBy(phone)).toEqual(failed ? OWN : BOTH),
  }));

test('a restore that is killed at any step is whole or nothing after the next launch', () =>
  atEachStep('kill', {
    ...restoring,
    async check(phone, failed) {
      await relaunch(phone);
      expect(await heldBy(phone)).toEqual(failed ? OWN : BOTH);
    },
  }));

test('a restore that failed at any step can be tried again', () =>
  atEachStep('failure', {
    ...restoring,
    async check(phone) {
      await restore(phone, backup);
      expect(await heldBy(phone)).toEqual(BOTH);
    },
  }));

test('a restore replaces half a document that an earlier try left', async () => {
  const oldPhone = await createPhoneWithRecords();
  const [[path, pdf]] = oldPhone.files.contents;
  const phone = await createPhone();
  await phone.files.write(path, pdf.slice(0, 100));
  await restore(phone, await backUp(oldPhone));
  expect(await heldBy(phone)).toEqual(BOTH);
});

test('a restore over a database that would not open puts it back if any step fails', () =>
  atEachStep('failure', {
    createPhone,
    job: async (phone) => restoreInPlaceOfUnreadable(phone, await pickBackup(phone, backup)),
    async check(phone, failed) {
      await relaunch(phone);
      expect(await heldBy(phone)).toEqual(failed ? OWN : BACKED_UP);
    },
  }));

test('a backup that fails at any step leaves no half of a file to be shared', () =>
  atEachStep('failure', {
    createPhone,
    job: makeBackup,
    check: async (phone, failed) => expect(phone.cache.contents.size).toBe(failed ? 0 : 1),
  }));
