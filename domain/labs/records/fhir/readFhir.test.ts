import { fhirBundle, fhirObservation, namesIn, read, refusalOf } from '@/test/labRecords';

const readOne = (fields: object) => read(JSON.stringify(fhirObservation(fields)))[0];
const undated = (fields: object) => fhirObservation({ effectiveDateTime: undefined, ...fields });
const report = (fields: object) => ({
  resourceType: 'DiagnosticReport',
  effectiveDateTime: '2025-06-02',
  ...fields,
});
const sodium = fhirObservation({ code: { text: 'Sodium' } });

test('reads a lone Observation', () => {
  expect(readOne({})).toMatchObject({
    biomarkerId: 'glucose',
    value: 105,
    unit: 'mg/dL',
    rangeLow: 70,
    rangeHigh: 99,
    collectedOn: '2026-03-01',
    doubts: [],
  });
});

test('reads NDJSON with Windows line ends and a blank line', () => {
  const lines = [fhirObservation(), sodium].map((resource) => JSON.stringify(resource));
  expect(namesIn(lines.join('\r\n\r\n'))).toEqual(['Glucose', 'Sodium']);
});

test('reads each component of an Observation', () => {
  const panel = fhirObservation({ valueQuantity: null, component: [fhirObservation(), sodium] });
  expect(namesIn(JSON.stringify(panel))).toEqual(['Glucose', 'Sodium']);
});

test.each([
  [{ valueQuantity: { value: 1.025, code: 'g/L' } }, { value: 1.025, unit: 'g/L', doubts: [] }],
  [{ valueQuantity: { value: 5, comparator: '<' } }, { value: 5, comparator: '<' }],
  [{ valueQuantity: { value: 0 } }, { value: 0 }],
  [{ valueString: '>500 mg/dL' }, { value: 500, comparator: '>', unit: 'mg/dL' }],
  [{ valueCodeableConcept: { coding: [{ display: 'Negative' }] } }, { textValue: 'Negative' }],
  [{ valueRatio: { numerator: { value: 1 }, denominator: { value: 80 } } }, { textValue: '1:80' }],
])('reads the value %j', (fields, expected) => {
  expect(readOne({ valueQuantity: undefined, ...fields })).toMatchObject(expected);
});

describe('the date', () => {
  test('stays on the day that was written, whatever its zone', () => {
    expect(readOne({ effectiveDateTime: '2026-03-01T00:30:00+05:30' })?.collectedOn).toBe(
      '2026-03-01',
    );
  });

  test('comes from the report that lists the result', () => {
    const listing = report({
      result: [{ reference: 'https://lab.example/Observation/7/_history/2' }],
    });
    expect(read(fhirBundle([listing, undated({ id: '7' })]))[0]?.collectedOn).toBe('2025-06-02');
  });

  test('comes from the report that contains the result, when two use the same id', () => {
    const contents = { contained: [undated({ id: 'a' })], result: [{ reference: '#a' }] };
    const bundle = fhirBundle([
      report(contents),
      report({ ...contents, effectiveDateTime: '2024-01-09' }),
    ]);
    expect(read(bundle).map(({ collectedOn }) => collectedOn)).toEqual([
      '2025-06-02',
      '2024-01-09',
    ]);
  });

  test('comes from the specimen', () => {
    const specimen = {
      resourceType: 'Specimen',
      id: 's',
      collection: { collectedDateTime: '2025-06-01' },
    };
    const bundle = fhirBundle([specimen, undated({ specimen: { reference: 'Specimen/s' } })]);
    expect(read(bundle)[0]?.collectedOn).toBe('2025-06-01');
  });

  test('is only a guess when it is the date of issue', () => {
    expect(readOne({ effectiveDateTime: undefined, issued: '2026-03-03T10:00:00Z' })).toMatchObject(
      {
        collectedOn: '2026-03-03',
        doubts: ['guessedDate'],
      },
    );
  });
});

describe('the range', () => {
  const upTo = (value: number) => ({ low: { value: 0 }, high: { value } });

  test('is strict where its text says so', () => {
    const referenceRange = [{ text: '<105', high: { value: 105 } }];
    expect(readOne({ referenceRange })?.rangeHighStrict).toBe(true);
  });

  test('is the one coded as normal among several', () => {
    const referenceRange = [upTo(400), { ...upTo(99), type: { coding: [{ code: 'normal' }] } }];
    expect(readOne({ referenceRange })?.rangeHigh).toBe(99);
  });

  test('is left to the user among several that are equally likely', () => {
    expect(readOne({ referenceRange: [upTo(99), upTo(140)] })).toMatchObject({
      rangeHigh: null,
      doubts: ['unreadableRange'],
    });
  });
});

test('takes the specimen from the panel above a result', () => {
  const panel = {
    resourceType: 'Observation',
    code: { text: 'Urinalysis' },
    hasMember: [{ reference: 'Observation/7' }],
  };
  expect(read(fhirBundle([panel, fhirObservation({ id: '7' })]))[0]?.biomarkerId).toBe(
    'urineGlucose',
  );
});

test('reads a panel that lists itself', () => {
  expect(readOne({ id: '7', hasMember: [{ reference: 'Observation/7' }] })?.value).toBe(105);
});

test.each([
  ['a result entered in error', { status: 'entered-in-error' }],
  ['a survey', { category: [{ coding: [{ code: 'survey' }] }] }],
  ['a vital sign in DSTU2', { category: { coding: [{ code: 'vital-signs' }] } }],
  [
    'a vital sign known only by its code',
    { code: { coding: [{ system: 'http://loinc.org', code: '8867-4' }] } },
  ],
  [
    'a remark',
    { code: { text: 'Tobacco' }, valueQuantity: undefined, valueString: 'Never smoked' },
  ],
])('leaves out %s', (_, fields) => {
  expect(namesIn(fhirBundle([fhirObservation(fields), sodium]))).toEqual(['Sodium']);
});

test('refuses a file with a broken Observation instead of dropping it', () => {
  expect(refusalOf(fhirBundle([fhirObservation({ valueQuantity: 105 }), sodium]))).toBe('damaged');
});
