import { daysOf, usually } from '@/test/fakes/health';
import { MORNING, plain, readAt, signalWording } from '@/test/reads';
import { readingFigures, signalNumber, signalText } from './signalWords';

it('shows glucose in the user’s unit', () => {
  expect(plain(signalText(signalWording('de', 'mmol/L'), 'glucose', 99))).toBe('5,5 mmol/L');
});

it('carries rounded minutes into the hour', () => {
  expect(signalNumber(signalWording(), 'sleepMin', 479.7)).toBe('8:00');
});

it('adds a decimal when a value outside its range would round onto the edge', () => {
  const { lead } = readAt(MORNING, [daysOf('restingHr', [...usually(59.3, 2), 57])]);
  expect(plain(readingFigures(signalWording(), lead).range)).toBe('57.3–61.3 bpm');
});

it('never shows a usual range that starts below zero', () => {
  const { lead } = readAt(MORNING, [daysOf('steps', [...Array(7).fill(100), 30_000, 100, null])]);
  expect(readingFigures(signalWording(), lead).range).toMatch(/^0–/);
});
