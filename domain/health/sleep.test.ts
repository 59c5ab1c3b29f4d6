import { zoneNamed } from '@/test/fakes/clock';
import { sleepDays, sleepSessions } from './sleep';

const asleep = (start: string, end: string, source = 'Watch') => ({
  start: Date.parse(start),
  end: { at: Date.parse(end) },
  source,
});

function minutesByDate(spans, zoneName = 'UTC') {
  const days = sleepDays(sleepSessions(spans, zoneNamed(zoneName)));
  return Object.fromEntries(days.map(({ date, value }) => [date, value]));
}

it('counts a night once when a watch and a ring both recorded it', () => {
  const spans = [
    asleep('2026-03-09T23:00Z', '2026-03-10T06:00Z'),
    asleep('2026-03-09T23:10Z', '2026-03-10T05:50Z', 'Ring'),
  ];
  expect(minutesByDate(spans)).toEqual({ '2026-03-10': 420 });
});

it('counts growing copies of one night once', () => {
  const spans = ['01:00', '04:00', '06:30'].map((end) =>
    asleep('2026-03-09T22:30Z', `2026-03-10T${end}Z`),
  );
  expect(minutesByDate(spans)).toEqual({ '2026-03-10': 480 });
});

it('gives the stages before midnight to the day on which the night ends', () => {
  const stages = [
    asleep('2026-03-10T02:00Z', '2026-03-10T06:10Z'),
    asleep('2026-03-09T23:30Z', '2026-03-10T02:00Z'),
    asleep('2026-03-09T22:40Z', '2026-03-09T23:30Z'),
  ];
  expect(minutesByDate(stages)).toEqual({ '2026-03-10': 450 });
});

it('counts sleep in the daytime', () => {
  expect(minutesByDate([asleep('2026-03-10T08:30Z', '2026-03-10T15:30Z')])).toEqual({
    '2026-03-10': 420,
  });
});

it('adds a nap to its day', () => {
  const spans = [
    asleep('2026-03-09T23:00Z', '2026-03-10T06:00Z'),
    asleep('2026-03-10T14:00Z', '2026-03-10T14:25Z'),
  ];
  expect(minutesByDate(spans)).toEqual({ '2026-03-10': 445 });
});

it('keeps a night whole across an hour awake, and leaves that hour out', () => {
  const spans = [
    asleep('2026-03-09T22:00Z', '2026-03-09T23:30Z'),
    asleep('2026-03-10T00:30Z', '2026-03-10T06:00Z'),
  ];
  expect(minutesByDate(spans)).toEqual({ '2026-03-10': 420 });
});

it('ends a session at a gap of over an hour', () => {
  const spans = [
    asleep('2026-03-09T22:00Z', '2026-03-09T23:30Z'),
    asleep('2026-03-10T00:31Z', '2026-03-10T06:00Z'),
  ];
  expect(minutesByDate(spans)).toEqual({ '2026-03-09': 90, '2026-03-10': 329 });
});

it('counts the extra hour when the clocks go back', () => {
  const night = asleep('2026-10-24T23:00+02:00', '2026-10-25T07:00+01:00');
  expect(minutesByDate([night], 'Europe/Berlin')).toEqual({ '2026-10-25': 540 });
});
