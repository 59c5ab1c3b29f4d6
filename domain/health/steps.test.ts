import { hourlyStepDays } from './steps';

const date = '2026-10-25';

it('adds up the hour that the clocks repeat', () => {
  const [day] = hourlyStepDays([
    { date, hour: 2, value: 30 },
    { date, hour: 2, value: 12 },
  ]);
  expect(day.counts.slice(0, 4)).toEqual([0, 0, 42, 0]);
});

it('takes a total that was shared evenly among the hours for no hourly data', () => {
  const totals = Array.from({ length: 24 }, (_, hour) => ({
    date,
    hour,
    value: hour === 23 ? 327 : 333,
  }));
  expect(hourlyStepDays(totals)).toEqual([]);
});

it('has no row for a day without steps', () => {
  expect(hourlyStepDays([{ date, hour: 9, value: 0 }])).toEqual([]);
});
