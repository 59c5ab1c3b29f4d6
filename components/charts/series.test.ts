import { createScales, spacedApart, unbrokenRuns } from './series';

const box = { left: 0, right: 100, top: 0, bottom: 50 };
const on = (date) => ({ date, value: 1 });

test('places dates by the time between them', () => {
  expect(createScales('2026-01-01', '2026-01-11', [1], box).x('2026-01-02')).toBe(10);
});

test('centres a single reading', () => {
  const { x, y } = createScales('2026-01-01', '2026-01-01', [5], box);
  expect([x('2026-01-01'), y(5)]).toEqual([50, 25]);
});

test('leaves a missing day as a gap in a daily line', () => {
  const runs = unbrokenRuns(['2026-01-01', '2026-01-02', '2026-01-04'].map(on), 1);
  expect(runs.map((run) => run.length)).toEqual([2, 1]);
});

test('drops a label that would overlap an earlier one', () => {
  expect(spacedApart([70, 99, 101, 130], (value) => value, 10)).toEqual([70, 99, 130]);
});
