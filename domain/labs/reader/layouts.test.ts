import { resultsIn } from '@/test/documents/reading';

const GLUCOSE = 'Glucose: 105 mg/dL [70, 99]';
const SODIUM = 'Sodium: 140 mmol/L [135, 145]';

const SAME_TWO_RESULTS = {
  'no headings': `
    Glucose    105    mg/dL     70-99
    Sodium     140    mmol/L    135-145`,
  'the range before the value': `
    Test       Reference    Unit      Result
    Glucose    70-99        mg/dL     105
    Sodium     135-145      mmol/L    140`,
  'an earlier result before the current one': `
    Test       Previous    Result    Unit      Range
    Glucose    92          105       mg/dL     70-99
    Sodium     138         140       mmol/L    135-145`,
  'two tables side by side': `
    Test      Result  Unit    Range     Test     Result  Unit     Range
    Glucose   105     mg/dL   70-99     Sodium   140     mmol/L   135-145`,
  'two tables side by side without headings': `
    Glucose   105   mg/dL   70-99       Sodium   140   mmol/L   135-145`,
  'units inside the names': `
    Glucose (mg/dL)    105    70-99
    Sodium (mmol/L)    140    135-145`,
  'units inside the ranges': `
    Glucose    105    70-99 mg/dL
    Sodium     140    135-145 mmol/L`,
  'units and marks that touch the values': `
    Glucose    105mg/dLH    70-99
    Sodium     140mmol/L    135-145`,
  'method lines': `
    Test                    Result    Unit      Range
    Glucose                 105       mg/dL     70-99
    Method: Hexokinase
    Sodium                  140       mmol/L    135-145
    (Indirect ISE)`,
  'columns for values in and out of range': `
    Test Name    In Range    Out Of Range    Reference Range    Lab
    Glucose                  105 H           70-99 mg/dL        01
    Sodium       140                         135-145 mmol/L     01`,
  'a column for each bound': `
    Test       Result    Unit      Min    Max
    Glucose    105       mg/dL     70     99
    Sodium     140       mmol/L    135    145`,
  'bounds with no dash between them': `
    Test       Result    Unit      Reference values
    Glucose    105       mg/dL     70       99
    Sodium     140       mmol/L    135      145`,
  'an optimal range beside the reference range': `
    Test       Result    Unit      Optimal    Reference
    Glucose    105       mg/dL     75-86      70-99
    Sodium     140       mmol/L    137-142    135-145`,
  'unfamiliar headings': `
    Measurand    Observation    Unit      Range
    Glucose      105            mg/dL     70-99
    Sodium       140            mmol/L    135-145`,
  'numbered rows and dotted leaders': `
    1   Glucose ........ 105 mg/dL    (70 - 99)
    2   Sodium ......... 140 mmol/L   (135 - 145)`,
  cards: `
    Glucose                          Sodium
    Normal range: 70 - 99 mg/dL      Normal range: 135 - 145 mmol/L
    105                              140`,
  'a block for each test': `
    Glucose
      Result:             105 mg/dL
      Reference range:    70-99

    Sodium
      Result:             140 mmol/L
      Reference range:    135-145`,
  'a row for the day and a column for each test': `
    Date          Glucose    Sodium
                  mg/dL      mmol/L
    Reference     70-99      135-145
    2026-03-17    105        140`,
  'a label on every line': `
    Test: Glucose
    Result: 105
    Units: mg/dL
    Reference range: 70-99

    Test: Sodium
    Result: 140
    Units: mmol/L
    Reference range: 135-145`,
  'bars between cells that do not line up': `
    | Test | Previous result | Value | Unit | Range |
    | Glucose | 92 | 105 | mg/dL | 70-99 |
    | Sodium | 138 | 140 | mmol/L | 135-145 |`,
  'a sentence': 'Labs: Glucose 105 mg/dL (70-99); Sodium 140 mmol/L (135-145).',
};

test.each(Object.entries(SAME_TWO_RESULTS))('reads a layout with %s', (_, report) => {
  expect(resultsIn(report)).toEqual([GLUCOSE, SODIUM]);
});

test.each([
  ['Analyse       Antériorité   Résultat      Unité         Normes', 'Glycémie      '],
  ['Parameter     Vorwert       Ergebnis      Einheit       Referenz', 'Glukose       '],
  ['Prueba        Anterior      Resultado     Unidades      Referencia', 'Glucosa       '],
  ['项目          上次结果      结果          单位          参考范围', '葡萄糖        '],
  ['项  目        上  次        结  果        单  位        参  考  值', '葡萄糖        '],
  ['檢驗項目      前次結果      結果          單位          參考範圍', '飯前血糖      '],
  ['जाँच           पिछला         परिणाम        इकाई          सीमा', 'ग्लूकोज         '],
])('understands the headings "%s"', (headings, name) => {
  const report = `${headings}\n${name}4,9           5,4           mmol/L        3,9-6,1`;
  expect(resultsIn(report)).toEqual([`${name.trim()}: 5.4 mmol/L [3.9, 6.1]`]);
});

test('carries headings over to the next page', () => {
  const first = `
    Test       Previous    Result    Unit      Range
    Glucose    92          105       mg/dL     70-99`;
  const second = `
    Sodium     138         140       mmol/L    135-145`;
  expect(resultsIn(first, second)).toEqual([GLUCOSE, SODIUM]);
});

test('joins a name that wraps', () => {
  const report = `
    Test                Result    Unit    Range
    Mean corpuscular    30.1      pg      27-33
    hemoglobin
    Vitamin D, 25-
    Hydroxy             34        ng/mL   30-100`;
  expect(resultsIn(report)).toEqual([
    'Mean corpuscular hemoglobin: 30.1 pg [27, 33]',
    'Vitamin D, 25-Hydroxy: 34 ng/mL [30, 100]',
  ]);
});

test('joins a wrapped word that makes a name another test', () => {
  const report = `
    Bilirubin    0.2    mg/dL    <0.3
    (Direct)

    Glucose      105    mg/dL    70-99`;
  expect(resultsIn(report)).toEqual(['Bilirubin (Direct): 0.2 mg/dL [, 0.3]', GLUCOSE]);
});

test('does not take the last word of a widely spaced name for an abbreviation', () => {
  expect(resultsIn('TESTOSTERONE  FREE    11.2    pg/mL')).toEqual([
    'TESTOSTERONE FREE: 11.2 pg/mL',
  ]);
});

test('keeps an abbreviation out of the middle of a wrapped name', () => {
  const report = `
    Test                Code    Result    Unit    Range
    Alanine             ALT     17        U/L     9-50
    aminotransferase`;
  expect(resultsIn(report)).toEqual(['Alanine aminotransferase (ALT): 17 U/L [9, 50]']);
});

test.each(['CA 125', 'CYFRA 21-1', 'Glucose, 2 hours'])(
  'keeps the figures in the name "%s"',
  (name) => {
    expect(resultsIn(`${name}    <2.0    U/mL    <35`)).toEqual([`${name}: <2 U/mL [, 35]`]);
  },
);

test('reads a result once when it is repeated in a second unit', () => {
  const report = `
    Glycémie    1,02 g/L       0,70 à 1,10
                5,66 mmol/L    3,89 à 6,11`;
  expect(resultsIn(report)).toEqual(['Glycémie: 1.02 g/L [0.7, 1.1]']);
});

test('reads a percentage and a count on one line as two results, each with its range', () => {
  const report = `
    Test           Result   Unit   Range
    Neutrophils    73       %      40 - 80     7716   /cmm   2000 - 6700`;
  expect(resultsIn(report)).toEqual([
    'Neutrophils: 73 % [40, 80]',
    'Neutrophils: 7716 /cmm [2000, 6700]',
  ]);
});

test('takes the normal band from a range of several lines', () => {
  const report = `
    Prueba        Resultado    Unidades    Referencia
    Vitamina D    18,7         ng/mL       Déficit: <20
                                           Suficiencia: 30 - 100`;
  expect(resultsIn(report)).toEqual(['Vitamina D: 18.7 ng/mL [30, 100]']);
});

test("does not take a value's mark for the label of a band", () => {
  const report = `
    Test             Result            Reference          Unit
    Triglycerides    161       High    <150 Normal        mg/dL
                                       150-199 Borderline`;
  expect(resultsIn(report)).toEqual(['Triglycerides: 161 mg/dL [, 150]']);
});

test('takes none of the ranges for the phases of a cycle', () => {
  const report = `
    Test    Result    Unit      Range
    FSH     6.1       mIU/mL    Follicular: 3.5-12.5
                                Luteal: 1.7-7.7`;
  expect(resultsIn(report)).toEqual(['FSH: 6.1 mIU/mL']);
});

test.each([
  ['Sex: Female', 'Hemoglobin: 12.4 g/dL [12, 15]'],
  ['Sex: Male', 'Hemoglobin: 12.4 g/dL [13, 17]'],
  ['', 'Hemoglobin: 12.4 g/dL'],
])('chooses between the ranges for men and women by "%s"', (stated, result) => {
  expect(resultsIn(`${stated}\n\nHemoglobin    12.4    g/dL    M: 13-17 F: 12-15`)).toEqual([
    result,
  ]);
});
