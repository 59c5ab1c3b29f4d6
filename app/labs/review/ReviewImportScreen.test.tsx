import { screen, waitFor } from '@testing-library/react-native';
import { readTimeline } from '@/db/labResults';
import { pick, press, type } from '@/test/app';
import { pdfOf } from '@/test/documents/pdfOf';
import {
  GLUCOSE_LINE,
  importFile,
  importPhoto,
  LDL_LINE,
  openLabs,
  reportOf,
} from '@/test/labImport';
import * as words from '../words';

const MISREAD_UNIT = 'Date,Test,Value,Unit,Range\n2026-12-14,Ferritin,11,nq/rnL,15-150';
const SAVED_GLUCOSE = { name: 'Glucose', value: '105', unit: 'mg/dL', on: '2026-12-14' };

async function saveAndFind(name: string) {
  await press(/^Save \d/);
  await screen.findByText(/^\d+ biomarker/);
  return screen.getByRole('button', { name });
}

test('a doubtful row shows its reason and its source line', async () => {
  await importFile(await openLabs(), 'labs.csv', MISREAD_UNIT);
  expect(await screen.findByText(/This unit could not be read/)).toBeOnTheScreen();
  expect(screen.getByText(/In the file: .*Ferritin/)).toBeOnTheScreen();
});

test('a row saved with an unreadable unit awaits review, outside the biomarkers', async () => {
  await importFile(await openLabs(), 'labs.csv', MISREAD_UNIT);
  await press('Save 1 value');
  expect(await screen.findByText('Awaiting review')).toBeOnTheScreen();
  expect(screen.queryByText('1 biomarker')).toBeNull();
});

test('a fixed unit is saved', async () => {
  await importFile(await openLabs(), 'labs.csv', MISREAD_UNIT);
  await type('Unit', 'ng/mL');
  expect(await saveAndFind('Ferritin')).toHaveTextContent(/11 ng\/mL.*Low/);
});

test('a row that raised no doubt can be edited too', async () => {
  await importPhoto(await openLabs(), reportOf([GLUCOSE_LINE]));
  await press('Glucose');
  await type('Value', '95');
  expect(await saveAndFind('Glucose')).toHaveTextContent(/95 mg\/dL.*In range/);
});

test('an unticked row is left out', async () => {
  await importPhoto(await openLabs(), reportOf([GLUCOSE_LINE, LDL_LINE]));
  await press('Glucose', 'checkbox');
  await saveAndFind('LDL cholesterol');
  expect(screen.queryByText('Glucose')).toBeNull();
});

test('a missed row can be added', async () => {
  await importPhoto(await openLabs(), reportOf([GLUCOSE_LINE]));
  await press('Add a missed value');
  await type('Name', 'TSH');
  await type('Value', '2,1');
  await type('Unit', 'mIU/L');
  expect(await saveAndFind('TSH')).toHaveTextContent(/Dec 14, 2026.*2\.1 mIU\/L/);
});

test('a report with no date cannot be saved until it is given one', async () => {
  await importPhoto(await openLabs(), reportOf([GLUCOSE_LINE], ''));
  expect(screen.getByRole('button', { name: 'Save 1 value' })).toBeDisabled();
  await pick('One date for all values', '2026-03-01');
  expect(await saveAndFind('Glucose')).toHaveTextContent(/Mar 1, 2026/);
});

test('11/3/2025 with no other clue is asked about', async () => {
  await importPhoto(await openLabs(), reportOf([GLUCOSE_LINE], 'Collected: 11/3/2025'));
  await press('March 11, 2025', 'radio');
  expect(await saveAndFind('Glucose')).toHaveTextContent(/Mar 11, 2025/);
});

test('1,020 with no other clue is asked about', async () => {
  await importFile(
    await openLabs(),
    'labs.csv',
    'Date\tTest\tValue\tUnit\n2026-12-14\tTSH\t1,020\tmIU/L',
  );
  await press('1.02 mIU/L', 'radio');
  expect(await saveAndFind('TSH')).toHaveTextContent(/1\.020 mIU\/L/);
});

test.each([
  ['Skip the duplicate', 1],
  ['Save anyway', 2],
])('"%s" leaves %i of a result that was already saved', async (answer, count) => {
  const services = await openLabs(SAVED_GLUCOSE);
  await importPhoto(services, reportOf([GLUCOSE_LINE, LDL_LINE]));
  await press('Save 2 values');
  await press(answer);
  await screen.findByText('2 biomarkers');
  expect(await readTimeline(services.db, 'glucose')).toHaveLength(count);
});

test('a report of nothing but skipped duplicates is not kept', async () => {
  const services = await openLabs(SAVED_GLUCOSE);
  await importPhoto(services, reportOf([GLUCOSE_LINE]));
  await press('Save 1 value');
  await press('Skip the duplicate');
  await screen.findByText('Nothing new to save');
  expect(services.files.contents.size).toBe(0);
});

test('looking at the source and then discarding the import leaves nothing in the cache', async () => {
  const services = await openLabs();
  await importFile(services, 'report.pdf', pdfOf([reportOf([GLUCOSE_LINE])]));
  await press('View source');
  await screen.findByLabelText('Page 1 of 1');
  await press('Back');
  await press('Back');
  await press('Discard');
  await waitFor(() => expect(services.cache.contents.size).toBe(0));
});

test('typing redraws only its own row', async () => {
  await importPhoto(await openLabs(), reportOf([GLUCOSE_LINE, LDL_LINE]));
  await press('Glucose');
  // Each row words its range once every time that it is drawn.
  const drawn = jest.spyOn(words, 'describeRange');
  await type('Value', '95');
  expect(drawn.mock.calls.map(([{ value }]) => value)).toEqual([95]);
});
