import { reads } from '@/db/schema/health';
import { saveSettings } from '@/db/settings';
import { usually } from '@/test/fakes/health';
import { createOnboardedServices } from '@/test/fakes/services';
import sample from '@/test/native/sampleSnapshot.json';
import { syncHealth } from '@/workflows/reads/sync';
import { clearSurfaces, publishSnapshot } from './publish';

async function withLowHrv() {
  const services = await createOnboardedServices();
  services.health.record('sleepMin', [...usually(440, 30), 445]);
  services.health.record('hrv', [...usually(50, 5), 40]);
  await syncHealth(services);
  return services;
}

async function published(services) {
  await publishSnapshot(services);
  return services.surfaces.at(-1).shown();
}

it('publishes the sample that the Swift and Kotlin are checked against', async () => {
  const snapshot = await published(await withLowHrv());
  // Versions of Intl differ in the space before AM.
  const caption = expect.stringMatching(/^Morning read · 8:00\sAM$/);
  expect(snapshot).toEqual({ ...sample, fresh: { ...sample.fresh, caption } });
});

it('says nothing of the cycle', async () => {
  const services = await withLowHrv();
  const before = await published(services);
  services.health.record('cycleDay', [1, 2, 3]);
  await syncHealth(services);
  expect(await published(services)).toEqual(before);
});

it('holds nothing that an AI wrote', async () => {
  const services = await withLowHrv();
  const before = await published(services);
  await services.db.update(reads).set({ body: 'AI prose', aiGenerated: true, writer: 'cloud' });
  expect(await published(services)).toEqual(before);
});

it('says that there are no readings, today and later', async () => {
  const { fresh, stale } = await published(await createOnboardedServices());
  expect([fresh.headline, stale.headline]).toEqual(['No readings yet', 'No readings yet']);
});

it('shows no Vitality while the baseline is being built', async () => {
  const services = await createOnboardedServices();
  services.health.record('hrv', [50, 52, 48, 51, 49]);
  await syncHealth(services);
  expect((await published(services)).fresh).toMatchObject({
    headline: 'Building your baseline',
    litSegments: 0,
    ringText: '•',
  });
});

it('goes stale when the user’s next morning starts, where the phone is', async () => {
  const services = await withLowHrv();
  services.clock.travelTo('Asia/Kolkata');
  await saveSettings(services.db, {
    readTimes: { morning: '06:00', midday: '11:00', evening: '17:00' },
  });
  expect((await published(services)).staleAt).toBe(Date.parse('2027-01-08T06:00+05:30'));
});

it('lets a recap published after midnight go stale that same morning', async () => {
  const services = await withLowHrv();
  services.clock.set('2027-01-08T01:30:00Z');
  expect((await published(services)).staleAt).toBe(Date.parse('2027-01-08T04:00Z'));
});

it('reaches the other surfaces when one fails', async () => {
  const services = await withLowHrv();
  services.surfaces.unshift({ show: () => Promise.reject(new Error('No watch')) });
  expect((await published(services)).fresh.ringText).toBe('1/2');
});

it('clears the read after the database has been erased', async () => {
  const services = await withLowHrv();
  await publishSnapshot(services);
  await services.dbFile.erase();
  await clearSurfaces(services);
  expect(services.surfaces[0].shown()).toEqual(await published(await createOnboardedServices()));
});
