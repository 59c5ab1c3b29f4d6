import { zoneNamed } from '@/test/fakes/clock';
import { readWindowAt } from './window';

const USUAL_TIMES = { morning: '04:00', midday: '11:00', evening: '17:00' };

const windowAt = (instant: string, times = USUAL_TIMES) =>
  readWindowAt(new Date(instant), zoneNamed('Europe/Berlin'), times);

it.each([
  ['03:59', 'evening'],
  ['04:00', 'morning'],
  ['10:59', 'morning'],
  ['11:00', 'midday'],
  ['16:59', 'midday'],
  ['17:00', 'evening'],
])('at %s local time is the %s read', (time, kind) => {
  expect(windowAt(`2026-05-06T${time}+02:00`).kind).toBe(kind);
});

it('recaps the day before after midnight', () => {
  expect(windowAt('2026-05-06T01:30+02:00')).toMatchObject({ date: '2026-05-05', kind: 'evening' });
});

it('follows the read times that the user chose', () => {
  const late = { morning: '09:00', midday: '14:00', evening: '21:00' };
  expect(windowAt('2026-05-06T13:00+02:00', late).kind).toBe('morning');
});

it('ends the evening at the next morning’s start when the clocks change overnight', () => {
  expect(windowAt('2026-10-24T20:00+02:00').endsAt).toBe('2026-10-25T03:00:00.000Z');
});
