import { labResult } from '@/test/labs';
import { groupTimelines, searchTimelines, type Timeline } from './groups';

const timelines = ['Zorbulin', 'LDL', 'Glucose'].map((name): Timeline => [
  labResult({ name, value: '90', unit: 'mg/dL' }),
]);

const found = (query: string) => searchTimelines(timelines, query).map(([{ name }]) => name);

test('groups follow the catalogue, and unknown names come last', () => {
  expect(groupTimelines(timelines).map(({ group }) => group)).toEqual([
    'metabolic',
    'lipids',
    'other',
  ]);
});

test.each(['gluc', 'Glukose', 'glycemie', '葡萄糖'])('"%s" finds glucose', (query) => {
  expect(found(query)).toEqual(['Glucose']);
});

test('a name outside the catalogue is found as it was printed', () => {
  expect(found(' ZORB')).toEqual(['Zorbulin']);
});
