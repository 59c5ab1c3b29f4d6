import { labResult } from '@/test/labs';
import { changeSince } from './change';

const glucose = (value: string, unit = 'mg/dL') => labResult({ name: 'Glucose', value, unit });

test('a higher result is up by the difference', () => {
  expect(changeSince(glucose('105'), glucose('97'))).toMatchObject({ direction: 'up', amount: 8 });
});

test('the difference has no more decimals than were printed', () => {
  const change = changeSince(glucose('5.2', 'mmol/L'), glucose('5.5', 'mmol/L'));
  expect(change).toMatchObject({ direction: 'down', amount: 0.3 });
});

test('the same amount in another unit is no change', () => {
  expect(changeSince(glucose('5.0', 'mmol/L'), glucose('90'))?.direction).toBe('same');
});

test('a first result has no direction', () => {
  expect(changeSince(glucose('90'), undefined)).toBeNull();
});

test.each(['<40', 'Negative'])('nothing is compared with "%s"', (value) => {
  expect(changeSince(glucose('90'), glucose(value))).toBeNull();
});

test('units with no known conversion are not compared', () => {
  const inUnit = (unit: string) => labResult({ name: 'Lipoprotein (a)', value: '20', unit });
  expect(changeSince(inUnit('nmol/L'), inUnit('mg/dL'))).toBeNull();
});
