import { createOnboardedServices } from '@/test/fakes/services';
import { hrv, MORNING } from '@/test/reads';
import { loadCurrentRead } from '@/workflows/reads/currentRead';
import { loadNinetyDayLook } from '@/workflows/reads/ninetyDayLook';
import { syncHealth } from '@/workflows/reads/sync';

let services;

beforeEach(async () => {
  services = await createOnboardedServices();
  services.health.days = hrv(52, 30);
  await syncHealth(services);
});

async function syncAt(instant: string) {
  services.clock.set(instant);
  await syncHealth(services);
}

it('shows the read of the local time after a flight east', async () => {
  services.clock.travelTo('Asia/Kolkata');
  expect((await loadCurrentRead(services)).kind).toBe('midday');
});

it('leaves tomorrow’s readings out after a flight west into the day before', async () => {
  services.clock.travelTo('Pacific/Honolulu');
  await syncHealth(services);
  expect(await loadCurrentRead(services)).toMatchObject({
    date: '2027-01-06',
    lead: { value: 52 },
  });
});

it('loses nothing when the clock is set back for a while', async () => {
  const before = await loadCurrentRead(services);
  await syncAt('2027-01-02T08:00Z');
  services.clock.set(MORNING);
  expect(await loadCurrentRead(services)).toEqual(before);
});

it('syncs as usual after the clock was years ahead', async () => {
  await syncAt('2031-01-01T08:00Z');
  services.health.days = hrv(52, 33);
  await syncAt(MORNING);
  expect((await loadCurrentRead(services)).lead.value).toBe(33);
});

it('does not keep a 90-day look that was made while the clock was ahead', async () => {
  services.health.record('restingHr', Array(120).fill(60));
  await syncAt('2027-01-20T08:00Z');
  await syncAt(MORNING);
  expect((await loadNinetyDayLook(services)).date).toBe('2027-01-07');
});
