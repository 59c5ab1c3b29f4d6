import { zoneNamed } from '@/test/fakes/clock';
import { addDays, dateFromParts, daysBetween, eachDay, instantAt, localDate } from './calendar';

const berlin = zoneNamed('Europe/Berlin');

test('steps over a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

test('counts days across a new year', () => {
  expect(daysBetween('2026-05-03', '2027-01-07')).toBe(249);
});

test('lists the day on which the clocks go back once', () => {
  expect(eachDay('2026-10-24', '2026-10-26')).toEqual(['2026-10-24', '2026-10-25', '2026-10-26']);
});

test('refuses a day that does not exist', () => {
  expect(dateFromParts(2026, 2, 30)).toBeNull();
});

test('dates an instant by the local clock', () => {
  expect(localDate(new Date('2026-06-01T22:30:00Z'), berlin)).toBe('2026-06-02');
});

test('finds a morning after the clocks went back', () => {
  expect(instantAt('2026-10-25', '04:00', berlin)).toEqual(new Date('2026-10-25T03:00:00Z'));
});

test('starts a day whose midnight is skipped on that same day', () => {
  const santiago = zoneNamed('America/Santiago');
  expect(localDate(instantAt('2026-09-06', '00:00', santiago), santiago)).toBe('2026-09-06');
});
