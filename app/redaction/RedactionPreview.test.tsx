import { fireEvent, screen } from '@testing-library/react-native';
import { createConnectedServices } from '@/test/ai';
import { meanwhile, openApp, press, type } from '@/test/app';
import { confirmPreview, startChat } from '@/test/chat';
import { usually } from '@/test/fakes/health';

const LETTER = `${'I slept badly and woke up tired. '.repeat(50)}Ask Dr. Lee.`;

let services;
beforeEach(async () => (services = await createConnectedServices()));

async function preview(text) {
  await openApp(services);
  await startChat(text);
  await press('Send');
  await screen.findByText('You wrote');
}

const shown = () => screen.getByLabelText('Will be sent').props.value;

async function sent() {
  await confirmPreview();
  await screen.findByRole('button', { name: 'Copy' });
  return services.ai.requests[0].messages[0].content;
}

test('what is shown is what is sent, byte for byte', async () => {
  await preview('Dr. Lee  said\n“cafe\u0301” ½ 👩‍👧\tठीक 好');
  const text = shown();
  expect(text).toBe('[NAME]  said\n“cafe\u0301” ½ 👩‍👧\tठीक 好');
  expect(await sent()).toBe(text);
});

test('it names the provider', async () => {
  await preview('Why am I tired?');
  expect(screen.getByText('Goes to Anthropic, through your own account.')).toBeOnTheScreen();
});

test('it warns that redaction is imperfect', async () => {
  await preview('Why am I tired?');
  expect(screen.getByText(/^Automatic removal can miss things/)).toBeOnTheScreen();
});

test('a tap hides a word', async () => {
  await preview('I cough at the bakery');
  await press('Hide bakery');
  expect(await sent()).toBe('I cough at the [HIDDEN]');
});

test('a tap restores hidden words', async () => {
  await preview('Dr. Lee saw me on 3 May');
  await press('Restore 3 May');
  expect(await sent()).toBe('[NAME] saw me on 3 May');
});

test('a harmless edit is sent as typed', async () => {
  await preview('Dr. Lee saw me');
  await type('Will be sent', '[NAME] saw me twice');
  expect(await sent()).toBe('[NAME] saw me twice');
});

test('an edit is checked when the user leaves the field', async () => {
  await preview('I am tired');
  await type('Will be sent', 'Maria is tired');
  await meanwhile(() => fireEvent(screen.getByLabelText('Will be sent'), 'endEditing'));
  expect(shown()).toBe('[NAME] is tired');
});

test('an edit that adds a name is shown again before anything is sent', async () => {
  await preview('I am tired');
  await type('Will be sent', 'Maria is tired');
  await confirmPreview();
  expect(screen.getByText(/^Your edit had personal details/)).toBeOnTheScreen();
  expect(services.ai.requests).toEqual([]);
  expect(await sent()).toBe('[NAME] is tired');
});

test('an emptied text cannot be sent', async () => {
  await preview('I am tired');
  await type('Will be sent', ' ');
  expect(screen.getAllByRole('button', { name: 'Send' }).at(-1)).toBeDisabled();
});

test('a removed summary stays on the phone while the others go', async () => {
  services.health.record('hrv', [...usually(50, 5), 40]);
  services.health.record('restingHr', [...usually(60, 2), 70]);
  await preview('Why am I tired?');
  await press('Resting heart rate', 'checkbox');
  await sent();
  expect(services.ai.requests[0].words).toMatch(/HRV|variability/i);
  expect(services.ai.requests[0].words).not.toMatch(/resting/i);
});

test('cancelling sends nothing', async () => {
  await preview('I am tired');
  await press('Cancel');
  expect(screen.queryByText('Check before sending')).toBeNull();
  expect(services.ai.requests).toEqual([]);
});

test('a long text is read in parts', async () => {
  await preview(LETTER);
  await meanwhile(() => fireEvent.press(screen.getByLabelText('Next part')));
  expect(screen.getByText('Part 2 of 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Restore Dr. Lee')).toBeOnTheScreen();
});

test('a long text shows all that will be sent on its second tab', async () => {
  await preview(LETTER);
  await press('Will be sent', 'radio');
  expect(screen.getByDisplayValue(LETTER.replace('Dr. Lee', '[NAME]'))).toBeOnTheScreen();
});
