import { createOnboardedServices } from '@/test/fakes/services';
import { steps } from '@/test/reads';
import { loadDaySignals, loadSignalDays } from './signalDays';
import { syncHealth } from './sync';

let services;

beforeEach(async () => {
  services = await createOnboardedServices();
  services.health.days = steps(12_000, 400);
  await syncHealth(services);
});

it('judges a past day’s own steps', async () => {
  expect((await loadDaySignals(services, '2027-01-06')).at(-1)).toMatchObject({
    value: 12_000,
    position: 'wellAbove',
  });
});

it('shows today’s steps without judging them', async () => {
  expect((await loadDaySignals(services, '2027-01-07')).at(-1)).toMatchObject({
    value: 400,
    status: 'partial',
  });
});

it('judges a year of days with one query', async () => {
  services.sqlite.onStatement = jest.fn();
  await loadSignalDays(services, '2026-01-07', '2027-01-07');
  expect(services.sqlite.onStatement).toHaveBeenCalledTimes(1);
});
