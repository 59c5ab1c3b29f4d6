import { addDays } from '../calendar';
import { findPatterns } from './patterns';

const TODAY = '2027-01-07';
const notesOn = (...daysAgo) =>
  daysAgo.map((ago) => ({ date: addDays(TODAY, -ago), tags: ['headache'] }));

function readings(type, valueOn) {
  const points = Array.from({ length: 200 }, (_, ago) => ({
    date: addDays(TODAY, -ago),
    value: valueOn(ago),
  }));
  return [{ type, points }];
}

const shortSleepLately = readings('sleepMin', (ago) => (ago < 5 ? 360 : 450));

test('finds no pattern before a tag has five days', () => {
  expect(findPatterns(notesOn(0, 1, 2, 3), shortSleepLately)).toEqual([]);
});

test('counts two notes of one day as one day', () => {
  expect(findPatterns(notesOn(0, 1, 2, 3, 3), shortSleepLately)).toEqual([]);
});

test("sets a signal's mean on a tag's days against the other days", () => {
  const [pattern] = findPatterns(notesOn(0, 1, 2, 3, 4), shortSleepLately);
  expect(pattern.differences).toMatchObject([
    { type: 'sleepMin', taggedMean: 360, otherMean: 450 },
  ]);
});

test('lists no difference that is within ordinary variation', () => {
  const varied = readings('sleepMin', (ago) => (ago % 2 ? 400 : 480));
  expect(findPatterns(notesOn(0, 1, 2, 3, 4), varied)).toMatchObject([
    { compared: true, differences: [] },
  ]);
});

test('does not compare with days from months before', () => {
  const otherSeason = readings('restingHr', (ago) => (ago < 60 ? 64 : 55));
  expect(findPatterns(notesOn(0, 1, 2, 3, 4), otherSeason)[0].differences).toEqual([]);
});

test('says when there were no readings to compare', () => {
  expect(findPatterns(notesOn(0, 1, 2, 3, 4), [])).toMatchObject([{ days: 5, compared: false }]);
});
