import { daysOf } from '@/test/fakes/health';
import { createOnboardedServices } from '@/test/fakes/services';
import { signalWording } from '@/test/reads';
import { describeLook } from './describeLook';
import { loadNinetyDayLook } from './ninetyDayLook';
import { syncHealth } from './sync';

let services;

beforeEach(async () => {
  services = await createOnboardedServices();
});

async function lookAt(...days) {
  services.health.days = days.flat();
  await syncHealth(services);
  return loadNinetyDayLook(services);
}

/** Even days, so the SD counts as one unit. */
const shifting = (type, first: number | null, last: number, recording = {}) =>
  daysOf(type, [...Array(50).fill(first), ...Array(41).fill(last)], recording);

it('counts down the days with a reading that it still needs', async () => {
  const look = await lookAt(daysOf('hrv', [...Array(89).fill(50), null, null]));
  expect(look).toEqual({ state: 'counting', daysToGo: 1 });
});

it('opens when 90 days have a reading', async () => {
  expect((await lookAt(daysOf('hrv', Array(90).fill(50)))).state).toBe('ready');
});

it('does not count cycle days as readings', async () => {
  expect((await lookAt(daysOf('cycleDay', Array(90).fill(3)))).daysToGo).toBe(90);
});

it.each([
  [61, 'up'],
  [60.9, 'steady'],
  [59, 'down'],
])('calls a mean that went from 60 ± 1 to %d %s', async (last, direction) => {
  const { trends } = await lookAt(shifting('restingHr', 60, last));
  expect(trends[0].change.direction).toBe(direction);
});

it('does not take a new device for a change', async () => {
  const { trends } = await lookAt(
    shifting('hrv', 40, null),
    shifting('hrv', null, 70, { source: 'Ring' }),
  );
  expect(trends).toMatchObject([{ change: null }]);
});

it('leads with the largest change', async () => {
  const { trends } = await lookAt(shifting('hrv', 50, 52), shifting('restingHr', 63, 58));
  expect(describeLook(signalWording(), trends).headline).toMatch(/resting heart rate is lower/);
});

it('keeps its span for a week', async () => {
  await lookAt(shifting('hrv', 50, 50));
  services.clock.set('2027-01-13T23:00Z');
  await syncHealth(services);
  expect((await loadNinetyDayLook(services)).to).toBe('2027-01-06');
});

it('moves on after a week', async () => {
  await lookAt(shifting('hrv', 50, 50));
  services.clock.set('2027-01-14T08:00Z');
  expect((await loadNinetyDayLook(services)).to).toBe('2027-01-13');
});
