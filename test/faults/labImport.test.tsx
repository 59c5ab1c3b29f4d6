import { fireEvent, screen } from '@testing-library/react-native';
import { labResults, sourceDocuments } from '@/db/schema/labs';
import { MAX_FILE_BYTES } from '@/domain/labs/refusal';
import { clearUnfinishedImports } from '@/workflows/labs/sourceFiles';
import { meanwhile, press } from '../app';
import { pdfOf } from '../documents/pdfOf';
import type { FakeServices } from '../fakes/services';
import { GLUCOSE_LINE, importFile, importPhoto, LDL_LINE, openLabs, reportOf } from '../labImport';

const NOTHING = { results: 0, documents: 0, files: 0 };
const THE_IMPORT = { results: 2, documents: 1, files: 1 };

async function stored({ db, files }: FakeServices) {
  return {
    results: await db.$count(labResults),
    documents: await db.$count(sourceDocuments),
    files: files.contents.size,
  };
}

async function review() {
  const services = await openLabs();
  await importPhoto(services, reportOf([GLUCOSE_LINE, LDL_LINE]));
  return services;
}

function fillDiskAt({ sqlite }: FakeServices, table: string) {
  sqlite.onStatement = (sql) => {
    if (!sql.startsWith(`insert into "${table}"`)) return;
    sqlite.onStatement = () => undefined;
    throw new Error('database or disk is full');
  };
}

test('a picker that fails says so', async () => {
  const services = await openLabs();
  jest.spyOn(services.picker, 'pickFile').mockRejectedValueOnce(new Error('No activity found'));
  await importFile(services, 'report.pdf', '');
  expect(await screen.findByText(/That didn’t work/)).toBeOnTheScreen();
});

test.each([
  ['empty', 'report.pdf', () => '', /is empty/],
  ['damaged', 'report.pdf', () => '%PDF-1.4 cut short', /damaged/],
  ['unrelated', 'menu.pdf', () => pdfOf(['Soup of the day']), /No lab results were found/],
  ['oversized', 'export.csv', () => new Uint8Array(MAX_FILE_BYTES + 1), /larger than 50 MB/],
  ['too long', 'report.pdf', () => pdfOf(Array(201).fill('')), /more than 200 pages/],
])('a file that is %s is refused with its cause', async (_kind, name, contents, cause) => {
  await importFile(await openLabs(), name, contents());
  expect(await screen.findByText(cause)).toBeOnTheScreen();
});

test('a refused file is not left in the cache', async () => {
  const services = await openLabs();
  await importFile(services, 'report.pdf', '%PDF-1.4 cut short');
  await screen.findByText(/damaged/);
  expect(services.cache.contents.size).toBe(0);
});

test('an unexpected failure in reading goes back to the choice of source', async () => {
  const services = await openLabs();
  jest.spyOn(services.cache, 'size').mockRejectedValueOnce(new Error('Input/output error'));
  await importFile(services, 'report.pdf', pdfOf([GLUCOSE_LINE]));
  await screen.findByText(/That didn’t work/);
  expect(screen.getByRole('button', { name: 'Take a photo' })).toBeOnTheScreen();
});

test.each([
  [
    'the source is copied',
    ({ files }: FakeServices) =>
      jest.spyOn(files, 'write').mockRejectedValueOnce(new Error('ENOSPC')),
  ],
  ['the document is recorded', (services: FakeServices) => fillDiskAt(services, 'sourceDocuments')],
  ['the results are recorded', (services: FakeServices) => fillDiskAt(services, 'labResults')],
])('a disk that fills up as %s leaves nothing half saved', async (_step, fillDisk) => {
  const services = await review();
  fillDisk(services);
  await press('Save 2 values');
  await screen.findByText(/out of space/);
  expect(await stored(services)).toEqual(NOTHING);
});

test('a save that failed can be tried again', async () => {
  const services = await review();
  fillDiskAt(services, 'labResults');
  await press('Save 2 values');
  await screen.findByText(/out of space/);
  await press('Save 2 values');
  await screen.findByText('2 biomarkers');
  expect(await stored(services)).toEqual(THE_IMPORT);
});

test('a double tap on Save saves once', async () => {
  const services = await review();
  const save = screen.getByRole('button', { name: 'Save 2 values' });
  await meanwhile(() => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  await screen.findByText('2 biomarkers');
  expect(await stored(services)).toEqual(THE_IMPORT);
});

test('the next launch clears what a killed import left, and keeps saved sources', async () => {
  const services = await review();
  await press('Save 2 values');
  await screen.findByText('2 biomarkers');
  await services.files.write('sources/never-recorded/001.pdf', new Uint8Array(1));
  await services.cache.write('picked/report.pdf', new Uint8Array(1));

  await clearUnfinishedImports(services);
  expect(await stored(services)).toEqual(THE_IMPORT);
  expect(services.cache.contents.size).toBe(0);
});
