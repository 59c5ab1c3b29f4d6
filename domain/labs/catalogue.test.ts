import { BIOMARKERS } from '@/data/biomarkers';
import { LANGUAGES } from '../language';
import { allNames, biomarkerName, describeBiomarker, searchBiomarkers } from './catalogue';
import { identify } from './identity';
import { fitUnit } from './units/fit';

const codes = BIOMARKERS.flatMap(({ loinc }) => Object.keys(loinc));
const repeated = (items: string[]) => items.filter((item, index) => items.indexOf(item) !== index);

/** LOINC's check digit is Luhn's. */
function hasRightCheckDigit(code: string) {
  const digits = [...code.replace('-', '')].reverse().map(Number);
  const doubled = digits.map((digit, index) => (index % 2 ? digit * 2 : digit));
  return doubled.reduce((sum, digit) => sum + (digit > 9 ? digit - 9 : digit), 0) % 10 === 0;
}

test('has at least 150 biomarkers', () => {
  expect(BIOMARKERS.length).toBeGreaterThanOrEqual(150);
});

test('uses each id once', () => {
  expect(repeated(BIOMARKERS.map(({ id }) => id))).toEqual([]);
});

test('gives each LOINC code to one biomarker', () => {
  expect(repeated(codes)).toEqual([]);
});

test('has only LOINC codes with a right check digit', () => {
  expect(codes.filter((code) => !hasRightCheckDigit(code))).toEqual([]);
});

test.each(LANGUAGES)('gives each biomarker a name of its own in %s', (language) => {
  expect(repeated(BIOMARKERS.map(({ names }) => names[language]))).toEqual([]);
});

test.each(LANGUAGES)('describes each biomarker in one short sentence in %s', (language) => {
  const descriptions = BIOMARKERS.map(({ id }) => describeBiomarker(id, language) ?? '');
  expect(descriptions.filter((text) => !/^.{5,110}[.।。]$/.test(text))).toEqual([]);
});

test('lists only units that the unit reader knows', () => {
  const unknown = BIOMARKERS.flatMap((biomarker) => {
    const { unit, factors = {}, loinc } = biomarker;
    const units = [unit, ...Object.keys(factors), ...Object.values(loinc)];
    return units.filter((listed) => listed && !fitUnit(biomarker, listed));
  });
  expect(unknown).toEqual([]);
});

test('finds each biomarker by each of its names, in its usual unit', () => {
  const misses = BIOMARKERS.flatMap((biomarker) =>
    allNames(biomarker)
      .map((name) => ({ name, found: identify({ name, unit: biomarker.unit }).biomarkerId }))
      .filter(({ found }) => found !== biomarker.id),
  );
  expect(misses).toEqual([]);
});

test("names a biomarker in the app's language", () => {
  expect(biomarkerName({ biomarkerId: 'glucose', name: 'GLU' }, 'de')).toBe('Glukose');
});

test('names a test outside the catalogue as it was printed', () => {
  expect(biomarkerName({ biomarkerId: null, name: 'Zonulin' }, 'hi')).toBe('Zonulin');
});

test('searches aliases in any language, without their accents', () => {
  expect(searchBiomarkers('glycemie')[0]?.id).toBe('glucose');
});

test('puts a whole name before names that only contain the query', () => {
  expect(searchBiomarkers('ast')[0]?.id).toBe('ast');
});
