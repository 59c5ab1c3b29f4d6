import { typedCandidate } from './candidates';
import { convertReading } from './convert';

const convert = (name: string, value: string, toUnit: string, range?: string) =>
  convertReading(typedCandidate({ name, value, range, dates: [] })!, toUnit);

test('converts a value and its range together', () => {
  expect(convert('Glucose', '90 mg/dL', 'mmol/L', '70–99')).toMatchObject({
    value: 5,
    decimals: 1,
    unit: 'mmol/L',
    rangeLow: 3.9,
    rangeHigh: 5.5,
    rangeText: '3.9–5.5',
  });
});

test.each([
  ['Glycémie', '1,02 g/L', 102, 'mg/dL'],
  ['Cholesterol', '200 mg/dL', 5.17, 'mmol/L'],
  ['Creatinine', '1.00 mg/dL', 88, 'µmol/L'],
  ['HbA1c', '6.5 %', 48, 'mmol/mol'],
  ['HbA1c', '53 mmol/mol', 7, '%'],
  ['Vitamin D', '75 nmol/L', 30, 'ng/mL'],
  ['ALT', '0.50 µkat/L', 30, 'U/L'],
  ['Hematocrit', '0.42 L/L', 42, '%'],
  ['Hemoglobin', '142 G/L', 14.2, 'g/dL'],
  ['Leukozyten', '6,8 G/L', 6800, '/cumm'],
  ['Platelets', '2.5 lakh/cumm', 250, '10^9/L'],
  ['Leucocitos', '6.8 mil/µL', 6.8, '10^9/L'],
  ['RBC', '4.8 mil/µL', 4.8, '10^12/L'],
  ['Zonulin', '3.5 mg/dL', 35, 'mg/L'],
])('converts %s of %s to %d %s', (name, printed, value, unit) => {
  expect(convert(name, printed, unit)?.value).toBe(value);
});

test.each([
  ['Lipoprotein(a)', '30 mg/dL', 'nmol/L'],
  ['D-dimer', '0.5 mg/L FEU', 'ng/mL DDU'],
  ['Zonulin', '35 ng/mL', 'nmol/L'],
])('knows no conversion for %s of %s to %s', (name, printed, unit) => {
  expect(convert(name, printed, unit)).toBeNull();
});
