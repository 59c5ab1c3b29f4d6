import { redacted } from '@/test/redaction';

test.each([
  ['try (415) 555-0142', 'try [PHONE]'],
  ['try 07700 900412', 'try [PHONE]'],
  ['essaie le 06.12.98.44.07', 'essaie le [PHONE]'],
  ['unter 0176/44129038', 'unter [PHONE]'],
  ['es el 612 44 12 90', 'es el [PHONE]'],
  ['es el +52 55 4412 9038', 'es el [PHONE]'],
  ['९८३७० ४४१२९ पर बात करें', '[PHONE] पर बात करें'],
  ['请打139-1044-1290', '请打[PHONE]'],
])('hides a phone number: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  ['it is 219-09-9999', 'it is [ID]'],
  ['it is QQ 12 34 56 C', 'it is [ID]'],
  ['voici 1 57 08 44 109 082 35', 'voici [ID]'],
  ['hier K482913775', 'hier [ID]'],
  ['es 50.482.913-K', 'es [ID]'],
  ['es ROGM850214MDFDRR04', 'es [ID]'],
  ['यह ४८१२ ७७३० ९९१५ है', 'यह [ID] है'],
  ['这是11010519780412331X', '这是[ID]'],
])('hides an identity number by its form: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  ['MRN: 48291', 'MRN: [ID]'],
  ['Member ID: YIF 804 412', 'Member ID: [ID]'],
  ['my ssn ends in 4471', 'my ssn ends in [ID]'],
  ['NHC: 5523.', 'NHC: [ID].'],
  ['住院号：20261', '住院号：[ID]'],
])('hides a record number by its label: %j', (text, sent) => {
  expect(redacted(text)).toBe(sent);
});

test.each([
  'platelets 250000',
  'viral load 1250431 copies',
  'platelets 1,50,000 hai',
  'I walked 104532 steps',
  'BP 121/79 118/77 125/80',
])('leaves a long number that is a measurement: %j', (text) => {
  expect(redacted(text)).toBe(text);
});
