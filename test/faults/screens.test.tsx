import { fireEvent, screen } from '@testing-library/react-native';
import { meanwhile, openApp, openTab, press, type } from '../app';
import { rowCounts } from '../storage';
import { createPhoneWithRecords } from '../usedPhone';

const BROKEN = { name: 'This screen ran into a problem' };

let services;

beforeEach(async () => {
  services = await createPhoneWithRecords();
  await openApp(services);
});

function failOn(pattern: RegExp, message: string) {
  services.sqlite.onStatement = (sql) => {
    if (pattern.test(sql)) throw new Error(message);
  };
}

const recover = () => (services.sqlite.onStatement = () => undefined);

describe('a screen that throws', () => {
  beforeEach(async () => {
    // React reports each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    failOn(/from "notes"/, 'disk I/O error');
    await openTab('Journal');
    await screen.findByRole('heading', BROKEN);
  });

  afterEach(() => jest.mocked(console.error).mockRestore());

  test('leaves the other tabs working', async () => {
    await openTab('Labs');
    expect(await screen.findByText('3 biomarkers')).toBeOnTheScreen();
  });

  test('comes back with its records on Try again', async () => {
    recover();
    await press('Try again');
    expect(await screen.findByText('Headache after lunch')).toBeOnTheScreen();
  });
});

describe('a new note', () => {
  beforeEach(async () => {
    await openTab('Journal');
    await press('New');
    await type('How do you feel?', 'Dizzy after yoga');
  });

  test('is saved once by a double tap on Save', async () => {
    const save = screen.getByRole('button', { name: 'Save note' });
    await meanwhile(() => {
      fireEvent.press(save);
      fireEvent.press(save);
    });
    await screen.findByText('Note saved');
    expect(await rowCounts(services)).toMatchObject({ notes: 3 });
  });

  test('keeps its words on a full disk, and is saved once there is room', async () => {
    failOn(/^insert into "notes"/, 'database or disk is full');
    await press('Save note');
    await screen.findByText(/out of space/);
    recover();
    await press('Save note');
    expect(await screen.findByText('Dizzy after yoga')).toBeOnTheScreen();
  });
});

test('a deletion that fails says so and keeps the record', async () => {
  await openTab('Journal');
  await press(/Headache after lunch/);
  await press('Delete');
  await screen.findByRole('heading', { name: 'Delete this note?' });
  failOn(/^delete from "sentLog"/, 'disk I/O error');
  await press('Delete');
  await screen.findByText(/That didn’t work/);
  expect(await rowCounts(services)).toMatchObject({ notes: 2 });
});
