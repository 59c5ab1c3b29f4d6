import { zoneNamed } from '@/test/fakes/clock';
import { createFormatter } from './format';

const losAngeles = zoneNamed('America/Los_Angeles');

test('keeps 1 March as 1 March west of Greenwich', () => {
  expect(createFormatter('en', 'US', losAngeles).date('2026-03-01')).toBe('Mar 1, 2026');
});

test("orders a date by the region's habit", () => {
  expect(createFormatter('en', 'GB', losAngeles).date('2026-03-01')).toBe('1 Mar 2026');
});

test("shows an instant in the phone's zone", () => {
  expect(createFormatter('de', 'DE', losAngeles).moment('2026-03-01T02:30:00Z')).toBe(
    '28. Feb. 2026, 18:30',
  );
});

test("writes decimals with the language's separator", () => {
  expect(createFormatter('fr', 'FR', losAngeles).number(5.54, 1)).toBe('5,5');
});
