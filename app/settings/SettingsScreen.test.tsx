import { screen } from '@testing-library/react-native';
import { openApp, pick, press, reopenApp } from '@/test/app';
import { createOnboardedServices } from '@/test/fakes/services';
import { colorsFor } from '@/theme/colors';
import { loadSettings } from '@/workflows/settings';

async function openSettings(section) {
  const services = await createOnboardedServices();
  await openApp(services);
  await press('Settings');
  await press(section);
  return services;
}

test('keeps the chosen language after a restart', async () => {
  const services = await openSettings(/^Language/);
  await press('Español', 'radio');
  await reopenApp(services);
  expect(screen.getByRole('tab', { name: 'Hoy' })).toBeOnTheScreen();
});

test('redraws in the dark when that is chosen', async () => {
  await openSettings(/^Appearance/);
  await press('Dark', 'radio');
  expect(await screen.findByText('Dark · Teal')).toHaveStyle({
    color: colorsFor('dark', 'teal').muted,
  });
});

test('saves the glucose unit', async () => {
  const services = await openSettings(/^Glucose unit/);
  await press('mmol/L', 'radio');
  expect((await loadSettings(services)).glucoseUnit).toBe('mmol/L');
});

test('saves a new read time', async () => {
  const services = await openSettings(/^Read times/);
  await pick('Morning read starts', '06:30');
  await press('Save times');
  expect((await loadSettings(services)).readTimes.morning).toBe('06:30');
});

test('will not save read times that are out of order', async () => {
  await openSettings(/^Read times/);
  await pick('Morning read starts', '12:00');
  expect(screen.getByRole('button', { name: 'Save times' })).toBeDisabled();
});

test('shows the disclaimer again', async () => {
  await openSettings('Disclaimer');
  expect(screen.getByText('Not for emergencies')).toBeOnTheScreen();
});

test('shows the notice of a work that the app is built on', async () => {
  await openSettings('Licences');
  await press('LOINC');
  expect(screen.getByText(/copyright © Regenstrief Institute/)).toBeOnTheScreen();
});
