import { screen } from '@testing-library/react-native';
import { listMedications, saveMedication } from '@/db/medications';
import { createConnectedServices } from '@/test/ai';
import { openApp, openTab, pick, press, type } from '@/test/app';

const ZINC = { id: 'zinc', name: 'Zinc', dose: '10 mg', frequency: '', explanation: 'A mineral.' };

async function openMedications(...stored) {
  const services = await createConnectedServices();
  for (const medication of stored) await saveMedication(services.db, medication);
  await openApp(services);
  await openTab('Prepare');
  await press('Medication Review');
  return services;
}

test('an added medication is listed', async () => {
  await openMedications();
  await press('Add a medication');
  await type('Name', 'Metformin');
  await type('Dose', '500 mg');
  await type('How often', '1-0-1');
  await pick('Start date \\(optional\\)', '2026-03-01');
  await press('Save');
  expect(await screen.findByText('500 mg · 1-0-1 · from Mar 1, 2026')).toBeOnTheScreen();
});

test('a stop before the start can’t be saved', async () => {
  await openMedications({ ...ZINC, startedOn: '2026-03-01' });
  await press('Zinc');
  await pick('Stop date \\(optional\\)', '2026-02-01');
  expect(screen.getByText('The stop date is before the start date.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('removing a date keeps the explanation', async () => {
  const { db } = await openMedications({ ...ZINC, startedOn: '2026-03-01' });
  await press('Zinc');
  await press('Clear: Start date (optional)');
  await press('Save');
  expect(await listMedications(db)).toMatchObject([{ startedOn: null, explanation: 'A mineral.' }]);
});

test('renaming a medication removes its explanation', async () => {
  const { db } = await openMedications(ZINC);
  await press('Zinc');
  await type('Name', 'Warfarin');
  await press('Save');
  expect(await listMedications(db)).toMatchObject([{ name: 'Warfarin', explanation: null }]);
});

test('a deleted medication leaves the list', async () => {
  await openMedications(ZINC);
  await press('Zinc');
  await press('Delete');
  await screen.findByText(/can’t be undone/);
  await press('Delete');
  expect(await screen.findByText('No medications yet')).toBeOnTheScreen();
});

test('the review shows each explanation and the questions', async () => {
  await openMedications(ZINC);
  await press('Explain with AI');
  await press('Send');
  expect(await screen.findByText('What comes next?')).toBeOnTheScreen();
  expect(await screen.findByText('Explanation 1.')).toBeOnTheScreen();
});

test('the phone writes questions without the AI', async () => {
  const { ai } = await openMedications(ZINC);
  await press('Write on this phone, without AI');
  expect(await screen.findByText('Which side effects should I watch for?')).toBeOnTheScreen();
  expect(ai.requests).toEqual([]);
});
