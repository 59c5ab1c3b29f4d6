import { zoneNamed } from '@/test/fakes/clock';
import { dailyMeans, dailyMeansBySource } from './samples';

const berlin = zoneNamed('Europe/Berlin');
const sample = (time: string, value: number, source = 'Watch') => ({
  at: Date.parse(time),
  value,
  source,
});

it('averages the samples of each local day', () => {
  const samples = [sample('2026-02-09T23:30Z', 90), sample('2026-02-10T12:00Z', 110)];
  expect(dailyMeans(samples, berlin)).toEqual([
    { date: '2026-02-10', value: 100, source: 'Watch' },
  ]);
});

it('leaves a zero out of the mean', () => {
  const samples = [sample('2026-02-10T08:00Z', 0), sample('2026-02-10T12:00Z', 60)];
  expect(dailyMeans(samples, berlin)).toMatchObject([{ value: 60 }]);
});

it('has no row for a day with only zeros', () => {
  expect(dailyMeans([sample('2026-02-10T08:00Z', 0)], berlin)).toEqual([]);
});

it('keeps each source’s mean apart when asked to', () => {
  const samples = [sample('2026-02-10T04:00Z', 41), sample('2026-02-10T04:00Z', 72, 'Ring')];
  expect(dailyMeansBySource(samples, berlin)).toMatchObject([
    { source: 'Watch', value: 41 },
    { source: 'Ring', value: 72 },
  ]);
});
