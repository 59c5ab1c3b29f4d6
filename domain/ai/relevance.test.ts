import { labResult } from '@/test/labs';
import { outcomeOf } from './labSummaries';
import { relevantLabs, relevantNotes } from './relevance';

const LATEST = [
  { name: 'Sodium', value: '140', unit: 'mmol/L', range: '135-145' },
  { name: 'TSH', value: '2.1', unit: 'mIU/L', range: '0.4-4.0' },
  { name: 'LDL cholesterol', value: '94', unit: 'mg/dL', range: '<100' },
  { name: 'Ferritin', value: '11', unit: 'ng/mL', range: '15-150' },
].map(labResult);

function labsFor(question, more = {}) {
  const chosen = relevantLabs(LATEST, { question, tags: [], earlierIds: [], ...more });
  return chosen.map(({ biomarkerId }) => biomarkerId);
}

test.each([
  ['What about my ferritin?', 'ferritin'],
  ['Et ma ferritine ?', 'ferritin'],
  ['我的铁蛋白怎么样', 'ferritin'],
  ['is my ldl ok', 'ldl'],
  ['Wie geht es meiner Schilddrüse?', 'tsh'],
  ['मेरा थायरॉइड कैसा है?', 'tsh'],
  ['¿Cómo está mi colesterol?', 'ldl'],
])('%j is about %s alone', (question, id) => expect(labsFor(question)).toEqual([id]));

test('a question about sleep takes no lab result', () => {
  expect(labsFor('Na, how did I sleep?')).toEqual([]);
});

test('a question about all results takes the flagged ones first', () => {
  expect(labsFor('How is my blood work?')).toEqual(['ferritin', 'sodium', 'tsh', 'ldl']);
});

test('a complaint takes only the related results that are flagged', () => {
  expect(labsFor('Why am I so tired?', { tags: ['tired'] })).toEqual(['ferritin']);
});

test('a follow-up keeps the results of the message before', () => {
  expect(labsFor('Why?', { earlierIds: [LATEST[1].id] })).toEqual(['tsh']);
});

test('an older note gives only the tags that were asked about', () => {
  const notes = [
    { date: '2027-01-05', tags: ['stress'] },
    { date: '2026-12-01', tags: ['headache', 'alcohol'] },
    { date: '2026-11-01', tags: ['lowMood'] },
  ];
  const chosen = relevantNotes(notes, { tags: ['headache'] }, '2027-01-07');
  expect(chosen.map(({ tags }) => tags)).toEqual([['stress'], ['headache']]);
});

test.each([
  ['101', '70-99', 'slightly'],
  ['110', '70-99', 'moderately'],
  ['180', '70-99', 'far'],
  ['125', '135-145', 'far'],
  ['120', '<116', 'slightly'],
  ['90', '70-99', null],
  ['>300', '70-99', null],
])('%s against %s is outside by: %s', (value, range, distance) => {
  const result = labResult({ name: 'Glucose', unit: 'mg/dL', value, range });
  expect(outcomeOf(result, null, '2027-01-07').distance).toBe(distance);
});
