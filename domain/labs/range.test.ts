import fc from 'fast-check';
import { looksLikeRange, parseRange } from './range';

/** In interval notation, where a round bracket is a strict bound. */
function intervalOf(text: string) {
  const bounds = parseRange(text, null);
  if (!bounds) return null;
  const [open, close] = [bounds.rangeLowStrict ? '(' : '[', bounds.rangeHighStrict ? ')' : ']'];
  return `${open}${bounds.rangeLow ?? ''}, ${bounds.rangeHigh ?? ''}${close}`;
}

test.each([
  ['70–99', '[70, 99]'],
  ['0.27～4.2', '[0.27, 4.2]'],
  ['(0,74 à 1,06)', '[0.74, 1.06]'],
  ['३.५ से ५.१', '[3.5, 5.1]'],
  ['3.5--9.5', '[3.5, 9.5]'],
  ['-2 - +2', '[-2, 2]'],
  ['-5--2', '[-5, -2]'],
  ['13.0 g/dL - 17.0 g/dL', '[13, 17]'],
  ['3.5-9.510^9/L', '[3.5, 9.5]'],
  ['150 000 - 400 000/mm3', '[150000, 400000]'],
  ['<116', '[, 116)'],
  ['< OR = 5', '[, 5]'],
  ['bis 40', '[, 40]'],
  ['Inf. à 2', '[, 2)'],
  ['5 से कम', '[, 5)'],
  ['≥60 mL/min/1.73m2', '[60, ]'],
  ['mayor de 40', '(40, ]'],
  ['Normal range: above >60', '(60, ]'],
])('reads %s as %s', (text, interval) => {
  expect(intervalOf(text)).toBe(interval);
});

test.each([
  'Desirable: <200 Borderline: 200-239 High: >=240',
  '<200 optimal; 200-239 near optimal',
])('takes the band that is labelled normal from "%s"', (text) => {
  expect(intervalOf(text)).toBe('[, 200)');
});

test.each(['M: 13-17 F: 12-15', 'Prediabetes: 5.7-6.4', '99-70', '2024-01-05', '<1:80', '0.5'])(
  'takes no bounds from "%s"',
  (text) => {
    expect(intervalOf(text)).toBeNull();
  },
);

test('does not take a sentence that mentions numbers for a range cell', () => {
  expect(looksLikeRange('Repeat the test in 4-6 weeks')).toBe(false);
});

test('reads back any two bounds, however they are joined and wrapped', () => {
  const bound = fc.nat(99_999).map((hundredths) => hundredths / 100);
  const joiner = fc.constantFrom('-', ' - ', '–', '～', '--', ' to ', ' à ', ' bis ', ' से ', '至');
  const frame = fc.constantFrom('_', '(_)', '[_]', '_ mg/dL', 'Ref. _ x10^9/L', '（_）');
  const property = fc.property(
    bound,
    bound,
    joiner,
    frame,
    fc.constantFrom('.', ','),
    (a, b, join, around, mark) => {
      const [rangeLow, rangeHigh] = [Math.min(a, b), Math.max(a, b)];
      const numbers = [rangeLow, rangeHigh].map((number) => String(number).replace('.', mark));
      expect(parseRange(around.replace('_', numbers.join(join)), null)).toMatchObject({
        rangeLow,
        rangeHigh,
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 1000 });
});

test('never gives bounds that are the wrong way round', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0159 .,-–<>=()e+a') });
  const property = fc.property(text, (printed) => {
    const bounds = parseRange(printed, 'point');
    expect(bounds?.rangeLow ?? -Infinity).toBeLessThanOrEqual(bounds?.rangeHigh ?? Infinity);
  });
  fc.assert(property, { seed: 2, numRuns: 2000 });
});
