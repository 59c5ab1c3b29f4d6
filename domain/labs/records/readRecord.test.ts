import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import * as records from '@/test/labRecords';
import { MAX_FILE_BYTES, MAX_RESULTS } from '../refusal';

const { namesIn, read, refusalOf, fhirObservation } = records;

const zip = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([name, text]) => [name, strToU8(text)])), {
    mtime: '2026-03-01',
    level: 1,
  });

const FHIR = records.fhirBundle([fhirObservation()]);
const CDA = records.cdaDocument(records.cdaObservation());
const CSV = 'Date,Test,Result,Unit,Range\n2026-03-01,"Créatinine",84,µmol/L,59-104\n';

describe('a zip', () => {
  test("gives the results of a portal's documents, and ignores its other files", () => {
    const file = zip({
      'IHE_XDM/Ada/DOC0001.XML': CDA,
      'IHE_XDM/Ada/METADATA.XML': '<SubmitObjectsRequest/>',
      'INDEX.HTM': '<html></html>',
      'labs.csv': CSV,
      '__MACOSX/._labs.csv': '\0\x05',
    });
    expect(namesIn(file)).toEqual(['Glucose', 'Créatinine']);
  });

  test('gives a result once when two documents repeat it', () => {
    expect(read(zip({ 'visit1.xml': CDA, 'visit2.xml': CDA }))).toHaveLength(1);
  });

  test('gives only the clinical records of an Apple Health export', () => {
    const file = zip({
      'apple_health_export/export_cda.xml': '<ClinicalDocument><observation>',
      'apple_health_export/clinical-records/Observation-1.json': JSON.stringify(fhirObservation()),
    });
    expect(namesIn(file)).toEqual(['Glucose']);
  });

  test('is refused when one of its records is damaged', () => {
    expect(refusalOf(zip({ 'a.xml': CDA, 'b.json': FHIR.slice(0, -5) }))).toBe('damaged');
  });

  test('is refused when it would unpack to more than a file may hold', () => {
    expect(refusalOf(zip({ 'labs.csv': ' '.repeat(MAX_FILE_BYTES + 1) }))).toBe('tooLarge');
  });
});

test.each<[string, string, () => string | Uint8Array]>([
  ['empty', 'only blank lines', () => ' \n'],
  ['tooLarge', 'too many bytes', () => new Uint8Array(MAX_FILE_BYTES + 1)],
  ['tooManyResults', 'too many rows', () => `Test,Result\n${'INR,1\n'.repeat(MAX_RESULTS + 1)}`],
  ['damaged', 'half of its JSON', () => FHIR.slice(0, 90)],
  ['unrelated', 'other JSON', () => '{"resourceType":"Patient"}'],
  ['unrelated', 'JSON nested without end', () => '['.repeat(2000) + ']'.repeat(2000)],
  ['unsupported', 'a web page', () => '<!doctype html><p>Sign in'],
  ['unsupported', 'a workbook', () => zip({ '[Content_Types].xml': '<Types/>' })],
  ['notUtf8', 'a table in Latin-1', () => Buffer.from(CSV, 'latin1')],
  ['notUtf8', 'a table in UTF-16', () => Buffer.from(`\ufeff${CSV}`, 'utf16le')],
  ['notUtf8', 'a unit in Latin-1', () => Buffer.from(CDA.replace('mg/dL', 'µmol/L'), 'latin1')],
])('gives the reason %s for a file with %s', (reason, _, makeFile) => {
  expect(refusalOf(makeFile())).toBe(reason);
});

describe.each([
  ['FHIR', strToU8(FHIR)],
  ['NDJSON', strToU8(`${FHIR}\n${FHIR}\n`)],
  ['C-CDA', strToU8(CDA)],
  ['HL7', strToU8(records.hl7Message([records.HL7_ORDER, records.HL7_GLUCOSE]))],
  ['CSV', strToU8(CSV)],
  ['zip', zip({ 'a.xml': CDA, 'b.csv': CSV })],
])('a %s file', (_, bytes) => {
  test('is read or refused wherever it is cut', () => {
    for (let length = 0; length < bytes.length; length += 1) {
      expect(() => refusalOf(bytes.subarray(0, length))).not.toThrow();
    }
  });

  test('is read or refused however it is mangled', () => {
    const punctuation = fc.constantFrom(...strToU8('<>/"\'{}[]|^~\\&,;:.-\r\n0e'));
    const edit = fc.record({
      at: fc.nat(bytes.length),
      removed: fc.nat(12),
      added: fc.array(fc.oneof(punctuation, fc.nat(255)), { maxLength: 4 }),
    });
    const property = fc.property(fc.array(edit, { minLength: 1, maxLength: 4 }), (edits) => {
      const mangled = [...bytes];
      for (const { at, removed, added } of edits) mangled.splice(at, removed, ...added);
      expect(() => refusalOf(Uint8Array.from(mangled))).not.toThrow();
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

test('reads or refuses an Observation whatever JSON its fields hold', () => {
  const field = fc.constantFrom(
    ...Object.keys(fhirObservation()),
    'contained',
    'component',
    'specimen',
  );
  const property = fc.property(fc.dictionary(field, fc.jsonValue(), { maxKeys: 2 }), (fields) => {
    expect(() => refusalOf(JSON.stringify(fhirObservation(fields)))).not.toThrow();
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
