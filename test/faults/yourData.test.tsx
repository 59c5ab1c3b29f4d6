import { fireEvent, screen } from '@testing-library/react-native';
import { meanwhile, press, reopenApp, type } from '../app';
import { backUp } from '../backups';
import { rowCounts, tablesInUse, textsIn } from '../storage';
import { createPhoneWithRecords } from '../usedPhone';
import {
  chooseBackupFile,
  confirmDeleteAll,
  createBackup,
  findWelcome,
  openBackupDialog,
  openYourData,
  startRestore,
} from '../yourData';

const FULL_DISK = new Error('ENOSPC');
const OWN = { labResults: 3, notes: 2, files: 1 };
const BOTH = { labResults: 6, notes: 4, files: 2 };

let services;
let otherBackup;

beforeEach(async () => {
  otherBackup = await backUp(await createPhoneWithRecords());
  services = await createPhoneWithRecords();
  await openYourData(services);
});

async function stored() {
  const { labResults, notes } = await rowCounts(services);
  return { labResults, notes, files: services.files.contents.size };
}

test('a disk that fills up during a backup shares nothing, and gets its room back', async () => {
  jest.spyOn(services.cache, 'append').mockRejectedValueOnce(FULL_DISK);
  await createBackup();
  await screen.findByText(/out of space/);
  expect(services.sharing.files).toEqual([]);
  expect(textsIn(services.cache)).toEqual({});
});

test('a keychain that throws does not cost the recovery code', async () => {
  const { code } = await backUp(services);
  jest.spyOn(services.secrets, 'get').mockRejectedValueOnce(new Error('Keystore is busy'));
  await openBackupDialog();
  await screen.findByText(/That didn’t work/);
  expect(await services.secrets.get('recoveryCode')).toBe(code);
});

test('a share sheet that fails says so, and works the next time', async () => {
  const { shareFile } = services.sharing;
  services.sharing.shareFile = () => Promise.reject(new Error('No view controller'));
  await createBackup();
  await screen.findByText(/That didn’t work/);
  services.sharing.shareFile = shareFile;
  await press('Create backup');
  await screen.findByText(/Did you save the file/);
  expect(services.sharing.files).toHaveLength(1);
});

test('a disk that fills up as a restore copies documents changes nothing', async () => {
  jest.spyOn(services.files, 'write').mockRejectedValueOnce(FULL_DISK);
  await startRestore(services, otherBackup);
  await screen.findByText(/out of space/);
  expect(await stored()).toEqual(OWN);
});

test('a disk that fills up as a restore adds records changes nothing', async () => {
  services.sqlite.onStatement = (sql) => {
    if (sql.startsWith('insert into "labResults"')) throw new Error('database or disk is full');
  };
  await startRestore(services, otherBackup);
  await screen.findByText(/out of space/);
  expect(await stored()).toEqual(OWN);
});

test('a restore that failed is tried again without choosing or typing anything', async () => {
  jest.spyOn(services.files, 'write').mockRejectedValueOnce(FULL_DISK);
  await startRestore(services, otherBackup);
  await screen.findByText(/out of space/);
  await press('Restore');
  await screen.findByRole('heading', { name: 'Backup restored' });
  expect(await stored()).toEqual(BOTH);
});

test('a double tap on Restore writes each document once', async () => {
  const write = jest.spyOn(services.files, 'write');
  await chooseBackupFile(services, otherBackup.bytes);
  await type('Recovery code', otherBackup.code);
  const button = await screen.findByRole('button', { name: 'Restore', disabled: false });
  await meanwhile(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByRole('heading', { name: 'Backup restored' });
  expect(write).toHaveBeenCalledTimes(1);
});

test('a Delete all that can’t begin says so, and is not carried out later', async () => {
  jest.spyOn(services.files, 'write').mockRejectedValueOnce(FULL_DISK);
  await confirmDeleteAll();
  await screen.findByText(/out of space/);
  await reopenApp(services);
  expect(await stored()).toEqual(OWN);
});

test.each([
  ['database', 'sqlite'],
  ['documents', 'files'],
  ['keychain', 'secrets'],
])('a Delete all that fails at the %s says so, and finishes on Try again', async (_step, edge) => {
  const oldKey = await services.secrets.get('databaseKey');
  jest.spyOn(services[edge], 'remove').mockRejectedValueOnce(new Error('I/O error'));
  await confirmDeleteAll();
  await screen.findByRole('heading', { name: 'Deleting hasn’t finished' });
  await press('Try again');
  await findWelcome();
  expect(await tablesInUse(services)).toEqual([]);
  expect(textsIn(services.files)).toEqual({});
  expect(await services.secrets.get('databaseKey')).not.toBe(oldKey);
});
