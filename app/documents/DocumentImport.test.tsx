import { screen, waitFor } from '@testing-library/react-native';
import { meanwhile, press, type } from '@/test/app';
import { pdfOf } from '@/test/documents/pdfOf';
import { photoOf } from '@/test/fakes/documents';
import { GLUCOSE_LINE, importFile, LDL_LINE, openLabs, reportOf } from '@/test/labImport';

const REPORT = reportOf([GLUCOSE_LINE]);

async function photograph(...pages: string[]) {
  const services = await openLabs();
  await press('Import');
  for (const [index, page] of pages.entries()) {
    services.picker.willPick('page.jpg', photoOf(page));
    await press(index === 0 ? 'Take a photo' : 'Add a page');
  }
  return services;
}

async function importLockedPdf() {
  const services = await openLabs();
  await importFile(services, 'locked.pdf', pdfOf([REPORT], { password: 'secret' }));
  await screen.findByLabelText('Password');
  return services;
}

test('a picture can come from the files when photo access is denied', async () => {
  const { picker } = await openLabs();
  picker.denyPhotos();
  picker.willPick('scan.JPG', photoOf(REPORT));
  await press('Import');
  await press('Take a photo');
  await press('Import a file');
  expect(await screen.findByText('1 value found')).toBeOnTheScreen();
});

test('several photographed pages are read together', async () => {
  await photograph(REPORT, reportOf([LDL_LINE]));
  await press('Read 2 pages');
  expect(await screen.findByText('2 values found')).toBeOnTheScreen();
});

test('a photographed page can be removed', async () => {
  const { cache } = await photograph(REPORT, 'A thumb');
  await press('Remove page 2');
  expect([...cache.contents.values()]).toEqual([photoOf(REPORT)]);
});

test('abandoned photos are not left in the cache', async () => {
  const { cache } = await photograph(REPORT);
  await press('Close');
  await press('Discard');
  expect(cache.contents.size).toBe(0);
});

test('cancelling stops the reading after the page in hand', async () => {
  const { cache, documents } = await photograph(REPORT, REPORT, REPORT);
  let finishPage = () => {};
  const recognise = jest
    .spyOn(documents, 'recogniseText')
    .mockImplementation(() => new Promise((resolve) => (finishPage = () => resolve([]))));
  await press('Read 3 pages');
  await waitFor(() => expect(recognise).toHaveBeenCalled());
  await press('Cancel');
  await meanwhile(() => finishPage());

  await waitFor(() => expect(cache.contents.size).toBe(0));
  expect(recognise).toHaveBeenCalledTimes(1);
});

test('progress is shown by page', async () => {
  const { documents } = await photograph(REPORT, REPORT, REPORT);
  jest
    .spyOn(documents, 'recogniseText')
    .mockResolvedValueOnce([])
    .mockReturnValue(new Promise(() => {}));
  await press('Read 3 pages');
  expect(await screen.findByRole('progressbar', { name: 'Page 2 of 3' })).toBeOnTheScreen();
});

test('a wrong password is asked for again, and the right one opens the PDF', async () => {
  await importLockedPdf();
  await type('Password', 'guess');
  await press('Unlock');
  await screen.findByText('That password didn’t open it.');
  await type('Password', 'secret');
  await press('Unlock');
  expect(await screen.findByText('1 value found')).toBeOnTheScreen();
});

test('giving up on the password removes the picked copy', async () => {
  const { cache } = await importLockedPdf();
  await press('Close');
  await waitFor(() => expect(cache.contents.size).toBe(0));
});

test('a refusal offers typing the value', async () => {
  await importFile(await openLabs(), 'report.pdf', '');
  await screen.findByText(/is empty/);
  await press('Type a value');
  expect(await screen.findByLabelText('Value')).toBeOnTheScreen();
});
