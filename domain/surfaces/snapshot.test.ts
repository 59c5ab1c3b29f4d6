import sample from '@/test/native/sampleSnapshot.json';
import { timelineOf } from './snapshot';

it('schedules the stale face for the moment that the read goes stale', () => {
  const now = new Date(sample.staleAt - 1);
  expect(timelineOf(sample, now)).toEqual([
    { date: now, face: sample.fresh },
    { date: new Date(sample.staleAt), face: sample.stale },
  ]);
});

it('leaves out a read that is stale already', () => {
  const now = new Date(sample.staleAt);
  expect(timelineOf(sample, now)).toEqual([{ date: now, face: sample.stale }]);
});
