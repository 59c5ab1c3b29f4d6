import { screen, waitFor } from '@testing-library/react-native';
import { meanwhile, openApp, openTab, press, reopenApp } from '@/test/app';
import { createOnboardedServices } from '@/test/fakes/services';
import { storeLinkedHandout } from '@/test/handouts';
import { storeNote } from '@/test/notes';
import { rowCounts, tablesInUse } from '@/test/storage';
import { createFullyUsedPhone } from '@/test/usedPhone';
import { confirmDeleteAll, findWelcome, openYourData } from '@/test/yourData';

const STILL_LIVE = /2 handout links are still live/;

let services;

const expectNoLiveLink = () =>
  waitFor(async () => expect(await services.links.countHosted()).toBe(0));

describe('deleting a record', () => {
  beforeEach(async () => {
    services = await createOnboardedServices();
    const note = await storeNote(services, 'Dizzy after yoga');
    await storeLinkedHandout(services, { inputIds: [note.id] });
    await openApp(services);
    await openTab('Journal');
    await press(/Dizzy after yoga/);
    await press('Delete');
    await screen.findByRole('heading', { name: 'Delete this note?' });
  });

  test('says what else will go', () => {
    const list = /1 saved result in Prepare • 1 handout • 1 link, which will be revoked/;
    expect(screen.getByText(list)).toBeOnTheScreen();
  });

  test('offline says that its link is still live', async () => {
    await meanwhile(() => services.network.setOnline(false));
    await press('Delete');
    expect(await screen.findByText(/1 link is still live/)).toBeOnTheScreen();
  });
});

describe('Delete all', () => {
  beforeEach(async () => {
    services = await createFullyUsedPhone();
    await openYourData(services);
  });

  test('does nothing when the user cancels', async () => {
    await press('Delete all data');
    await press('Cancel');
    await reopenApp(services);
    expect(await rowCounts(services)).toMatchObject({ labResults: 3, notes: 2 });
  });

  test('returns to onboarding with nothing stored', async () => {
    await confirmDeleteAll();
    await findWelcome();
    await waitFor(async () => expect(await tablesInUse(services)).toEqual([]));
  });

  test('revokes the links', async () => {
    await confirmDeleteAll();
    await findWelcome();
    await expectNoLiveLink();
  });

  test('clears the widgets and the watch', async () => {
    await confirmDeleteAll();
    await findWelcome();
    expect(services.surfaces[0].shown().fresh.headline).toBe('No readings yet');
  });
});

describe('Delete all while offline', () => {
  beforeEach(async () => {
    services = await createFullyUsedPhone();
    services.network.setOnline(false);
    await openYourData(services);
    await confirmDeleteAll();
    await findWelcome();
  });

  test('erases at once, and says how many links are still live', async () => {
    expect(await screen.findByText(STILL_LIVE)).toBeOnTheScreen();
    expect(await tablesInUse(services)).toEqual(['pendingRevocations']);
  });

  test('revokes them on reconnecting, and drops the notice', async () => {
    await screen.findByText(STILL_LIVE);
    await meanwhile(() => services.network.setOnline(true));
    await expectNoLiveLink();
    await waitFor(() => expect(screen.queryByText(/still live/)).toBeNull());
  });

  test('revokes them at the next launch', async () => {
    screen.unmount();
    services.network.setOnline(true);
    await services.dbFile.close();
    expect(await services.links.countHosted()).toBe(2);
    await openApp(services);
    await expectNoLiveLink();
  });
});
