import { identify, timelineKey } from './identity';

const idOf = (name: string, unit: string, section?: string) =>
  identify({ name, unit, section }).biomarkerId;

test.each(['Glucose', 'Glukose', 'Glycémie', '葡萄糖', 'Glucosa', 'ग्लूकोज़'])(
  'takes %s for the one glucose',
  (name) => {
    expect(idOf(name, 'mmol/L')).toBe('glucose');
  },
);

test.each([
  ['Urine glucose', 'mg/dL', 'urineGlucose'],
  ['Neutrophils', '%', 'neutrophilsPercent'],
  ['Neutrophils', '10^9/L', 'neutrophils'],
  ['T4, Free', 'ng/dL', 'freeT4'],
  ['T4, Total', 'µg/dL', 'totalT4'],
  ['Blood urea', 'mg/dL', 'urea'],
  ['Blood urea nitrogen', 'mg/dL', 'ureaNitrogen'],
  ['PCT', '%', 'plateletcrit'],
  ['PCT', 'ng/mL', 'procalcitonin'],
  ['TG', 'mg/dL', 'triglycerides'],
  ['Tg', 'ng/mL', 'thyroglobulin'],
  ['尿酸', 'µmol/L', 'uricAcid'],
  ['尿糖', 'mmol/L', 'urineGlucose'],
])('takes %s in %s for %s, and not for its namesake', (name, unit, id) => {
  expect(idOf(name, unit)).toBe(id);
});

test.each([
  ['CHOLESTEROL, TOTAL', 'mg/dL', 'totalCholesterol'],
  ['S.G.O.T./AST', 'U/L', 'ast'],
  ['S. Creatinine', 'mg/dL', 'creatinine'],
  ['Kalium i.S.', 'mmol/l', 'potassium'],
  ['Srm-Ión sodio', 'mmol/L', 'sodium'],
  ['Harnsaeure', 'mg/dl', 'uricAcid'],
  ['血清铁蛋白测定', 'ng/mL', 'ferritin'],
  ['白细胞计数 WBC', '10^9/L', 'whiteCells'],
  ['Ferritin (iron stores)', 'ng/mL', 'ferritin'],
  ['Vitamin B 12', 'pg/mL', 'vitaminB12'],
  ['eGFR Non-Afr. American', 'mL/min/1.73m2', 'egfr'],
  ['A : G Ratio', '', 'albuminGlobulinRatio'],
  ['Basophils/100 leukocytes in Blood by Automated count', '%', 'basophilsPercent'],
])('knows "%s" in %s as %s', (name, unit, id) => {
  expect(idOf(name, unit)).toBe(id);
});

test.each([
  ['Hemoglobin F', '%'],
  ['Protein S', 'g/L'],
  ['Testosterone (bioavailable)', 'ng/dL'],
  ['Glucose (120 min)', 'mg/dL'],
  ['Folate, RBC', 'ng/mL'],
  ['Lymphocytes, atypical', '%'],
  ['eGFR African American', 'mL/min/1.73m2'],
  ['HDL/LDL ratio', ''],
  ['Cholestérol HDL/Cholestérol total', ''],
])('does not put "%s" on the timeline of a similar name', (name, unit) => {
  expect(idOf(name, unit)).toBeNull();
});

test('takes glucose under a urine heading for urine glucose', () => {
  expect(idOf('Glukose', 'mg/dL', 'Urinstatus')).toBe('urineGlucose');
});

test('takes cells in a microscope field for cells in urine', () => {
  expect(idOf('Red blood cells', '/HPF')).toBe('urineRedCells');
});

test('believes a name that says serum over a urine heading', () => {
  expect(idOf('Creatinine, serum', 'mg/dL', 'Urinalysis')).toBe('creatinine');
});

test('keeps a test of another specimen off the timeline for blood', () => {
  expect(identify({ name: 'Glucose', unit: 'mg/dL', section: 'CSF' })).toMatchObject({
    biomarkerId: null,
    specimen: 'spinalFluid',
  });
});

test('believes a LOINC code over a name', () => {
  const { biomarkerId } = identify({ name: 'Glucose', unit: 'mg/dL', loinc: '2350-7' });
  expect(biomarkerId).toBe('urineGlucose');
});

describe('a name outside the catalogue', () => {
  const zonulin = { name: 'Zonulin', biomarkerId: null, specimen: 'blood', unit: 'ng/mL' } as const;

  test('shares a timeline with the same name in other letter case and units', () => {
    expect(timelineKey({ ...zonulin, name: 'ZONULIN ', unit: 'µg/L' })).toBe(timelineKey(zonulin));
  });

  test('has another timeline for another specimen', () => {
    expect(timelineKey({ ...zonulin, specimen: 'stool' })).not.toBe(timelineKey(zonulin));
  });

  test('has another timeline as a percentage', () => {
    expect(timelineKey({ ...zonulin, unit: '%' })).not.toBe(timelineKey(zonulin));
  });
});
