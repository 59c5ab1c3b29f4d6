import fc from 'fast-check';
import Papa from 'papaparse';
import { BIOMARKERS } from '@/data/biomarkers';
import { read } from '@/test/labRecords';
import { typedCandidate } from '../candidates';
import { allNames } from '../catalogue';
import type { LabCandidate, LabResult, PrintedRow } from '../types';
import { labsToCsv } from './csv';
import { labsToFhir } from './fhir';

function saved(candidate: LabCandidate): LabResult {
  const { dateChoices, readingChoices, doubts, sourceLine, page, ...result } = candidate;
  return {
    ...result,
    collectedOn: result.collectedOn!,
    id: 'id',
    sourceDocId: null,
    confirmed: true,
  };
}

const resultOf = (cells: Partial<PrintedRow>) =>
  saved(
    typedCandidate({
      name: 'Glucose',
      value: '105',
      unit: 'mg/dL',
      dates: ['2026-03-01'],
      ...cells,
    })!,
  );

const knownTest = fc.constantFrom(...BIOMARKERS).chain((biomarker) =>
  fc.record({
    name: fc.constantFrom(...allNames(biomarker)),
    unit: fc.constantFrom(
      biomarker.unit,
      ...Object.keys(biomarker.factors ?? {}),
      'U/L',
      'rng/dL',
      '',
    ),
  }),
);
const otherTest = fc.record({
  name: fc.constantFrom('Zonulin', 'Weight', '=1+1', "'t Hart index", 'A "B", C; D', '唾液酸'),
  unit: fc.constantFrom('', '%', '/HPF', '@x'),
});
const number = fc
  .tuple(fc.integer({ min: -500, max: 999_999 }), fc.nat(4), fc.constantFrom('.', ','))
  .map(([digits, decimals, mark]) =>
    (digits / 10 ** decimals).toFixed(decimals).replace('.', mark),
  );
const limit = fc.tuple(fc.constantFrom('<', '≤', '>', '≥'), number).map((parts) => parts.join(''));
const sizeOf = (printed: string) => Number(printed.replace(',', '.'));
const interval = fc
  .tuple(number, number)
  .map((bounds) => bounds.sort((a, b) => sizeOf(a) - sizeOf(b)).join('-'));
const words = fc.constantFrom('Negative', '++', '-', '1:40', '0-2', 'Pending', '阴性');

const anyResult = fc
  .tuple(
    fc.oneof(knownTest, otherTest),
    fc.record({
      value: fc.oneof(number, limit, words),
      range: fc.oneof(interval, limit, words, fc.constantFrom('', 'M: 13-17 F: 12-15', '3-5 g/L')),
      section: fc.constantFrom('', '', 'Urine', 'Stool', 'Saliva', 'CSF', 'Pleural fluid'),
    }),
  )
  .map(([test, cells]) => resultOf({ ...test, ...cells }));

test.each([
  ['CSV', labsToCsv],
  ['FHIR', labsToFhir],
])('importing a %s export gives the same results back', (_, write) => {
  const property = fc.property(fc.array(anyResult, { minLength: 1, maxLength: 6 }), (results) => {
    expect(read(write(results)).map(saved)).toEqual(results);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  [{ name: '=HYPERLINK("x")' }, '\'=HYPERLINK("x")'],
  [{ value: '++' }, "'++"],
  [{ value: '1:40' }, "'1:40"],
  [{ unit: '@SUM(A1)' }, "'@SUM(A1)"],
  [{ range: '-2 to 2' }, "'-2 to 2"],
  [{ range: '4-11' }, "'4-11"],
])('keeps %j as text in a spreadsheet', (cells, cell) => {
  expect(Papa.parse(labsToCsv([resultOf(cells)])).data[1]).toContain(cell);
});

test('leaves a negative value a number in a spreadsheet', () => {
  expect(Papa.parse(labsToCsv([resultOf({ value: '-1.5' })])).data[1]).toContain('-1.5');
});

test.each([
  ['mg/dL', '2345-7'],
  ['mmol/L', '14749-6'],
])('codes glucose in %s as LOINC %s', (unit, code) => {
  const [entry] = JSON.parse(labsToFhir([resultOf({ unit })])).entry;
  expect(entry.resource.code.coding).toContainEqual({ system: 'http://loinc.org', code });
});

test('writes no null, empty text or empty list, which FHIR forbids', () => {
  const property = fc.property(fc.array(anyResult, { maxLength: 3 }), (results) => {
    expect(labsToFhir(results)).not.toMatch(/:(?:null|""|\[\]|\{\})/);
  });
  fc.assert(property, { seed: 2 });
});
