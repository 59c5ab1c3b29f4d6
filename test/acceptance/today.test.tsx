import { screen } from '@testing-library/react-native';
import { openApp } from '@/test/app';
import { usually } from '@/test/fakes/health';
import { createOnboardedServices } from '@/test/fakes/services';

it('check 1: with health access denied, Today shows the empty state and a re-check button', async () => {
  const services = await createOnboardedServices();
  services.health.access = 'denied';

  await openApp(services);

  expect(await screen.findByText('No readings yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Check access again' })).toBeEnabled();
});

it('check 2: with 10 days of data and HRV 2 SD low, the headline names HRV and Vitality is 2 of 3', async () => {
  const services = await createOnboardedServices();
  services.health.record('sleepMin', [...usually(420, 30), 425]);
  services.health.record('hrv', [...usually(50, 5), 40]);
  services.health.record('steps', [...usually(9000, 1000), 600]);

  await openApp(services);

  expect(await screen.findByRole('heading', { name: /HRV is well below/ })).toBeOnTheScreen();
  expect(screen.getByText('2 of 3')).toBeOnTheScreen();
});

it('check 3: with 5 days of data, Today is building the baseline and shows no Vitality', async () => {
  const services = await createOnboardedServices();
  services.health.record('sleepMin', [410, 440, 395, 430, 425]);
  services.health.record('hrv', [52, 47, 55, 50, 40]);

  await openApp(services);

  expect(await screen.findByText('Building your baseline')).toBeOnTheScreen();
  await screen.findByText('Sleep');
  expect(screen.queryByText(/\d of \d/)).toBeNull();
});
