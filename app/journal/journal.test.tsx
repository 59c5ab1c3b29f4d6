import { screen } from '@testing-library/react-native';
import { listNotes } from '@/db/notes';
import { addDays } from '@/domain/calendar';
import { openApp, openTab, pick, press, type } from '@/test/app';
import { usually } from '@/test/fakes/health';
import { createOnboardedServices } from '@/test/fakes/services';
import { storeNote } from '@/test/notes';

let services;
beforeEach(async () => {
  services = await createOnboardedServices();
});

const storedNotes = () => listNotes(services.db, 10);

async function openJournal() {
  await openApp(services);
  await openTab('Journal');
}

async function write(text) {
  await openJournal();
  await press('New');
  await type('How do you feel?', text);
}

test('lists a note once it is saved', async () => {
  await write('A slow start');
  await press('Save note');
  expect(await screen.findByRole('button', { name: /A slow start/ })).toBeOnTheScreen();
});

test('stores the tags that a note speaks of', async () => {
  await write('Tired, but no headache today');
  await press('Save note');
  expect(await storedNotes()).toMatchObject([{ tags: ['tired'] }]);
});

test('keeps a corrected tag when the words change later', async () => {
  await write('Tired of this weather');
  await press('Tiredness', 'checkbox');
  await press('Save note');
  await press(/Tired of this weather/);
  await type('How do you feel?', 'Tired of this weather. Dizzy too.');
  await press('Save note');
  expect(await storedNotes()).toMatchObject([{ tags: ['dizziness'] }]);
});

test("shows the numbers of the note's own day", async () => {
  services.health.record('hrv', [...usually(50, 5), 31, 52]);
  await write('Rough day');
  await pick('Date', '2027-01-06');
  expect(await screen.findByText(/^31\sms/)).toBeOnTheScreen();
});

test('asks before leaving a note that is not saved', async () => {
  await write('Half a thought');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('searches whatever the case and accents', async () => {
  await storeNote(services, 'Réveil difficile');
  await storeNote(services, 'Quiet day');
  expect(await listNotes(services.db, 10, null, { words: 'REVEIL', tags: [] })).toMatchObject([
    { text: 'Réveil difficile' },
  ]);
});

test('says so when no note matches a search', async () => {
  await storeNote(services, 'Quiet day');
  await openJournal();
  await type('Search notes', '%');
  expect(await screen.findByText('No note matches')).toBeOnTheScreen();
});

test('deletes a note once the user confirms', async () => {
  await storeNote(services, 'Quiet day');
  await openJournal();
  await press(/Quiet day/);
  await press('Delete');
  await screen.findByText('This can’t be undone.');
  await press('Delete');
  expect(await screen.findByText('No notes yet')).toBeOnTheScreen();
});

test('words a pattern once a tag has five days', async () => {
  services.health.record('hrv', [...Array(20).fill(50), ...Array(5).fill(40)]);
  for (const ago of [0, 1, 2, 3, 4])
    await storeNote(services, 'Headache', addDays('2027-01-07', -ago));
  await openJournal();
  expect(
    await screen.findByText(/HRV: 40\sms on average on those days, and 50\sms on the others/),
  ).toBeOnTheScreen();
});
