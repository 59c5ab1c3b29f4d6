import { fireEvent, screen } from '@testing-library/react-native';
import { meanwhile, openApp, openTab, press, type } from '@/test/app';
import { createOnboardedServices } from '@/test/fakes/services';
import { openLabs } from '@/test/labImport';
import { GLUCOSE } from '@/test/usedPhone';
import { loadSettings } from '@/workflows/settings';

let services;

const becomes = (presence) => meanwhile(() => services.device.setPresence(presence));
const isCovered = () => screen.queryByTestId('cover') !== null;

async function leaveAndReturn() {
  await becomes('background');
  await becomes('active');
}

describe('with no app lock', () => {
  beforeEach(async () => {
    services = await openLabs(GLUCOSE);
    await screen.findByText('Glucose');
  });

  test('the system is asked to blank the app switcher’s picture', () => {
    expect(services.screenLock.hidesInAppSwitcher).toBe(true);
  });

  test.each(['inactive', 'background'])(
    'results are covered while the app is %s',
    async (state) => {
      await becomes(state);
      expect(isCovered()).toBe(true);
      expect(screen.queryByText('Glucose')).toBeNull();
    },
  );

  test('an open dialog is covered too', async () => {
    await press('Import');
    await screen.findByText('Take a photo');
    await becomes('inactive');
    expect(screen.queryByText('Take a photo')).toBeNull();
  });

  test('the cover lifts on return with no question', async () => {
    services.screenLock.heldByOwner = false;
    await leaveAndReturn();
    expect(screen.getByText('Glucose')).toBeOnTheScreen();
  });
});

describe('with the app lock on', () => {
  beforeEach(async () => (services = await createOnboardedServices({ appLock: true })));

  test('someone else who opens the app sees only that it is locked', async () => {
    services.screenLock.heldByOwner = false;
    await openApp(services);
    expect(screen.getByRole('heading')).toHaveTextContent('Nadilo is locked');
    expect(screen.queryAllByRole('tab')).toEqual([]);
  });

  test('the owner gets in with Unlock after a failed try', async () => {
    services.screenLock.heldByOwner = false;
    await openApp(services);
    services.screenLock.heldByOwner = true;
    await press('Unlock');
    expect(isCovered()).toBe(false);
  });

  test('leaving the app locks it again', async () => {
    await openApp(services);
    await screen.findByRole('tab', { name: 'Today' });
    services.screenLock.heldByOwner = false;
    await leaveAndReturn();
    expect(screen.getByRole('heading')).toHaveTextContent('Nadilo is locked');
  });

  test('a system prompt over the app does not lock it', async () => {
    await openApp(services);
    await screen.findByRole('tab', { name: 'Today' });
    services.screenLock.heldByOwner = false;
    await becomes('inactive');
    await becomes('active');
    expect(isCovered()).toBe(false);
  });

  test('backing out of the prompt does not bring it up again', async () => {
    const verifyOwner = jest.spyOn(services.screenLock, 'verifyOwner').mockResolvedValue(false);
    await openApp(services);
    await leaveAndReturn();
    expect(verifyOwner).toHaveBeenCalledTimes(1);
  });

  test('a half-written note is still there after unlocking', async () => {
    await openApp(services);
    await openTab('Journal');
    await press('New');
    await type('How do you feel?', 'Half a thought');
    await leaveAndReturn();
    expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
  });

  test('a check that throws keeps the app locked, and says so', async () => {
    jest.spyOn(services.screenLock, 'verifyOwner').mockRejectedValue(new Error('No activity'));
    await openApp(services);
    expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
    expect(isCovered()).toBe(true);
  });

  test('taking the passcode off the phone does not shut its owner out', async () => {
    services.screenLock.hasPasscode = false;
    await openApp(services);
    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

describe('turning the app lock on', () => {
  beforeEach(async () => (services = await createOnboardedServices()));

  async function turnOn() {
    await openApp(services);
    await press('Settings');
    await press(/^App lock/);
    await meanwhile(() => fireEvent(screen.getByLabelText('Lock Nadilo'), 'valueChange', true));
  }

  test('takes effect the next time that the app is left', async () => {
    await turnOn();
    await screen.findByText('On');
    services.screenLock.heldByOwner = false;
    await leaveAndReturn();
    expect(isCovered()).toBe(true);
  });

  test('needs a passcode on the phone', async () => {
    services.screenLock.hasPasscode = false;
    await turnOn();
    expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  });

  test('needs the owner to pass the check', async () => {
    services.screenLock.heldByOwner = false;
    await turnOn();
    expect((await loadSettings(services)).appLock).toBe(false);
  });
});
