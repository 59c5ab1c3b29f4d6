import type { Language } from '@/domain/language';
import { zoneNamed } from '@/test/fakes/clock';
import { labResult } from '@/test/labs';
import { formatFlag, formatRange, formatValue, resultName } from './labResults';
import { createWording } from './wording';

const wording = (language: Language = 'en') => createWording(language, null, zoneNamed('UTC'));
const tsh = (value: string, range = '') => labResult({ name: 'TSH', unit: 'mIU/L', value, range });

test.each(['<0.1', '5.0', 'Negative'])('"%s" is shown as it was printed', (value) => {
  expect(formatValue(tsh(value), wording())).toBe(value);
});

test('a value takes the decimal mark of the language', () => {
  expect(formatValue(tsh('1.02'), wording('fr'))).toBe('1,02');
});

test.each([
  ['0.4-4', '0.4–4.0'],
  ['<5.7', '< 5.7'],
  ['bis 4,2', '≤ 4.2'],
  ['>40', '> 40'],
  ['Negative', 'Negative'],
])('the range "%s" is shown as "%s"', (printed, shown) => {
  expect(formatRange(tsh('1', printed), wording())).toBe(shown);
});

test('a missing range is called "No lab range"', () => {
  expect(formatFlag(tsh('1'), wording())).toBe('No lab range');
});

test('a result with no certain place in its range gets no word', () => {
  expect(formatFlag(tsh('<5', '0-3'), wording())).toBeNull();
});

test('a known name is translated', () => {
  expect(resultName(labResult({ name: 'Glukose', value: '5', unit: 'mmol/L' }), wording())).toBe(
    'Glucose',
  );
});

test('an unknown name says its specimen, unless that is blood', () => {
  expect(resultName({ name: 'Zorbulin', biomarkerId: null, specimen: 'urine' }, wording())).toBe(
    'Zorbulin (urine)',
  );
});
