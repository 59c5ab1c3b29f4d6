import { usually } from '@/test/fakes/health';
import { createFakeServices, createOnboardedServices } from '@/test/fakes/services';
import { orderDeleteAll } from '@/workflows/deletion/deleteAll';
import { openDatabase } from '@/workflows/openDatabase';
import { refreshInBackground } from './refreshInBackground';

it('reads the health store and publishes, starting from a closed database', async () => {
  const services = await createOnboardedServices();
  services.health.record('hrv', [...usually(50, 5), 40]);
  await services.dbFile.close();
  await refreshInBackground(services);
  expect(services.surfaces[0].shown().fresh.headline).toBe(
    'Your HRV is well below your usual range',
  );
});

it('leaves the last read showing when the health store is locked', async () => {
  const services = await createOnboardedServices();
  services.health.record('hrv', [...usually(50, 5), 40]);
  await refreshInBackground(services);
  const before = services.surfaces[0].shown();

  services.clock.set('2027-01-07T13:00:00Z');
  services.health.beforeAnswer = () => Promise.reject(new Error('Locked'));
  await refreshInBackground(services);
  expect(services.surfaces[0].shown()).toBe(before);
});

it('does not read the health store before onboarding is over', async () => {
  const services = createFakeServices();
  await openDatabase(services);
  await refreshInBackground(services);
  expect(services.health.dailyRequests).toEqual([]);
});

it('creates no database where there is none', async () => {
  const services = createFakeServices();
  await refreshInBackground(services);
  expect(await services.dbFile.exists()).toBe(false);
});

it('reads nothing while a Delete all is unfinished', async () => {
  const services = await createOnboardedServices();
  await orderDeleteAll(services);
  await refreshInBackground(services);
  expect(services.health.dailyRequests).toEqual([]);
});
