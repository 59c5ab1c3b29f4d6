import { isTextResult, splitValue } from './value';

test.each([
  ['<0,1 mUI/L L', { comparator: '<', number: '0,1', unit: 'mUI/L', flag: 'L' }],
  ['≥ 60', { comparator: '>=', number: '60' }],
  ['６.３７×10^9/L↑', { number: '6.37', unit: '×10^9/L', flag: '↑' }],
  ['245 109/L', { number: '245', unit: '109/L' }],
  ['250 000/mm3', { number: '250 000', unit: '/mm3' }],
  ['H 105', { number: '105', flag: 'H' }],
  ['5.2¹', { number: '5.2', unit: '' }],
  ['105 rng/dL', { number: '105', unit: 'rng/dL' }],
])('takes "%s" apart', (cell, parts) => {
  expect(splitValue(cell)).toMatchObject(parts);
});

test.each([
  'B12',
  '25-OH vitamin D',
  '70-99',
  '11/3/2025',
  '120/80',
  '10:30',
  '2+',
  '12 Elm Street',
])('does not take "%s" for a number', (cell) => {
  expect(splitValue(cell)).toBeNull();
});

test.each([
  'Negative',
  'négatif',
  'nicht nachweisbar',
  'No reactivo',
  '阴性(-)',
  'नेगेटिव',
  '++',
  '1:80',
])('knows "%s" as a result in words', (cell) => {
  expect(isTextResult(cell)).toBe(true);
});
