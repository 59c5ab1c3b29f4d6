import { screen } from '@testing-library/react-native';
import { openApp, press, reopenApp } from '@/test/app';
import { createFakeServices } from '@/test/fakes/services';
import { loadSettings } from '@/workflows/settings';

async function reachAiStep(services) {
  await openApp(services);
  await press('Continue');
  await press('I understand and accept');
  await press('Continue');
}

test("greets a new user in the phone's language", async () => {
  const services = createFakeServices();
  services.device.languageTags = ['de-AT'];
  await openApp(services);
  expect(screen.getByRole('heading', { name: 'Willkommen bei Nadilo' })).toBeOnTheScreen();
});

test('changes language as soon as one is chosen', async () => {
  await openApp(createFakeServices());
  await press('Français', 'radio');
  expect(await screen.findByRole('button', { name: 'Continuer' })).toBeOnTheScreen();
});

test('records when the disclaimer was accepted', async () => {
  const services = createFakeServices();
  await reachAiStep(services);
  expect((await loadSettings(services)).disclaimerAcceptedAt).toBe('2027-01-07T08:00:00.000Z');
});

test('asks the health store for the six types', async () => {
  const services = createFakeServices();
  const requestAccess = jest.spyOn(services.health, 'requestAccess');
  await reachAiStep(services);
  expect([...requestAccess.mock.calls[0][0]].sort()).toEqual([
    'cycleDay',
    'glucose',
    'hrv',
    'restingHr',
    'sleepMin',
    'steps',
  ]);
});

test('goes on when the phone has no health store', async () => {
  const services = createFakeServices();
  jest.spyOn(services.health, 'requestAccess').mockRejectedValue(new Error('Not installed'));
  await reachAiStep(services);
  expect(await screen.findByRole('heading', { name: 'Connect your AI' })).toBeOnTheScreen();
});

test('leads to Today when AI is skipped', async () => {
  await reachAiStep(createFakeServices());
  await press('Skip for now');
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

test('shows no tabs to someone who left before the end', async () => {
  const services = createFakeServices();
  await reachAiStep(services);
  await reopenApp(services);
  expect(screen.queryByRole('tab')).toBeNull();
});
