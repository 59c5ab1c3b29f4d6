/** Steps through Settings › Your data, for tests of the whole app. */
import { screen } from '@testing-library/react-native';
import { openApp, press, type } from './app';
import type { SavedBackup } from './backups';
import type { FakeServices } from './fakes/services';

export async function openYourData(services: FakeServices) {
  await openApp(services);
  await press('Settings');
  await press(/^Your data/);
}

export const openBackupDialog = () => press(/^Back up( One encrypted file|$)/);

/** Goes as far as the share sheet, from any screen that offers a backup. */
export async function createBackup() {
  await openBackupDialog();
  await press('I have kept this code safe', 'checkbox');
  await press('Create backup');
}

export async function chooseBackupFile({ picker }: FakeServices, bytes: Uint8Array) {
  picker.willPick('backup.nadilo', bytes);
  await press(/^Restore a backup/);
  await press('Choose the backup file');
}

export async function startRestore(services: FakeServices, { bytes, code }: SavedBackup) {
  await chooseBackupFile(services, bytes);
  await type('Recovery code', code);
  await press('Restore');
}

export async function confirmDeleteAll() {
  await press('Delete all data');
  await press('Delete everything');
}

export const findWelcome = () => screen.findByRole('heading', { name: 'Welcome to Nadilo' });
