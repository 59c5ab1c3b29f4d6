import { countResultsInNoBackup, markBackedUp } from '@/db/backup';
import { updateResult } from '@/db/saveLabResults';
import { TEST_ACCOUNT } from '@/test/ai';
import { backUp } from '@/test/backups';
import { createOnboardedServices } from '@/test/fakes/services';
import { storeLabs } from '@/test/labs';
import { createFullyUsedPhone, createPhoneWithRecords, FERRITIN, GLUCOSE } from '@/test/usedPhone';
import { makeBackup } from './makeBackup';

/** All that goes into a backup, before it is encrypted. */
async function contentsOfBackup(services) {
  const seal = jest.spyOn(services.cipher, 'seal');
  await makeBackup(services);
  return Buffer.concat(seal.mock.calls.map(([plain]) => plain)).toString();
}

test('holds the records, and neither the AI key nor the database’s', async () => {
  const services = await createFullyUsedPhone();
  const contents = await contentsOfBackup(services);
  expect(contents).toContain('Headache after lunch');
  expect(contents).not.toContain(TEST_ACCOUNT.key);
  expect(contents).not.toContain(await services.secrets.get('databaseKey'));
});

test('leaves out a file whose record is gone', async () => {
  const services = await createPhoneWithRecords();
  await services.files.write('sources/deleted/001.csv', Buffer.from('Left behind'));
  expect(await contentsOfBackup(services)).not.toContain('Left behind');
});

test('shows no record, table or file name without the code', async () => {
  const { bytes } = await backUp(await createPhoneWithRecords());
  expect(Buffer.from(bytes).toString()).not.toMatch(/Headache|Glucose|%PDF-|labResults|sources/);
});

test('uses one code for all of a phone’s backups', async () => {
  const services = await createOnboardedServices();
  const first = await backUp(services);
  expect((await backUp(services)).code).toBe(first.code);
});

test('a result saved after a backup was made is still in no backup', async () => {
  const services = await createOnboardedServices();
  await storeLabs(services, GLUCOSE);
  const { newResultIds } = await makeBackup(services);
  await storeLabs(services, FERRITIN);
  await markBackedUp(services.db, newResultIds);
  expect(await countResultsInNoBackup(services.db)).toBe(1);
});

test('a result that is edited needs backing up again', async () => {
  const services = await createOnboardedServices();
  const [result] = await storeLabs(services, GLUCOSE);
  await markBackedUp(services.db, [result.id]);
  await updateResult(services.db, { ...result, value: 95 });
  expect(await countResultsInNoBackup(services.db)).toBe(1);
});
