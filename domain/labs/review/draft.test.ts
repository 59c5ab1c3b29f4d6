import { toCandidates } from '../candidates';
import type { PrintedRow } from '../types';
import { finishDraft, ownDoubts, revise, startDraft } from './draft';

const FERRITIN = { name: 'Ferritin', value: '11', unit: 'nq/rnL', range: '15-150' };

function read(row: Omit<PrintedRow, 'dates'>) {
  return startDraft(toCandidates([{ dates: ['2026-03-01'], ...row }])[0]);
}

const typed = (value: string, unit = 'mmol/L') =>
  revise(startDraft(), { name: 'Glucose', value, unit, date: '2026-03-01' });

test('a row with an unreadable unit stays unconfirmed, with its reason', () => {
  expect(finishDraft(read(FERRITIN))).toMatchObject({
    confirmed: false,
    review: { doubts: ['unreadableUnit'] },
  });
});

test('fixing the unit confirms the row', () => {
  expect(finishDraft(revise(read(FERRITIN), { unit: 'ng/mL' }))?.confirmed).toBe(true);
});

test('keeping the unit as printed confirms the row', () => {
  const kept = revise(read(FERRITIN), { accepted: true });
  expect(finishDraft(kept)).toMatchObject({ unit: 'nq/rnL', confirmed: true });
});

test('another unreadable unit is doubted again after one was kept', () => {
  const kept = revise(read(FERRITIN), { accepted: true });
  expect(ownDoubts(revise(kept, { unit: 'xyz' }))).toEqual(['unreadableUnit']);
});

test('fixing a misread value brings out the doubt about its unit', () => {
  const misread = read({ ...FERRITIN, value: '1O.5' });
  expect(ownDoubts(revise(misread, { value: '10.5' }))).toEqual(['unreadableUnit']);
});

test.each(['6,4', '6.4'])('typing "%s" gives 6.4', (value) => {
  expect(finishDraft(typed(value))?.value).toBe(6.4);
});

test('a typed number with two readings is not saved until one is chosen', () => {
  expect(finishDraft(typed('6,100'))).toBeNull();
  expect(finishDraft(revise(typed('6,100'), { readingChoice: 1 }))?.value).toBe(6.1);
});

test('a unit typed with the value replaces the one in its field', () => {
  expect(finishDraft(typed('5.5 mmol/L', 'mg/dL'))).toMatchObject({ value: 5.5, unit: 'mmol/L' });
});

test('a typed result is not given a date that nobody chose', () => {
  expect(finishDraft(revise(startDraft(), { name: 'INR', value: '1.1' }))).toBeNull();
});

test('an emptied value cannot be saved', () => {
  expect(finishDraft(revise(read(FERRITIN), { value: ' ' }))).toBeNull();
});

test('fixing the unit keeps the numbers as their document settled them', () => {
  const row = read({ ...FERRITIN, value: '1,020', range: '15-1,500', numberStyle: 'point' });
  expect(finishDraft(revise(row, { unit: 'ng/mL' }))).toMatchObject({
    value: 1020,
    rangeHigh: 1500,
  });
});

test('the decimal mark of a printed range does not decide how a typed value reads', () => {
  const row = read({ name: 'TSH', value: '2,1', unit: 'mIU/L', range: '0,4-4,0' });
  expect(ownDoubts(revise(row, { value: '2.150' }))).toEqual(['ambiguousNumber']);
});

test('fixing the name of a urine test keeps it a urine test', () => {
  const row = read({ name: 'Glcs', value: '15', unit: 'mg/dL', section: 'Urinalysis' });
  expect(finishDraft(revise(row, { name: 'Glucose' }))?.biomarkerId).toBe('urineGlucose');
});

test('a blood test that was taken for a urine test can be put right', () => {
  const row = read({ name: 'Glucose', value: '90', unit: 'mg/dL', section: 'Urinalysis' });
  expect(finishDraft(revise(row, { specimen: 'blood' }))?.biomarkerId).toBe('glucose');
});

test('a result known only by its code stays on its timeline when its unit is fixed', () => {
  const row = read({ name: 'Panel item 4', value: '90', unit: 'rng/dL', loinc: '2345-7' });
  expect(finishDraft(revise(row, { unit: 'mg/dL' }))?.biomarkerId).toBe('glucose');
});
