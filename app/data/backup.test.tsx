import { screen, waitFor } from '@testing-library/react-native';
import { openApp, openTab, press, type } from '@/test/app';
import { backUp, cutShort, inNewerFormat, OTHER_CODE, restore } from '@/test/backups';
import { pdfOf } from '@/test/documents/pdfOf';
import { createFakeServices, createOnboardedServices } from '@/test/fakes/services';
import { rowCounts, textsIn } from '@/test/storage';
import { createPhoneWithRecords } from '@/test/usedPhone';
import { chooseBackupFile, openBackupDialog, openYourData, startRestore } from '@/test/yourData';

async function sharedFile({ sharing, cache }) {
  await waitFor(() => expect(sharing.files).toHaveLength(1));
  const [{ uri, ...file }] = sharing.files;
  return { ...file, bytes: await cache.read(uri.replace('memory://cache/', '')) };
}

describe('backing up', () => {
  test('hands the share sheet a file that the shown code opens', async () => {
    const services = await createPhoneWithRecords();
    await openYourData(services);
    await openBackupDialog();
    await press('Copy code');
    const [code] = services.device.copied;
    expect(screen.getByLabelText(code)).toBeOnTheScreen();
    await press('I have kept this code safe', 'checkbox');
    await press('Create backup');

    const { name, bytes } = await sharedFile(services);
    const newPhone = await createOnboardedServices();
    await restore(newPhone, { bytes, code });
    expect(name).toBe('nadilo-backup-2027-01-07.nadilo');
    expect(await rowCounts(newPhone)).toMatchObject({ labResults: 3, notes: 2 });
  });

  test('waits until the user has kept the code', async () => {
    await openYourData(await createOnboardedServices());
    await openBackupDialog();
    expect(await screen.findByRole('button', { name: 'Create backup' })).toBeDisabled();
  });
});

describe('restoring', () => {
  let backup;
  let services;

  beforeEach(async () => {
    backup = await backUp(await createPhoneWithRecords());
    services = createFakeServices();
  });

  test('in onboarding leads to an app that has the records', async () => {
    await openApp(services);
    await startRestore(services, backup);
    for (const step of [
      'Done',
      'Continue',
      'I understand and accept',
      'Continue',
      'Skip for now',
    ]) {
      await press(step);
    }
    await openTab('Labs');
    expect(await screen.findByText('3 biomarkers')).toBeOnTheScreen();
  });

  test('in Settings shows on a tab that was open before', async () => {
    services = await createOnboardedServices();
    await openApp(services);
    await openTab('Journal');
    await screen.findByText('No notes yet');
    await openTab('Today');
    await press('Settings');
    await press(/^Your data/);
    await startRestore(services, backup);
    await press('Done');
    await press('Back');
    await openTab('Journal');
    expect(await screen.findByText('Headache after lunch')).toBeOnTheScreen();
  });

  test('leaves no copy of the file in the cache', async () => {
    await openApp(services);
    await startRestore(services, backup);
    await press('Done');
    expect(textsIn(services.cache)).toEqual({});
  });

  test('says that a code is wrong, and takes the right one next', async () => {
    await openApp(services);
    await startRestore(services, { ...backup, code: OTHER_CODE });
    await screen.findByText(/This code doesn’t open this backup/);
    await type('Recovery code', backup.code.toLowerCase());
    await press('Restore');
    expect(await screen.findByRole('heading', { name: 'Backup restored' })).toBeOnTheScreen();
  });

  test('says that a file is damaged', async () => {
    await openApp(services);
    await startRestore(services, cutShort(backup));
    expect(await screen.findByText(/damaged or incomplete/)).toBeOnTheScreen();
  });

  test('says that a file needs a newer app, before any code is typed', async () => {
    await openApp(services);
    await chooseBackupFile(services, inNewerFormat(backup).bytes);
    expect(await screen.findByText(/made by a newer Nadilo/)).toBeOnTheScreen();
  });

  test('says that a file is no backup, before any code is typed', async () => {
    await openApp(services);
    await chooseBackupFile(services, pdfOf(['Glucose']));
    expect(await screen.findByText(/isn’t a Nadilo backup/)).toBeOnTheScreen();
  });
});

describe('exporting labs', () => {
  test.each([
    ['CSV', 'nadilo-labs-2027-01-07.csv', 'text/csv'],
    ['FHIR', 'nadilo-labs-2027-01-07.json', 'application/json'],
  ])('as %s hands the results to the share sheet', async (format, name, mimeType) => {
    const services = await createPhoneWithRecords();
    await openYourData(services);
    await press(new RegExp(`^Export labs as ${format}`));
    const { bytes, ...file } = await sharedFile(services);
    expect(file).toEqual({ name, mimeType });
    expect(Buffer.from(bytes).toString()).toContain('Ferritin');
  });

  test('says so when there are none', async () => {
    await openYourData(await createOnboardedServices());
    await press(/^Export labs as CSV/);
    expect(await screen.findByText(/no lab results to export/)).toBeOnTheScreen();
  });
});
