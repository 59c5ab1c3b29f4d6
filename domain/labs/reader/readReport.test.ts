import fc from 'fast-check';
import { lineText } from '@/domain/documents/page';
import {
  pageOf,
  readPhotographed,
  readPrinted,
  resultsIn,
  summaryOf,
  turned,
} from '@/test/documents/reading';
import { typeset } from '@/test/documents/typeset';
import { flagOf } from '../flag';
import { readReport } from './readReport';

const GLUCOSE_LINE = 'Glucose    105    mg/dL    70-99';
const GLUCOSE = 'Glucose: 105 mg/dL [70, 99]';
const COLLECTED = 'Collected: 2026-03-01\n\n';

describe('values', () => {
  test.each([
    ['TSH    <0.1    mIU/L    0.4–4.0', 'TSH: <0.1 mIU/L [0.4, 4]', 'low'],
    ['CRP    <5    mg/L    0–3', 'CRP: <5 mg/L [0, 3]', null],
    ['LDL    131    mg/dL    <116', 'LDL: 131 mg/dL [, 116]', 'high'],
    ['HDL    55    mg/dL    >40', 'HDL: 55 mg/dL [40, ]', 'in'],
    ['HbA1c    5.7    %    <5.7', 'HbA1c: 5.7 % [, 5.7]', 'high'],
    ['Glucose    99    mg/dL    70–99', 'Glucose: 99 mg/dL [70, 99]', 'in'],
    ['Lymphocytes 31 % 20-45', 'Lymphocytes: 31 % [20, 45]', 'in'],
    ['促甲状腺激素 5.2 mIU/L 0.27～4.2', '促甲状腺激素: 5.2 mIU/L [0.27, 4.2]', 'high'],
    ['Nitrite    Negative', 'Nitrite: Negative', null],
    ['Glycémie    1,02 g/L', 'Glycémie: 1.02 g/L', null],
    ['WBC    6,100 /cumm', 'WBC: 6100 /cumm', null],
    ['Platelets    2,50,000    /cumm', 'Platelets: 250000 /cumm', null],
    ['丙肝抗体    0.04(阴性)    S/CO    <1.0', '丙肝抗体: 0.04 S/CO [, 1]', 'in'],
    ['WBC    6.1    x E9/L    4.0 ... 11.0', 'WBC: 6.1 x E9/L [4, 11]', 'in'],
    ['Zonulin    41    ng/mL    <48', 'Zonulin: 41 ng/mL [, 48]', 'in'],
  ])('reads "%s"', (line, summary, flag) => {
    expect(readPrinted(line).map((result) => [summaryOf(result), flagOf(result)])).toEqual([
      [summary, flag],
    ]);
  });

  test("does not give a row its neighbour's range", () => {
    expect(resultsIn(`${GLUCOSE_LINE}\nUrea       28     mg/dL`)).toEqual([
      GLUCOSE,
      'Urea: 28 mg/dL',
    ]);
  });

  test('tells glucose in urine from glucose in blood by the title above it', () => {
    const report = `URINALYSIS\nGlucose    15     mg/dL\n\nBIOCHEMISTRY\n${GLUCOSE_LINE}`;
    expect(readPrinted(report).map(({ biomarkerId }) => biomarkerId)).toEqual([
      'urineGlucose',
      'glucose',
    ]);
  });

  test('restores a Hindi name and unit whose ligatures have no text', () => {
    expect(resultsIn('कोले\0\0ॉल    96    \0म\0ा/डीएल')).toEqual(['कोलेस्ट्रॉल: 96 मिग्रा/डीएल']);
  });

  test('gives each result its page and its line', () => {
    expect(readPrinted('Cover sheet', GLUCOSE_LINE)).toMatchObject([
      { page: 2, sourceLine: 'Glucose  105  mg/dL  70-99' },
    ]);
  });
});

describe('what is not a result', () => {
  test.each([
    'Heart rate    72    /min     60-100',
    '右眼眼压      16    mmHg     10-21',
    'Springfield, IL 62704',
    'Specimen number    20418',
    'Metformin 500 mg twice a day',
    'Prediabetes: 100-125 mg/dL',
    'HbA1c (%)    6    7    8    9',
    'Glucose 105 mg/dL',
  ])('leaves out "%s" under a table', (line) => {
    expect(resultsIn(`${GLUCOSE_LINE}\n\n${line}`)).toEqual([GLUCOSE]);
  });

  test('leaves out a test that has only an earlier result', () => {
    const report = `
      Test       Result    Previous    Unit     Range
      Glucose    105       92          mg/dL    70-99
      Urea                 28          mg/dL    15-45`;
    expect(resultsIn(report)).toEqual([GLUCOSE]);
  });

  test('hands back the lines that hold no result', () => {
    const { otherLines } = readReport([
      pageOf(`Dear colleague,\n\n\n\n${GLUCOSE_LINE}\n\nKind regards`),
    ]);
    expect(otherLines.map(lineText)).toEqual(['Dear colleague,', 'Kind regards']);
  });
});

describe('dates', () => {
  const under = (header: string) => readPrinted(`${header}\n\n${GLUCOSE_LINE}`);

  test.each([
    'Collected: 11/3/2025    Reported: 13/3/2025',
    'Collected on: 03:11 PM 11 Mar, 25',
    'Geburtsdatum    Entnahme      Ausgang\n12.11.1961      11.03.2025    12.03.2025',
    'Née le 04/02/1981, prélevé le 11 mars 2025',
    '采样时间：2025年3月11日  报告时间：2025年3月12日',
  ])('takes the collection date from "%s"', (header) => {
    expect(under(header)).toMatchObject([{ collectedOn: '2025-03-11', doubts: [] }]);
  });

  test('asks about 11/3/2025 with no other clue', () => {
    expect(under('Collected: 11/3/2025')).toMatchObject([
      { collectedOn: null, dateChoices: ['2025-03-11', '2025-11-03'] },
    ]);
  });

  test('offers a report date only as a guess', () => {
    expect(under('Reported: 2025-03-13')).toMatchObject([
      { collectedOn: '2025-03-13', doubts: ['guessedDate'] },
    ]);
  });

  test('never offers a birth date', () => {
    expect(under('Date of birth: 1981-02-04')).toMatchObject([
      { collectedOn: null, doubts: ['missingDate'] },
    ]);
  });

  test('gives each report in a file its own date', () => {
    const pages = ['2025-03-11', '2026-01-20'].map((day) => `Collected: ${day}\n\n${GLUCOSE_LINE}`);
    expect(readPrinted(...pages).map(({ collectedOn }) => collectedOn)).toEqual([
      '2025-03-11',
      '2026-01-20',
    ]);
  });

  test.each(['Test   ', 'Date   '])(
    'dates each column of a cumulative report headed "%s"',
    (label) => {
      const report = `${label}    17/10/25    21/04/26\nGlucose    92          105         mg/dL`;
      expect(readPrinted(report)).toMatchObject([
        { value: 92, collectedOn: '2025-10-17' },
        { value: 105, collectedOn: '2026-04-21' },
      ]);
    },
  );
});

describe('doubts', () => {
  test.each(['INR    1.1    0.8-1.2', 'pH    6.0    5-8', 'A/G ratio    1.5    1.2-2.2'])(
    'needs no unit for "%s"',
    (line) => {
      expect(readPrinted(COLLECTED + line)).toMatchObject([{ doubts: [] }]);
    },
  );

  test.each([
    ['unreadableUnit', 'Ferritin    11    nq/rnL    15-150'],
    ['unclearLayout', 'Glucose    92    105    mg/dL    70-99'],
    ['flagMismatch', 'Glucose    85    H    mg/dL    70-99'],
  ])('marks %s in "%s"', (doubt, line) => {
    expect(readPrinted(COLLECTED + line)).toMatchObject([{ doubts: [doubt] }]);
  });
});

describe('photos', () => {
  test('reads a tilted page', () => {
    const page = turned(typeset(`${GLUCOSE_LINE}\nUrea       28     mg/dL    15-45`), 6);
    expect(readPhotographed(page).map(summaryOf)).toEqual([GLUCOSE, 'Urea: 28 mg/dL [15, 45]']);
  });

  test('mends a unit whose letters were confused', () => {
    expect(readPhotographed('Sodium    140    mmoI/1    135-145')).toMatchObject([
      { unit: 'mmol/l' },
    ]);
  });

  test('marks a value that was recognised with little confidence', () => {
    const faint = typeset(COLLECTED + GLUCOSE_LINE).map((box) => ({ ...box, confidence: 0.5 }));
    expect(readPhotographed(faint)).toMatchObject([{ doubts: ['unclearText'] }]);
  });

  test('marks a value that seems to have lost its decimal point', () => {
    expect(readPhotographed(`${COLLECTED}Potassium    43    mmol/L    3.5-5.1`)).toMatchObject([
      { doubts: ['unclearText'] },
    ]);
  });

  test('marks a range of which only one bound has decimals', () => {
    expect(readPhotographed(`${COLLECTED}MCH    30.4    pg    27.0-335`)).toMatchObject([
      { doubts: ['unclearText'] },
    ]);
  });

  test('keeps a row whose value is garbled, and marks it', () => {
    expect(
      readPhotographed(`${COLLECTED}${GLUCOSE_LINE}\nUrea       2B q     15-45`),
    ).toMatchObject([{}, { name: 'Urea', doubts: ['unclearText'] }]);
  });

  test('marks a high value that lacks the mark that other high values have', () => {
    const report = `${COLLECTED}${GLUCOSE_LINE}\nUrea       52 H   mg/dL    15-45`;
    expect(readPhotographed(report)).toMatchObject([{ doubts: ['unclearText'] }, { doubts: [] }]);
  });

  test('trusts a high value in a report that uses no marks', () => {
    expect(readPhotographed(COLLECTED + GLUCOSE_LINE)).toMatchObject([{ doubts: [] }]);
  });
});

test('gives named results with one value each, however the cells of a report are jumbled', () => {
  const cell = fc.oneof(
    fc.constantFrom(
      'Test',
      'Result',
      'Previous',
      'Range',
      'Date',
      'Glucose',
      '肌酐',
      'Hb',
      '',
      ':',
      '-',
    ),
    fc.constantFrom('105', '1,020', '<5', '70-99', 'mg/dL', '%', 'H', 'Negative', '11/3/2025', '('),
    fc.string({ unit: 'grapheme', maxLength: 8 }),
  );
  const line = fc
    .array(cell, { maxLength: 7 })
    .map((cells) => cells.map((text) => text.padEnd(9)).join(' '));
  const property = fc.property(fc.array(line), fc.boolean(), (lines, recognised) => {
    const { candidates } = readReport([pageOf(lines.join('\n'), { recognised })]);
    const broken = candidates.filter(
      ({ name, value, textValue }) => !name || Number.isFinite(value) === (textValue !== null),
    );
    expect(broken).toEqual([]);
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
