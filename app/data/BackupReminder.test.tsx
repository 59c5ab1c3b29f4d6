import { screen, waitFor } from '@testing-library/react-native';
import { meanwhile, openApp, openTab, press } from '@/test/app';
import { storeLabs } from '@/test/labs';
import { createPhoneWithRecords, GLUCOSE } from '@/test/usedPhone';
import { createBackup } from '@/test/yourData';

let services;

beforeEach(async () => {
  services = await createPhoneWithRecords();
  await openApp(services);
  await openTab('Labs');
  await createBackup();
  await screen.findByText(/Did you save the file/);
});

test('stays when the user backs out of the share sheet', async () => {
  await press('Close');
  expect(screen.getByText(/3 results are only on this phone/)).toBeOnTheScreen();
});

test('goes once the user says that the file is saved', async () => {
  await press('Yes, it’s saved');
  await waitFor(() => expect(screen.queryByText(/only on this phone/)).toBeNull());
});

test('comes back with the next result', async () => {
  await press('Yes, it’s saved');
  await meanwhile(() => storeLabs(services, GLUCOSE));
  expect(await screen.findByText(/1 result is only on this phone/)).toBeOnTheScreen();
});
