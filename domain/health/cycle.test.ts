import { zoneNamed } from '@/test/fakes/clock';
import { cycleDays } from './cycle';

const logged = (date: string, isFirstDay?: boolean) => ({
  at: Date.parse(`${date}T12:00Z`),
  source: 'Cycle app',
  isFirstDay,
});

function cycleDayOn(date: string, records) {
  const days = cycleDays(records, '2026-01-01', '2026-06-30', zoneNamed('UTC'));
  return days.find((day) => day.date === date)?.value;
}

it('counts from the start of the last period', () => {
  expect(cycleDayOn('2026-03-14', [logged('2026-02-01', true), logged('2026-03-01', true)])).toBe(
    14,
  );
});

it('still counts on day 60', () => {
  expect(cycleDayOn('2026-04-29', [logged('2026-03-01', true)])).toBe(60);
});

it('stops after day 60 and predicts no new cycle', () => {
  expect(cycleDayOn('2026-04-30', [logged('2026-03-01', true)])).toBeUndefined();
});

it('finds the start in days of flow that are not marked, even with a day skipped', () => {
  const records = ['2026-03-01', '2026-03-02', '2026-03-04'].map((date) => logged(date));
  expect(cycleDayOn('2026-03-10', records)).toBe(10);
});

it('does not start again at flow that is marked as no first day', () => {
  expect(cycleDayOn('2026-03-20', [logged('2026-03-01', true), logged('2026-03-16', false)])).toBe(
    20,
  );
});

it('keeps the first start when two apps logged it a day apart', () => {
  expect(cycleDayOn('2026-03-05', [logged('2026-03-02', true), logged('2026-03-01', true)])).toBe(
    5,
  );
});

it('does not take the first days that were read for a start', () => {
  expect(cycleDayOn('2026-01-10', [logged('2026-01-01'), logged('2026-01-02')])).toBeUndefined();
});
