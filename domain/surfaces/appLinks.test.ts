import { destinationOf } from './appLinks';

it.each([
  ['nadilo://today', 'today'],
  ['nadilo://visit-prep', 'visitPrep'],
  ['nadilo://privacy', 'privacy'],
  ['Nadilo://Visit-Prep/', 'visitPrep'],
  ['nadilo:///today', 'today'],
  ['nadilo://visit-prep?reason=cough&send=1', 'visitPrep'],
])('%s leads to %s', (url, destination) => {
  expect(destinationOf(url)).toBe(destination);
});

it.each([
  '',
  'nadilo://',
  'nadilo://settings',
  'nadilo://today/delete',
  'https://links.example/today',
])('%p leads nowhere', (url) => {
  expect(destinationOf(url)).toBeNull();
});
