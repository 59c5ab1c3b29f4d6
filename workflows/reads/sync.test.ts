import { readSignalRows } from '@/db/health';
import { reads } from '@/db/schema/health';
import { daysOf, usually } from '@/test/fakes/health';
import { createOnboardedServices } from '@/test/fakes/services';
import { EVENING, hrv, steps, stepsByNoon } from '@/test/reads';
import { openDatabase } from '@/workflows/openDatabase';
import { loadCurrentRead } from './currentRead';
import { refreshHealth, syncHealth } from './sync';

let services;

beforeEach(async () => {
  services = await createOnboardedServices();
});

async function syncWith(days) {
  services.health.days = days;
  await syncHealth(services);
}

async function storedValues() {
  const rows = await readSignalRows(services.db, '2000-01-01', '2100-01-01');
  return rows.map(({ value }) => value);
}

const lastAskedFrom = (type) =>
  services.health.dailyRequests.findLast((request) => request.type === type).from;

describe('the range that is read', () => {
  it('is 120 days at first', async () => {
    await syncWith(hrv(50));
    expect(lastAskedFrom('hrv')).toBe('2026-09-10');
  });

  it('is 7 days after that', async () => {
    await syncWith(hrv(50));
    await syncHealth(services);
    expect(lastAskedFrom('hrv')).toBe('2027-01-01');
  });

  it('goes back to the last sync after a long absence', async () => {
    await syncWith(hrv(50));
    services.clock.set('2027-09-01T08:00Z');
    await syncHealth(services);
    expect(lastAskedFrom('hrv')).toBe('2027-01-07');
  });

  it('stays 120 days for a type that has given nothing yet', async () => {
    await syncWith(hrv(50));
    await syncHealth(services);
    expect(lastAskedFrom('glucose')).toBe('2026-09-10');
  });

  it('is 120 days again on a refresh', async () => {
    await syncWith(hrv(50));
    await refreshHealth(services);
    expect(lastAskedFrom('hrv')).toBe('2026-09-10');
  });
});

describe('a reply', () => {
  it('removes a day that was deleted in the store', async () => {
    await syncWith(daysOf('hrv', [41, 42, 43]));
    await syncWith(daysOf('hrv', [41, null, 43]));
    expect(await storedValues()).toEqual([41, 43]);
  });

  it('leaves the older days that the store now withholds', async () => {
    await syncWith(daysOf('hrv', [41, 42, 43]));
    services.health.days = daysOf('hrv', [44]);
    await refreshHealth(services);
    expect(await storedValues()).toEqual([41, 42, 44]);
  });

  it('deletes nothing once access is withdrawn', async () => {
    await syncWith(daysOf('hrv', [41, 42]));
    services.health.access = 'denied';
    await refreshHealth(services);
    expect(await storedValues()).toEqual([41, 42]);
  });

  it('deletes nothing when it fails', async () => {
    await syncWith(daysOf('hrv', [41, 42]));
    services.health.beforeAnswer = () => Promise.reject(new Error('The phone is locked.'));
    await refreshHealth(services);
    expect(await storedValues()).toEqual([41, 42]);
  });

  it('has its zeros taken for missing days', async () => {
    await syncWith(daysOf('steps', [8000, 0, 9000]));
    expect(await storedValues()).toEqual([8000, 9000]);
  });

  it('is dropped when all data was deleted while it was on its way', async () => {
    const deletion = services.dbFile.erase().then(() => openDatabase(services));
    services.health.days = hrv(50);
    services.health.beforeAnswer = () => deletion;
    await refreshHealth(services);
    expect(await storedValues()).toEqual([]);
  });
});

describe('before the next sync', () => {
  it('steps that were read early yesterday are not taken for a low day', async () => {
    await syncWith(steps(400));
    services.clock.set('2027-01-08T08:00Z');
    expect((await loadCurrentRead(services)).state).toBe('waiting');
  });

  it('the pace is judged only up to the hour that was read', async () => {
    services.clock.set('2027-01-07T12:40Z');
    services.health.hourlySteps = stepsByNoon([...usually(3000, 600), 3100]);
    await syncWith(steps(3100));
    services.clock.set(EVENING);
    expect((await loadCurrentRead(services)).lead).toMatchObject({
      byHour: 12,
      position: 'inside',
    });
  });
});

it('keeps one read for each day and kind', async () => {
  await syncWith(hrv(50));
  await syncWith(hrv(30));
  expect(await services.db.select().from(reads)).toMatchObject([
    { kind: 'morning', vitalityIn: 0 },
  ]);
});
