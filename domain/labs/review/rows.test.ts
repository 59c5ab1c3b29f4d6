import { toCandidates } from '../candidates';
import type { PrintedRow } from '../types';
import { chooseDayOrder, confirmGuessedDates, setAllDates, setMissingDates } from './dates';
import {
  addRow,
  countAlike,
  finishReview,
  fixAlike,
  reviseRow,
  startReview,
  tally,
  toggle,
  type ReviewRow,
} from './rows';

const GLUCOSE = { name: 'Glucose', value: '90', unit: 'mg/dL', dates: ['2026-03-01'] };

const review = (...rows: Partial<PrintedRow>[]) =>
  startReview(toCandidates(rows.map((row) => ({ ...GLUCOSE, ...row }))), '2027-01-07');

const saved = (rows: ReviewRow[], field: 'name' | 'value' | 'unit' | 'collectedOn') =>
  finishReview(rows)?.map((result) => result[field]);

test('doubtful rows come first', () => {
  expect(saved(review({}, { name: 'Ferritin', unit: 'nq/rnL' }), 'name')).toEqual([
    'Ferritin',
    'Glucose',
  ]);
});

test('an unticked row is not saved', () => {
  expect(saved(toggle(review({}, { name: 'LDL' }), 0, 'included'), 'name')).toEqual(['LDL']);
});

test('an unticked row asks no questions', () => {
  expect(tally(toggle(review({ dates: [] }, {}), 0, 'included')).obstacle).toBeNull();
});

test('one row without a date holds the whole import back', () => {
  expect(finishReview(review({}, { dates: [] }))).toBeNull();
});

test('a date for the undated rows leaves the dated ones alone', () => {
  const rows = setMissingDates(review({}, { dates: [] }), '2026-04-02');
  expect(saved(rows, 'collectedOn')).toEqual(['2026-03-01', '2026-04-02']);
});

test('one date can be given to all rows', () => {
  const rows = setAllDates(review({}, { dates: [] }), '2026-04-02');
  expect(saved(rows, 'collectedOn')).toEqual(['2026-04-02', '2026-04-02']);
});

test('a report date is saved only once it is confirmed', () => {
  const rows = review({ doubts: ['guessedDate'] });
  expect(tally(rows).obstacle).toBe('date');
  expect(saved(confirmGuessedDates(rows), 'collectedOn')).toEqual(['2026-03-01']);
});

test('a date in the future is asked about', () => {
  expect(tally(review({ dates: ['2028-03-01'] })).obstacle).toBe('date');
});

test('one answer about day and month settles every date of the document', () => {
  const rows = review(
    { dates: ['2025-03-11', '2025-11-03'] },
    { dates: ['2025-05-04', '2025-04-05'] },
  );
  expect(saved(chooseDayOrder(rows, 0), 'collectedOn')).toEqual(['2025-03-11', '2025-05-04']);
});

test('one answer about a number settles every number of the document', () => {
  const rows = review({ value: '1,020' }, { value: '2,500' });
  expect(saved(reviseRow(rows, rows[0]!, { readingChoice: 1 }), 'value')).toEqual([1.02, 2.5]);
});

test('a unit given to one row can be given to the others of its column', () => {
  const unitless = review({ unit: '' }, { unit: '' }, { name: 'LDL', unit: '' });
  const rows = reviseRow(unitless, unitless[0]!, { unit: 'mg/dL' });
  expect(countAlike(rows, rows[0]!)).toBe(1);
  expect(saved(fixAlike(rows, rows[0]!), 'unit')).toEqual(['mg/dL', 'mg/dL', '']);
});

test('an added row takes the date of the document', () => {
  const added = addRow(review({}));
  const rows = reviseRow(added, added[1]!, { name: 'INR', value: '1.1' });
  expect(saved(rows, 'collectedOn')).toEqual(['2026-03-01', '2026-03-01']);
});

test('an added row that is left empty is ignored', () => {
  expect(saved(addRow(review({})), 'name')).toEqual(['Glucose']);
});
