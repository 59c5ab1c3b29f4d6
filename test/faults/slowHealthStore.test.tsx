import { screen } from '@testing-library/react-native';
import { openApp, press } from '@/test/app';
import { createOnboardedServices } from '@/test/fakes/services';
import { hrv } from '@/test/reads';
import { syncHealth } from '@/workflows/reads/sync';

let services;

beforeEach(async () => {
  services = await createOnboardedServices();
  services.health.days = hrv(40);
  await syncHealth(services);
});

describe('while the health store hangs', () => {
  let answer;

  beforeEach(async () => {
    const answered = new Promise((resolve) => (answer = resolve));
    services.health.beforeAnswer = () => answered;
    await openApp(services);
  });

  afterEach(() => answer());

  it('Today shows the stored read', async () => {
    expect(await screen.findByText(/HRV is well below/)).toBeOnTheScreen();
  });

  it('Today says that the store is slow', async () => {
    expect(await screen.findByText(/slow to answer/)).toBeOnTheScreen();
  });
});

it('offers to try again after the health store failed, and then drops the warning', async () => {
  services.health.beforeAnswer = () => Promise.reject(new Error('Rate limited'));
  await openApp(services);
  await screen.findByText(/couldn’t be updated/);

  services.health.beforeAnswer = () => undefined;
  await press('Try again');

  await screen.findByText('Up to date');
  expect(screen.queryByText(/couldn’t be updated/)).toBeNull();
});
