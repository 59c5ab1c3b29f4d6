import { isSameUnit, isUnit } from './recognise';

test.each([
  ['mg/dL', ['MG/DL', 'mg%', 'mg/100 ml', 'milligrams per deciliter', 'मि.ग्रा./डेसीलीटर']],
  ['ng/mL', ['µg/l', 'μg/L', 'mcg/L', 'ug/L']],
  ['mmol/L', ['mMol/l', 'mM', '毫摩尔/升', 'ｍｍｏｌ／Ｌ']],
  ['mIU/L', ['mUI/l', 'mIE/l', 'µU/ml', 'm[IU]/L']],
  ['10^9/L', ['×10⁹/L', '109/L', 'x10E3/uL', '10*3/uL', 'K/µL', 'G/l', '/nl', 'Gpt/l', 'Tsd./µl']],
  ['10^12/L', ['mill/cumm', 'T/L', 'Mio/µl', 'x10^6/mm³', 'millones/µL']],
  ['/µL', ['/cumm', 'cells/cu.mm', '{cells}/uL', '个/μL']],
  ['mL/min/1.73m²', ['ml/min/1,73 m2', 'mL/min/{1.73_m2}', 'ml/(min·1.73m2)', 'mL/min/1.73']],
  ['mm/h', ['mm/hr', 'mm/1st hr', 'mm/Std.']],
  ['mg/g', ['mcg/mg creat', 'mg/g Krea', 'mg/g{creat}']],
  ['%', ['percent', '% of total Hgb', 'Vol%']],
])('knows the spellings of %s', (unit, spellings) => {
  expect(spellings.filter((spelling) => !isSameUnit(spelling, unit))).toEqual([]);
});

test('tells apart units that differ only by a prefix', () => {
  expect(isSameUnit('mg/dL', 'mg/L')).toBe(false);
});

test.each(['rng/dL', 'mg/d1', 'mmoI/L', 'mlU/L', 'g/', 'x10^9', '~#/,'])(
  'refuses the misread unit "%s"',
  (text) => {
    expect(isUnit(text)).toBe(false);
  },
);

test.each(['', 'L', 'H', 'Fe', '01', '1', 'High', 'A/G'])(
  'does not take "%s" for a unit',
  (text) => {
    expect(isUnit(text)).toBe(false);
  },
);
