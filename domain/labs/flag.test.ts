import { toCandidates } from './candidates';
import { flagOf } from './flag';

test.each([
  ['TSH', '<0.1', '0.4–4.0', 'low'],
  ['CRP', '<5', '0–3', null],
  ['CRP', '<1', '0–3', 'in'],
  ['CRP', '<0.5', '<0.5', 'in'],
  ['CRP', '≤0.5', '<0.5', null],
  ['LDL', '131', '<116', 'high'],
  ['HDL', '55', '>40', 'in'],
  ['HDL', '40', '>40', 'low'],
  ['HbA1c', '5.7', '<5.7', 'high'],
  ['HbA1c', '5.7', '≤5.7', 'in'],
  ['Glucose', '99', '70–99', 'in'],
  ['Glucose', '69', '70–99', 'low'],
  ['Glucose', '>500', '70–99', 'high'],
  ['Glucose', '105', '', null],
  ['eGFR', '>60', '>60', 'in'],
  ['eGFR', '>60', '>90', null],
  ['Nitrite', 'Negative', 'Negative', null],
])('flags %s %s against "%s" as %s', (name, value, range, flag) => {
  expect(toCandidates([{ name, value, range, dates: [] }]).map(flagOf)).toEqual([flag]);
});
