import { cdaDocument, cdaObservation, read, refusalOf } from '@/test/labRecords';

const readOne = (parts: Parameters<typeof cdaObservation>[0], narrative = '') =>
  read(cdaDocument(cdaObservation(parts), { narrative }))[0];

test('reads a result from the results section', () => {
  expect(readOne({})).toMatchObject({
    biomarkerId: 'glucose',
    value: 105,
    unit: 'mg/dL',
    rangeText: '70–99',
    collectedOn: '2026-03-01',
    doubts: [],
  });
});

test.each([
  [
    '<value><low value="500" unit="mg/dL" inclusive="false"/></value>',
    { comparator: '>', value: 500 },
  ],
  [
    '<value><low value="0"/><high value="20" unit="mg/dL"/></value>',
    { comparator: '<=', value: 20 },
  ],
  [
    '<value><translation value="105"><originalText>MG%</originalText></translation></value>',
    { unit: 'MG%' },
  ],
  ['<value xsi:type="ST">&lt;20 &#181;mol/L</value>', { comparator: '<', unit: 'µmol/L' }],
  ['<value xsi:type="CD" displayName="Negative"/>', { textValue: 'Negative' }],
  ['<value value="1.020" unit="1"/>', { value: 1.02, decimals: 3, unit: '' }],
])('reads the value %s', (value, expected) => {
  expect(readOne({ value })).toMatchObject(expected);
});

test('follows a reference into the narrative for a name', () => {
  const code = '<code><originalText><reference value="#n1"/></originalText></code>';
  expect(readOne({ code }, '<td ID="n1">Blood sugar</td>')?.name).toBe('Blood sugar');
});

test('reads a range that is only text', () => {
  expect(readOne({ ranges: ['<text>65 - 110 mg/dL</text>'] })?.rangeHigh).toBe(110);
});

test('takes the range that is coded as normal', () => {
  const ranges = ['<text>100-500</text>', '<text>70-99</text><interpretationCode code="N"/>'];
  expect(readOne({ ranges })?.rangeHigh).toBe(99);
});

test("takes the panel's date for a result that has none", () => {
  const panel = `<effectiveTime><low value="20250602"/></effectiveTime>${cdaObservation({ time: '' })}`;
  expect(read(cdaDocument(panel))[0]?.collectedOn).toBe('2025-06-02');
});

test("offers the document's date only as a guess", () => {
  expect(readOne({ time: '' })).toMatchObject({
    collectedOn: '2026-04-20',
    doubts: ['guessedDate'],
  });
});

test("takes the specimen from the panel's name", () => {
  const panel = `<code displayName="Urinalysis"/>${cdaObservation()}`;
  expect(read(cdaDocument(panel))[0]?.biomarkerId).toBe('urineGlucose');
});

test.each([
  ['in the vital signs section', cdaDocument(cdaObservation(), { sectionCode: '8716-3' })],
  ['that was nullified', cdaDocument(cdaObservation({ status: 'nullified' }))],
  ['that is a goal', cdaDocument(cdaObservation().replace('EVN', 'GOL'))],
  ['that is pending', cdaDocument(cdaObservation({ value: '<value nullFlavor="NI"/>' }))],
])('leaves out an observation %s', (_, document) => {
  expect(refusalOf(document)).toBe('unrelated');
});

test('refuses a document that was cut between two results', () => {
  const document = cdaDocument(cdaObservation().repeat(2));
  expect(refusalOf(document.slice(0, document.lastIndexOf('<component>')))).toBe('damaged');
});

test('refuses a document that is nested without end', () => {
  expect(refusalOf(cdaDocument('<a>'.repeat(50_000) + '</a>'.repeat(50_000)))).toBe('damaged');
});

test('does not expand entities that a document defines', () => {
  const document = cdaDocument(cdaObservation({ code: '<code displayName="&big;"/>' }));
  const defined = document.replace('?>', '?><!DOCTYPE d [<!ENTITY big "expanded">]>');
  expect(read(defined)[0]?.name).toBe('&big;');
});
