import { toCandidates, typedCandidate } from './candidates';
import type { PrintedRow } from './types';

const row = (name: string, value: string, cells: Partial<PrintedRow> = {}): PrintedRow => ({
  name,
  value,
  dates: ['2026-03-01'],
  ...cells,
});
const read = (...cells: Parameters<typeof row>) => toCandidates([row(...cells)])[0];

test('keeps the name, comparator, decimals, unit and range as they were printed', () => {
  expect(read('TSH basal', '<0,10', { unit: 'mU/l', range: '0,4 bis 4,0' })).toMatchObject({
    name: 'TSH basal',
    comparator: '<',
    value: 0.1,
    decimals: 2,
    unit: 'mU/l',
    rangeText: '0,4 bis 4,0',
    doubts: [],
  });
});

test('reads a Chinese row with a full-width tilde in its range', () => {
  expect(read('促甲状腺激素', '5.2 mIU/L', { range: '0.27～4.2' })).toMatchObject({
    biomarkerId: 'tsh',
    value: 5.2,
    rangeHigh: 4.2,
  });
});

test('reads a percentage and its range', () => {
  expect(read('Lymphocytes', '31 %', { range: '20-45' })).toMatchObject({
    biomarkerId: 'lymphocytesPercent',
    value: 31,
    rangeLow: 20,
    rangeHigh: 45,
  });
});

test('keeps "Negative" as a result in words', () => {
  expect(read('Urine protein', 'Negative')).toMatchObject({
    value: null,
    textValue: 'Negative',
    doubts: [],
  });
});

describe('numbers', () => {
  test.each([
    ['Glycémie', '1,02 g/L', 1.02],
    ['WBC', '6,100 /cumm', 6100],
    ['Plaquetas', '250.000 /µL', 250000],
    ['Platelets', '2,50,000 /cumm', 250000],
  ])('reads %s of %s as %d without asking', (name, printed, value) => {
    expect(read(name, printed)).toMatchObject({ value, doubts: [] });
  });

  test.each([
    ['0,74 g/L', 1.02],
    ['0.74 g/L', 1020],
  ])('lets %s in another row settle 1,020 as %d', (other, value) => {
    const [first] = toCandidates([row('Ferritin', '1,020 µg/L'), row('Glucose', other)]);
    expect(first?.value).toBe(value);
  });

  test('reads values in their own style when a spreadsheet left the ranges in another', () => {
    const rows = [row('TSH', '2,561 mU/L', { range: '0.27-4.2' }), row('Glucose', '4,9 mmol/L')];
    expect(toCandidates(rows)[0]).toMatchObject({ value: 2.561, rangeHigh: 4.2 });
  });

  test('offers both readings when nothing settles a number', () => {
    expect(read('Ferritin', '1,020 µg/L')).toMatchObject({
      doubts: ['ambiguousNumber'],
      readingChoices: [{ value: 1020 }, { value: 1.02 }],
    });
  });

  test("asks when the range's style would put the value far above it", () => {
    expect(read('TSH', '2,561 mU/L', { range: '0.27-4.2' })?.doubts).toEqual(['ambiguousNumber']);
  });

  test("shows only a few of a computer's many decimals", () => {
    expect(read('Hemoglobin', '14.5502311110534 g/dL')?.decimals).toBe(2);
  });

  test.each(['6,4', '6.4', '६.४'])('reads a typed %s as 6.4', (typed) => {
    expect(typedCandidate(row('HbA1c', typed))?.value).toBe(6.4);
  });
});

describe('units', () => {
  test('takes a unit out of the name', () => {
    expect(read('Albumine (g/L)', '45')).toMatchObject({ name: 'Albumine', unit: 'g/L' });
  });

  test('does not take a chemical symbol in the name for a unit', () => {
    expect(read('Magnesium (Mg)', '2.1')?.unit).toBe('');
  });

  test('takes a unit from the range', () => {
    expect(read('Sodium', '140', { range: '135-145 mmol/L' })?.unit).toBe('mmol/L');
  });

  test.each(['INR', 'pH', 'Cholesterol/HDL ratio', 'Kappa/lambda'])(
    'needs no unit for %s',
    (name) => {
      expect(read(name, '1.1')?.doubts).toEqual([]);
    },
  );

  test('does not judge a value by a range in another unit', () => {
    expect(read('Glucose', '1.02 g/L', { range: '3.9-5.8 mmol/L' })).toMatchObject({
      rangeHigh: null,
      doubts: ['unreadableRange'],
    });
  });

  test('keeps a result in a unit of the wrong kind off the timeline of its name', () => {
    expect(read('Glucose', '105 U/L')).toMatchObject({
      biomarkerId: null,
      doubts: ['unexpectedUnit'],
    });
  });
});

test.each<[string, Partial<PrintedRow>]>([
  ['unreadableUnit', { unit: 'rng/dL' }],
  ['missingUnit', { unit: '' }],
  ['unreadableRange', { range: 'M: 70-99 F: 65-95' }],
  ['flagMismatch', { range: '70-99', flag: 'L' }],
  ['unclearText', { value: '1O5' }],
  ['unclearText', { value: '105-' }],
  ['missingDate', { dates: [] }],
])('marks %s for %j', (doubt, cells) => {
  expect(read('Glucose', '105', { unit: 'mg/dL', ...cells })?.doubts).toEqual([doubt]);
});

test('leaves the date open when it could be either of two days', () => {
  const dates = ['2025-03-11', '2025-11-03'];
  expect(read('INR', '1.1', { dates })).toMatchObject({
    collectedOn: null,
    dateChoices: dates,
    doubts: ['ambiguousDate'],
  });
});

test.each([
  ['Blood pressure', '120/80 mmHg'],
  ['Poids (kg)', '72'],
  ['心率', '64'],
  ['Postcode', '75011'],
  ['Specimen No.', '48213'],
  ['Vitamin D', 'Pending'],
  ['*', '1'],
])('does not take %s %s for a result', (name, value) => {
  expect(read(name, value)).toBeUndefined();
});
