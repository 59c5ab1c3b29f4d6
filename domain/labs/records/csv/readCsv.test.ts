import { read, refusalOf } from '@/test/labRecords';

const HEADER = 'Date,Test,Result,Unit,Range';
const ROWS = ['2025-03-14,Glucose,4.9,mmol/L,3.9-6.1', '2024-11-05,Ferritin,1250,µg/L,30-400'];
const CLEAN = [HEADER, ...ROWS].join('\n');

const summarise = (file: string) =>
  read(file).map((found) =>
    [
      found.collectedOn,
      found.biomarkerId,
      found.value,
      found.unit,
      found.rangeLow,
      found.rangeHigh,
      ...found.doubts,
    ].join(' '),
  );

test.each([
  ['a clean table', CLEAN],
  ['a byte-order mark and Windows line ends', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['tabs', CLEAN.replaceAll(',', '\t')],
  ['semicolons and decimal commas', CLEAN.replaceAll(',', ';').replaceAll('.', ',')],
  ['a separator line', `sep=;\n${CLEAN.replaceAll(',', ';')}`],
  ['a title and empty rows', `My results, all years\n\n${CLEAN.replaceAll('\n', '\n,,,,\n')}`],
  ['padded cells', CLEAN.replaceAll(',', ' , ')],
  ['a repeated header', [HEADER, ROWS[0], HEADER, ROWS[1]].join('\n')],
  ['grouped thousands', CLEAN.replace('1250', '"1,250"')],
  ['month-first dates', CLEAN.replace('2025-03-14', '3/14/25').replace('2024-11-05', '11/5/24')],
  ["a spreadsheet's day counts", CLEAN.replace('2025-03-14', '45730')],
  ...[
    'collectedOn,test_name,RESULT_VALUE,result_unit,referenceRange',
    'Date de prélèvement,Analyse,Résultat,Unité,Valeurs de référence',
    'Entnahmedatum,Parameter,Messwert,Einheit,Normbereich',
    'Fecha,Prueba,Resultado,Unidades,Valores de referencia',
    'तारीख,जाँच,परिणाम,इकाई,संदर्भ सीमा',
    '日期,检验项目,结果,单位,参考值',
    'Date,,Value,Unit,Range',
  ].map((header) => [`the header ${header}`, CLEAN.replace(HEADER, header)]),
  [
    'a column for each day',
    'Test,Unit,Low,High,14 Mar 2025,5 Nov 2024\nGlucose,mmol/L,3.9,6.1,4.9,\nFerritin,µg/L,30,400,,1250',
  ],
  [
    'a column for each test, over rows of units and ranges',
    'Date,Glucose,Ferritin\nUnit,mmol/L,µg/L\nRange,3.9-6.1,30-400\n2025-03-14,4.9,\n2024-11-05,,1250\nAverage,4.9,1250',
  ],
  [
    'a column for each test, beside columns of units and ranges',
    'Date,Glucose,Unit,Range,Ferritin (µg/L),Range,Weight\n2025-03-14,4.9,mmol/L,3.9-6.1,,,70\n2024-11-05,,,,1250,30-400,71',
  ],
])('reads the same results from %s', (_, file) => {
  expect(summarise(file)).toEqual([
    '2025-03-14 glucose 4.9 mmol/L 3.9 6.1',
    '2024-11-05 ferritin 1250 µg/L 30 400',
  ]);
});

test("does not take the patient's name for the test's", () => {
  expect(read('Name,Test,Value\nAda Ray,INR,1.1')[0]?.name).toBe('INR');
});

test('leaves out a column of previous results', () => {
  expect(read('Test,Previous result,Result\nINR,2.4,1.1')).toMatchObject([{ value: 1.1 }]);
});

test('leaves out a row that was entered in error', () => {
  const file = 'Test,Result,Status\nINR,9.1,entered-in-error\nINR,1.1,final';
  expect(read(file)).toMatchObject([{ value: 1.1 }]);
});

test.each([
  [
    'the collection date over others',
    'Birth date,Reported,Collected,Test,Result\n1980-05-02,2026-03-03,2026-03-01,INR,1.1',
    '2026-03-01',
    [],
  ],
  [
    'a collection date in the title',
    'Collected: 1 March 2026\nTest,Result\nINR,1.1',
    '2026-03-01',
    [],
  ],
  [
    'a report date as a guess',
    'Report date,Test,Result\n2026-03-03,INR,1.1',
    '2026-03-03',
    ['guessedDate'],
  ],
  ['no birth date', 'Date of birth,Test,Result\n1980-05-02,INR,1.1', null, ['missingDate']],
  ['no date of unknown day order', 'Date,Test,Result\n11/3/2025,INR,1.1', null, ['ambiguousDate']],
])('takes %s', (_, file, collectedOn, doubts) => {
  expect(read(file)).toMatchObject([{ collectedOn, doubts }]);
});

test('marks a row that an unquoted decimal comma has shifted', () => {
  expect(read('Test,Result\nINR,1,1')[0]?.doubts).toContain('unclearLayout');
});

test.each([
  ['ambiguousColumns', 'no headings', ROWS.join('\n')],
  ['ambiguousColumns', 'two columns of values', 'Test,Result,Value\nINR,1.1,2.4'],
  ['damaged', 'a quote that never closes', `${CLEAN}\n2024-01-01,"Sodium,140`],
  ['unrelated', 'no results', 'Date,Payee,Amount\n2026-03-01,Bakery,4.90'],
])('gives the reason %s for a table with %s', (reason, _, file) => {
  expect(refusalOf(file)).toBe(reason);
});
