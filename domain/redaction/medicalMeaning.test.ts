import { redacted } from '@/test/redaction';

test.each([
  'BP 120/80 this morning',
  'I take 1/2 tablet',
  'Ramipril 1-0-1',
  'pain 7/10 today',
  'my B12 is 180',
  'glucose 105, range 70–99',
  'platelets 250000',
  'Tension 13/8 ce matin, pouls 72',
  'Histologie pT3 pN1a (1/18) und R0',
  'बीपी 130/85 है और दर्द 6/10',
  '血压135/85，头晕6/10',
])('keeps readings and doses: %j', (text) => {
  expect(redacted(text)).toBe(text);
});

test.each([
  'Started Mounjaro 2.5 and Vitamin D3 4000 IU',
  'I am taking Yasmin and Allegra',
  'Camila 0.35 mg daily',
  'Ich nehme L-Thyroxin Henning 75',
  'Se pauta Ceftriaxona y Amikacina. Troponina I 0,02.',
  'Tab Amlong 5 OD',
])('keeps the names of medicines and tests: %j', (text) => {
  expect(redacted(text)).toBe(text);
});

test.each([
  'I have Hashimoto and my dad has Parkinson',
  "Does Wilson's disease or Gilbert's syndrome explain it?",
  'Wells score of 2',
  "Est-ce une névralgie d'Arnold ou la maladie de Basedow ?",
  'Kann Morbus Bechterew die HRV senken?',
  'Murphy negativo, pie diabético Wagner II',
])('keeps conditions and signs that are named after people: %j', (text) => {
  expect(redacted(text)).toBe(text);
});
