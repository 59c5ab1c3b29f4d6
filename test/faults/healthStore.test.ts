import { createOnboardedServices } from '@/test/fakes/services';
import { glucose, hrv } from '@/test/reads';
import { loadCurrentRead } from '@/workflows/reads/currentRead';
import { syncHealth } from '@/workflows/reads/sync';

let services;

beforeEach(async () => {
  services = await createOnboardedServices();
  services.health.days = [...hrv(40), ...glucose(100, 100)];
});

afterEach(() => jest.useRealTimers());

async function syncWhileGlucoseHangs() {
  jest.useFakeTimers();
  services.health.beforeAnswer = (type) => type === 'glucose' && new Promise(() => undefined);
  const outcome = syncHealth(services);
  await jest.runAllTimersAsync();
  services.health.beforeAnswer = () => undefined;
  return outcome;
}

it('gives up on a type that never answers, and says that the sync is incomplete', async () => {
  expect(await syncWhileGlucoseHangs()).toBe('incomplete');
});

it('makes the read from the types that did answer', async () => {
  await syncWhileGlucoseHangs();
  expect(await loadCurrentRead(services)).toMatchObject({
    lead: { type: 'hrv' },
    vitalityTotal: 1,
  });
});

it('catches up on the whole of that type once it answers', async () => {
  await syncWhileGlucoseHangs();
  await syncHealth(services);
  expect((await loadCurrentRead(services)).vitalityTotal).toBe(2);
});

it('keeps the stored days when the disk fills during a sync', async () => {
  await syncHealth(services);
  services.sqlite.onStatement = (sql) => {
    if (sql.startsWith('insert')) throw new Error('database or disk is full');
  };
  await expect(syncHealth(services)).rejects.toThrow();
  expect((await loadCurrentRead(services)).vitalityTotal).toBe(2);
});
