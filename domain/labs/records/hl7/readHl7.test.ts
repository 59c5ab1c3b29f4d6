import { HL7_GLUCOSE, HL7_ORDER, hl7Message, read, refusalOf } from '@/test/labRecords';

const ordered = (...segments: string[]) => hl7Message([HL7_ORDER, ...segments]);
const glucose = ordered(HL7_GLUCOSE);

test('reads a result and dates it by its order', () => {
  expect(read(glucose)).toMatchObject([
    { biomarkerId: 'glucose', value: 105, rangeHigh: 99, collectedOn: '2026-03-01', doubts: [] },
  ]);
});

test.each([
  ['OBX|1|SN|^TSH||<^0.1|mIU/L', { comparator: '<', value: 0.1 }],
  ['OBX|1|SN|^ANA||^1^:^160', { textValue: '1:160' }],
  ['OBX|1|CWE|^Nitrite||260385009^Negative^SCT', { textValue: 'Negative' }],
  ['OBX|1|NM|^WBC||6.1|10\\S\\9/L', { unit: '10^9/L' }],
  ['OBX|1|NM|^WBC||6.1|10^9/L', { unit: '10^9/L' }],
  ['OBX|1|NM|17^Zucker^L^2345-7^^LN||105|mg/dL', { biomarkerId: 'glucose' }],
])('reads %s', (segment, expected) => {
  expect(read(ordered(segment))).toMatchObject([expected]);
});

test.each([
  ['other line ends', glucose.replaceAll('\r', '\r\n')],
  ['other delimiters', glucose.replaceAll('|', '#').replaceAll('^', '$')],
  ['the framing of the wire', `\v${glucose}\x1c\r`],
  ['a batch header', `FHS|^~\\&\r${glucose}FTS|1`],
])('reads the same from a message with %s', (_, variant) => {
  expect(read(variant)).toEqual(read(glucose));
});

test('takes the specimen from the segment after the results', () => {
  expect(read(ordered('OBX|1|NM|^Glucose||15|mg/dL', 'SPM|1|||UR'))[0]?.specimen).toBe('urine');
});

test("offers the message's date only as a guess", () => {
  expect(read(hl7Message([HL7_GLUCOSE]))[0]?.doubts).toEqual(['guessedDate']);
});

test('keeps only the correction that a later message makes', () => {
  expect(read(glucose + glucose.replace('105', '95'))).toMatchObject([{ value: 95 }]);
});

test.each([
  ['a result that a later message withdraws', glucose + glucose.replace('|||F', '|||W')],
  ['an attachment', ordered('OBX|1|ED|^Report||^application^pdf^Base64^JVBERi0=')],
  ['a message that is not about results', glucose.replace('ORU^R01', 'ADT^A01')],
])('leaves out %s', (_, message) => {
  expect(refusalOf(message)).toBe('unrelated');
});

test('refuses a message that was cut inside a number', () => {
  expect(refusalOf(glucose.slice(0, glucose.indexOf('105') + 2))).toBe('damaged');
});
