import { screen } from '@testing-library/react-native';
import { BIOMARKERS } from '@/data/biomarkers';
import { saveMedication } from '@/db/medications';
import { meanwhile, pick, press, type } from '@/test/app';
import { importFile, openLabs } from '@/test/labImport';

const GLUCOSE = { name: 'Glucose', value: '105', unit: 'mg/dL', range: '70-99' };
const VITAMIN_D = { name: 'Vitamin D', value: '34', unit: 'ng/mL' };
const ABROAD = {
  name: 'Glukose',
  value: '5,0',
  unit: 'mmol/L',
  range: '3,9-5,5',
  on: '2025-03-01',
};

async function typeGlucose(name = 'Glucose') {
  await press('Import');
  await press('Type a value');
  await type('Name', name);
  await type('Value', '105');
  await type('Unit', 'mg/dL');
  await pick('Collected on', '2026-12-14');
}

describe('the list', () => {
  test('invites an import while it is empty', async () => {
    await openLabs();
    await press('Import a report');
    expect(screen.getByRole('heading', { name: 'Import lab results' })).toBeOnTheScreen();
  });

  test('says "No lab range" where none was printed', async () => {
    await openLabs(VITAMIN_D);
    expect(await screen.findByText('No lab range')).toBeOnTheScreen();
  });

  test('is searched in any language', async () => {
    await openLabs(GLUCOSE, VITAMIN_D);
    await type('Search biomarkers', 'glycémie');
    expect(screen.getByText('Glucose')).toBeOnTheScreen();
    expect(screen.queryByText(/Vitamin D/)).toBeNull();
  });

  test('draws only the first of many biomarkers', async () => {
    await openLabs(...BIOMARKERS.map(({ names, unit }) => ({ name: names.en, value: '1', unit })));
    expect((await screen.findAllByText('No lab range')).length).toBeLessThan(20);
  });

  test('takes in a waiting result once it is kept as printed', async () => {
    await openLabs({ name: 'Ferritin', value: '11', unit: 'nq/rnL', confirmed: false });
    await press('Ferritin');
    await press('Keep as printed');
    await press('Save');
    expect(await screen.findByText('1 biomarker')).toBeOnTheScreen();
  });
});

describe('a typed value', () => {
  test('can take its name from a suggestion', async () => {
    await openLabs();
    await typeGlucose('gluco');
    await press('Glucose');
    await press('Save');
    expect(await screen.findByText('Blood sugar')).toBeOnTheScreen();
  });

  test('is asked about when it is already saved', async () => {
    await openLabs(GLUCOSE);
    await typeGlucose();
    await press('Save');
    expect(await screen.findByText(/same biomarker, date and value/)).toBeOnTheScreen();
  });

  test('is not thrown away without a question', async () => {
    await openLabs();
    await typeGlucose();
    await press('Close');
    await press('Keep editing');
    expect(screen.getByLabelText('Value')).toHaveDisplayValue('105');
  });
});

describe('a biomarker', () => {
  test('shows an earlier result in the latest unit, beside what was printed', async () => {
    await openLabs(GLUCOSE, ABROAD);
    await press('Glucose');
    const row = await screen.findByRole('button', { name: 'Mar 1, 2025' });
    expect(row).toHaveTextContent(/Range 70–99.*Printed as 5\.0 mmol\/L.*90/);
  });

  test('says how far the latest result has moved', async () => {
    await openLabs(GLUCOSE, ABROAD);
    await press('Glucose');
    expect(await screen.findByText('Up 15 since Mar 1, 2025 · Lab range 70–99')).toBeOnTheScreen();
  });

  test('marks where a medication started', async () => {
    const { db } = await openLabs(GLUCOSE, ABROAD);
    const medication = { id: '1', name: 'Metformin', dose: '', frequency: '', explanation: null };
    await meanwhile(() =>
      saveMedication(db, { ...medication, startedOn: '2026-01-05', stoppedOn: null }),
    );
    await press('Glucose');
    expect(await screen.findByText(/Started Metformin, Jan 5, 2026/)).toBeOnTheScreen();
  });

  test('flags a result again when it is edited', async () => {
    await openLabs(GLUCOSE);
    await press('Glucose');
    await press('Dec 14, 2026');
    await type('Value', '65');
    await press('Save');
    expect(await screen.findByRole('button', { name: 'Low' })).toHaveTextContent(/65/);
  });

  test('gives a new result its name and unit, but never its range', async () => {
    await openLabs(GLUCOSE);
    await press('Glucose');
    await press('Add a result');
    await type('Value', '92');
    await pick('Collected on', '2027-01-02');
    await press('Save');
    await screen.findByText(/^2 results since/);
    expect(screen.getByRole('button', { name: 'Jan 2, 2027' })).toHaveTextContent(
      /92.*No lab range/,
    );
  });

  test('says so when its last result is deleted', async () => {
    await openLabs(GLUCOSE);
    await press('Glucose');
    await press('Dec 14, 2026');
    await press('Delete');
    await press('Delete');
    expect(await screen.findByText('No results left here')).toBeOnTheScreen();
  });
});

test('a saved report can be opened again, down to its source', async () => {
  const csv = 'Date,Test,Value,Unit\n2026-12-14,Glucose,105,mg/dL';
  await importFile(await openLabs(), 'labs.csv', csv);
  await press('Save 1 value');
  await press('Reports');
  await press('December 14, 2026');
  await press('View source');
  expect(await screen.findByText(/2026-12-14,Glucose,105/)).toBeOnTheScreen();
});
