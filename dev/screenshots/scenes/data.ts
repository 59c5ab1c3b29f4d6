import { makeHeader, SALT_BYTES } from '@/domain/backup/header';
import type { Phone, Scene } from '../scene';

const CODE = '7KM4-X2PA-9HT3-C6WE-F8RN-J5VY';
const MISTYPED_CODE = '7KM4-X2PA-9HT3-C6WE-F8RN-J5YV';
const SALT = new Uint8Array(SALT_BYTES);
const EMPTY = { data: 'empty' } as const;

// The preview's keychain is the browser's local storage.
const BREAK_KEYCHAIN_REMOVAL = 'Storage.prototype.removeItem = null';
const BREAK_KEYCHAIN_ONCE_THE_APP_SHOWS = `
  const { getItem } = Storage.prototype;
  Storage.prototype.getItem = function (name) {
    if (document.querySelector('#root > *')) throw new Error('The keychain is locked.');
    return getItem.call(this, name);
  };`;
const LEAVE_THE_APP = `
  Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
  document.dispatchEvent(new Event('visibilitychange'));`;

async function openYourData({ t, tap, see }: Phone): Promise<void> {
  await tap(t('settings.title'));
  await tap(t('data.title'));
  await see(t('data.export.csv'));
}

async function openBackup(phone: Phone): Promise<void> {
  await openYourData(phone);
  await phone.page.getByText(phone.t('data.backup.line')).click();
}

/** Gives the bytes that went to the share sheet. */
async function backUp(phone: Phone): Promise<Buffer> {
  const { page, t, tap } = phone;
  await openBackup(phone);
  await tap(t('data.backup.codeIsKept'), 'checkbox');
  const download = page.waitForEvent('download');
  await tap(t('data.backup.create'));
  const file = await (await download).createReadStream();
  return Buffer.concat(await file.toArray());
}

async function restore(phone: Phone, bytes: Uint8Array, code?: string): Promise<void> {
  const { page, t, tap, type } = phone;
  await tap(t('data.restore.title'));
  const chooser = page.waitForEvent('filechooser');
  await tap(t('data.restore.choose'));
  const name = 'nadilo-backup-2027-01-07.nadilo';
  await (await chooser).setFiles({ name, mimeType: '', buffer: Buffer.from(bytes) });
  if (!code) return;
  await type(t('data.recoveryCode'), code);
  await tap(t('data.restore.start'));
}

const refusing = (name: string, bytes: Uint8Array, code?: string): Scene => ({
  name: `data-restore-${name}`,
  scenario: { data: 'firstRun' },
  steps: (phone) => restore(phone, bytes, code),
});

async function askToDeleteAll(phone: Phone): Promise<void> {
  await openYourData(phone);
  await phone.tap(phone.t('data.deleteAll.title'));
}

async function turnOnAppLock({ t, tap, see }: Phone): Promise<void> {
  await tap(t('settings.title'));
  await tap(t('data.lock.title'));
  await tap(t('data.lock.switch'), 'switch');
  await see(t('common.saved'));
  await see(t('data.lock.line'));
}

export const scenes: Scene[] = [
  { name: 'data-section', scenario: EMPTY, steps: openYourData },
  { name: 'data-reminder', steps: ({ openTab }) => openTab('Labs') },
  { name: 'data-backup', scenario: EMPTY, steps: openBackup },
  {
    name: 'data-backup-shared',
    scenario: EMPTY,
    steps: async (phone) => void (await backUp(phone)),
  },
  {
    name: 'data-restore',
    scenario: { data: 'firstRun' },
    steps: ({ t, tap }) => tap(t('data.restore.title')),
  },
  refusing('wrong-code', makeHeader(CODE, SALT), MISTYPED_CODE),
  refusing('damaged', makeHeader(CODE, SALT), CODE),
  refusing('newer', makeHeader(CODE, SALT, 255)),
  {
    name: 'data-restore-done',
    async steps(phone) {
      const { page, t, tap, see } = phone;
      const bytes = await backUp(phone);
      await tap(t('data.backup.saved'));
      await restore(phone, bytes, await page.evaluate(() => localStorage.recoveryCode));
      await see(t('data.restore.doneLine'));
    },
  },
  { name: 'data-delete-all', scenario: EMPTY, steps: askToDeleteAll },
  {
    name: 'data-delete-all-unfinished',
    scenario: EMPTY,
    async steps(phone) {
      await askToDeleteAll(phone);
      await phone.page.evaluate(BREAK_KEYCHAIN_REMOVAL);
      await phone.tap(phone.t('data.deleteAll.confirm'));
      await phone.see(phone.t('data.deleteAll.unfinishedLine'));
    },
  },
  { name: 'data-lock-section', scenario: EMPTY, steps: turnOnAppLock },
  {
    name: 'data-locked',
    scenario: EMPTY,
    async steps(phone) {
      await turnOnAppLock(phone);
      await phone.page.evaluate(LEAVE_THE_APP);
      await phone.see(phone.t('data.lock.locked'));
    },
  },
  {
    name: 'data-start-failure',
    scenario: EMPTY,
    async steps({ page, t, see }) {
      await page.addInitScript(BREAK_KEYCHAIN_ONCE_THE_APP_SHOWS);
      await page.reload();
      await see(t('data.unreadable.title'));
    },
  },
];
