import fc from 'fast-check';
import { addDays } from '../calendar';
import { dateRole, findDates, inferDayOrder, readDate } from './dates';

const anyDay = fc.nat(20_000).map((days) => addDays('1990-01-01', days));
const print = (day: string, locale: string, options: Intl.DateTimeFormatOptions = {}) =>
  new Date(day).toLocaleDateString(locale, { timeZone: 'UTC', ...options });

test('reads 11/3/2025 as 11 March when the report is dated 13/3/2025', () => {
  const order = inferDayOrder(['Collected 11/3/2025', 'Reported 13/3/2025']);
  expect(readDate('11/3/2025', order)).toEqual(['2025-03-11']);
});

test('offers both days for 11/3/2025 with no other clue', () => {
  const order = inferDayOrder(['Collected 11/3/2025']);
  expect(readDate('11/3/2025', order)).toEqual(['2025-03-11', '2025-11-03']);
});

test('infers no order from dates that contradict each other', () => {
  expect(inferDayOrder(['13/3/2025', '3/14/2025'])).toBeNull();
});

test('takes a report written in French to put the day first', () => {
  expect(inferDayOrder(['Prélevé le 11/03/2025'])).toBe('dayFirst');
});

test('takes a report with a United States address to put the month first', () => {
  expect(inferDayOrder(['12 Elm St, Dayton, OH 45402', '11/03/2025'])).toBe('monthFirst');
});

test.each(['2026-03-01T23:30:00-08:00', '01.03.2026', '01-MAR-26', '1er mars 2026', '१ मार्च २०२६'])(
  'reads %s as 1 March 2026',
  (text) => {
    expect(readDate(text, null)).toEqual(['2026-03-01']);
  },
);

test.each(['30/02/2025', '3 May 10:30', 'March 2025', '3.5-5.1', '12 mg 2025', '555-10-2025'])(
  'finds no date in "%s"',
  (text) => {
    expect(findDates(text)).toEqual([]);
  },
);

test('finds each date in a line with its place', () => {
  expect(findDates('Born 2 May 1980, seen 2026-03-01')).toMatchObject([
    { start: 5, text: '2 May 1980' },
    { start: 22, text: '2026-03-01' },
  ]);
});

test.each([
  ['Date collected', 'collected'],
  ['Prélevé le', 'collected'],
  ['Blutentnahme am', 'collected'],
  ['Fecha de toma', 'collected'],
  ['采样时间', 'collected'],
  ['नमूना संग्रह तिथि', 'collected'],
  ['Befunddatum', 'reported'],
  ['Né(e) le', 'birth'],
  ['Sample collected at home. DOB', 'birth'],
  ['Date', null],
])('takes a date after "%s" as %s', (label, role) => {
  expect(dateRole(label)).toBe(role);
});

test('reads back any day that is written out in any of the six languages', () => {
  const locale = fc.constantFrom('en-US', 'en-GB', 'fr', 'de', 'hi', 'zh-Hans', 'es');
  const property = fc.property(anyDay, locale, (day, language) => {
    expect(readDate(print(day, language, { dateStyle: 'long' }), null)).toEqual([day]);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('always offers the right day for a date in digits of unknown order', () => {
  const property = fc.property(
    anyDay,
    fc.constantFrom('en-US', 'en-GB', 'de', 'zh-Hans'),
    (day, locale) => {
      expect(readDate(print(day, locale), null)).toContain(day);
    },
  );
  fc.assert(property, { seed: 2, numRuns: 500 });
});
