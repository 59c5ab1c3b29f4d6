import { labResult, type Printed } from '@/test/labs';
import { medicationEvents } from './medicationEvents';
import { rangeSteps, toSeries, trendLine } from './series';

const glucose = (on: string, value: string, cells: Partial<Printed> = {}) =>
  labResult({ name: 'Glucose', unit: 'mg/dL', range: '70-99', on, value, ...cells });

const pointsOf = (...oldestFirst) => toSeries(oldestFirst.reverse())[0]!.points;

test('value and range are converted together, to the unit of the latest result', () => {
  const [earlier] = pointsOf(
    glucose('2025-01-01', '90'),
    glucose('2026-01-01', '5.4', { unit: 'mmol/L', range: '3.9-5.6' }),
  );
  expect(earlier?.result).toMatchObject({
    value: 5,
    unit: 'mmol/L',
    rangeLow: 3.9,
    rangeHigh: 5.5,
  });
});

test('a result keeps its flag when converting rounds it onto a bound', () => {
  const [earlier] = pointsOf(
    glucose('2025-01-01', '101', { range: '70-100' }),
    glucose('2026-01-01', '5.4', { unit: 'mmol/L' }),
  );
  expect(earlier).toMatchObject({ flag: 'high', result: { value: 5.6, rangeHigh: 5.6 } });
});

test('units with no known conversion make separate series', () => {
  const inUnit = (unit: string) => labResult({ name: 'Lipoprotein (a)', value: '20', unit });
  const series = toSeries([inUnit('nmol/L'), inUnit('mg/dL'), inUnit('nmol/L')]);
  expect(series.map(({ unit, points }) => [unit, points.length])).toEqual([
    ['nmol/L', 2],
    ['mg/dL', 1],
  ]);
});

test('a result in words is not charted', () => {
  expect(toSeries([glucose('2026-01-01', 'Negative')])).toEqual([]);
});

test('results with the same range share one band', () => {
  const points = pointsOf(glucose('2026-01-01', '90'), glucose('2026-01-21', '95'));
  expect(rangeSteps(points)).toEqual([{ low: 70, high: 99 }]);
});

test('the band steps halfway between laboratories that differ', () => {
  const points = pointsOf(
    glucose('2026-01-01', '90'),
    glucose('2026-01-21', '95', { range: '74-106' }),
  );
  expect(rangeSteps(points)).toEqual([
    { to: '2026-01-11', low: 70, high: 99 },
    { from: '2026-01-11', low: 74, high: 106 },
  ]);
});

test('a result with no range borrows none', () => {
  const points = pointsOf(glucose('2026-01-01', '90'), glucose('2026-01-21', '95', { range: '' }));
  expect(rangeSteps(points)).toEqual([{ to: '2026-01-11', low: 70, high: 99 }]);
});

test('the trend follows time, not the order of the results', () => {
  const points = pointsOf(
    glucose('2026-01-01', '80'),
    glucose('2026-01-02', '81'),
    glucose('2026-01-21', '100'),
  );
  expect(trendLine(points)).toEqual([
    { date: '2026-01-01', value: expect.closeTo(80) },
    { date: '2026-01-21', value: expect.closeTo(100) },
  ]);
});

test('a trend needs exact values on three dates', () => {
  const points = pointsOf(
    glucose('2026-01-01', '80'),
    glucose('2026-02-01', '<40'),
    glucose('2026-03-01', '100'),
  );
  expect(trendLine(points)).toBeUndefined();
});

test('a medication is marked only where it starts or stops within the chart', () => {
  const points = pointsOf(glucose('2025-01-01', '90'), glucose('2026-01-01', '95'));
  const medication = { id: '1', name: 'Metformin', dose: '', frequency: '', explanation: null };
  const dates = { startedOn: '2024-05-01', stoppedOn: '2025-06-01' };
  expect(medicationEvents([{ ...medication, ...dates }], points)).toEqual([
    { date: '2025-06-01', name: 'Metformin', kind: 'stopped' },
  ]);
});
