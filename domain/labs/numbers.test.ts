import fc from 'fast-check';
import { inferNumberStyle, isAmbiguousNumber, parseNumber } from './numbers';

const printedNumber = fc
  .record({
    digits: fc.integer({ min: -999_999_999, max: 999_999_999 }),
    decimals: fc.nat(4),
    useGrouping: fc.boolean(),
    locale: fc.constantFrom('en-US', 'en-IN', 'de-CH', 'de-DE', 'es-ES'),
  })
  .map(({ digits, decimals, useGrouping, locale }) => {
    const value = Number(`${digits}e-${decimals}`);
    const text = value.toLocaleString(locale, { useGrouping, minimumFractionDigits: decimals });
    const style = ['de-DE', 'es-ES'].includes(locale) ? ('comma' as const) : ('point' as const);
    return { value, decimals, text, style };
  });

test.each([
  ['1,02', 1.02],
  ['0,125', 0.125],
  ['2,50,000', 250000],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['250 000', 250000],
  ['.5', 0.5],
  ['−2,5', -2.5],
  ['1.2E+03', 1200],
])('reads %s as %d without knowing the style', (text, value) => {
  expect(parseNumber(text, null)?.value).toBe(value);
});

test('never reads 1,02 as 102, even among decimal points', () => {
  expect(parseNumber('1,02', 'point')?.value).toBe(1.02);
});

test('does not guess whether 6,100 is six or six thousand', () => {
  expect(parseNumber('6,100', null)).toBeNull();
});

test.each(['', '-', '11.03.2025', '1,2,3', '12a'])('finds no number in "%s"', (text) => {
  expect(parseNumber(text, 'point')).toBeNull();
});

test('infers the style from a number that can be read only one way', () => {
  expect(inferNumberStyle(['140', '6,100', '0,74'])).toBe('comma');
});

test('infers no style from evidence that conflicts', () => {
  expect(inferNumberStyle(['4.5', '0,74'])).toBeNull();
});

test('reads back any number in its own style, with its decimals', () => {
  const property = fc.property(printedNumber, ({ text, style, value, decimals }) => {
    expect(parseNumber(text, style)).toEqual({ value, decimals });
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('without a style, reads any number rightly or calls it ambiguous', () => {
  const property = fc.property(printedNumber, ({ text, value }) => {
    expect(parseNumber(text, null)?.value).toBe(isAmbiguousNumber(text) ? undefined : value);
  });
  fc.assert(property, { seed: 2, numRuns: 1000 });
});
