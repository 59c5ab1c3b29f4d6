import { screen, waitFor } from '@testing-library/react-native';
import * as prose from '@/domain/ai/prose';
import { ask, createConnectedServices } from '@/test/ai';
import { meanwhile, openApp, openTab, press, reopenApp, type } from '@/test/app';
import { confirmPreview, send, startChat } from '@/test/chat';
import { USUAL_REPLY } from '@/test/fakes/ai';
import { usually } from '@/test/fakes/health';
import { disconnect } from '@/workflows/ai/connection';

const QUESTION = 'How did I sleep?';

let services;
beforeEach(async () => (services = await createConnectedServices()));
afterEach(() => jest.restoreAllMocks());

async function write(question = QUESTION) {
  await openApp(services);
  await startChat(question);
}

async function openSaved() {
  await openTab('Ask');
  await press(/^How did I sleep/);
}

const answered = () => screen.findByRole('button', { name: 'Copy' });

describe('a reply', () => {
  let reply;
  beforeEach(async () => {
    reply = services.ai.replySlowly();
    await write();
    await send();
    await reply.started;
    await meanwhile(() => reply.write('You slept'));
  });

  test('shows with its tag while it is still arriving', async () => {
    expect(await screen.findByText('You slept')).toBeOnTheScreen();
    expect(screen.getByText('AI-generated')).toBeOnTheScreen();
  });

  test('can be stopped, and what had arrived is kept', async () => {
    await press('Stop');
    expect(await screen.findByText('You stopped this reply.')).toBeOnTheScreen();
    expect(screen.getByText('You slept')).toBeOnTheScreen();
  });

  test('goes on while the user is elsewhere', async () => {
    await press('Back');
    await meanwhile(() => reply.write(' well.'));
    await openSaved();
    expect(await screen.findByText('You slept well.')).toBeOnTheScreen();
  });

  test('that fails loses neither its question nor the next one', async () => {
    await type('Your question', 'And my steps?');
    await meanwhile(() => reply.fail('unreachable'));
    expect(await screen.findByDisplayValue(`${QUESTION}\nAnd my steps?`)).toBeOnTheScreen();
  });
});

test('a streaming reply redraws no earlier reply', async () => {
  await ask(services, QUESTION);
  const reply = services.ai.replySlowly();
  await openApp(services);
  await openSaved();
  await type('Your question', 'And then?');
  await send();
  await reply.started;
  await meanwhile(() => reply.write('One'));
  await screen.findByText('One');

  const drawn = jest.spyOn(prose, 'blocksOf');
  await meanwhile(() => reply.write(' two'));
  expect(drawn.mock.calls).toEqual([['One two']]);
});

test('typing redraws no reply', async () => {
  await ask(services, QUESTION);
  await openApp(services);
  await openSaved();
  await screen.findByText(USUAL_REPLY);

  const drawn = jest.spyOn(prose, 'blocksOf').mockClear();
  await type('Your question', 'And then?');
  expect(drawn).not.toHaveBeenCalled();
});

describe('when the provider cannot be reached', () => {
  beforeEach(async () => {
    services.ai.failWith('unreachable');
    await write();
    await send();
    await screen.findByText(/can’t be reached/);
    await screen.findByDisplayValue(QUESTION);
  });

  test('the typed text is kept, also over a restart', async () => {
    await reopenApp(services);
    await openSaved();
    expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
  });

  test('Retry sends it again', async () => {
    await press('Retry');
    await answered();
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('');
  });

  test('a change of network lifts the pause and sends nothing by itself', async () => {
    await meanwhile(() => services.network.setOnline(true));
    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
    expect(services.ai.requests).toHaveLength(1);
  });
});

test('a refusal says so and blocks nothing', async () => {
  services.ai.failWith('refused');
  await write();
  await send();
  expect(await screen.findByText('No answer for this request')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Send' })).toBeEnabled();
});

test('without a key the chat offers to connect one', async () => {
  await disconnect(services);
  await write();
  expect(screen.getByRole('button', { name: 'Connect AI' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

describe('offline', () => {
  beforeEach(() => services.network.setOnline(false));

  test('an emergency phrase shows its notice as it is typed', async () => {
    await write('I have chest pain');
    expect(screen.getByText(/Call your local emergency number/)).toBeOnTheScreen();
  });

  test('an approved question is sent once the phone is online', async () => {
    await write();
    await send('Send when online');
    await screen.findByText(/^Waiting since/);
    await meanwhile(() => services.network.setOnline(true));
    expect(await screen.findByText(USUAL_REPLY)).toBeOnTheScreen();
    expect(services.ai.requests).toHaveLength(1);
  });

  test('a cancelled question goes back into the field unsent', async () => {
    await write();
    await send('Send when online');
    await press('Don’t send');
    await meanwhile(() => services.network.setOnline(true));
    expect(await screen.findByDisplayValue(QUESTION)).toBeOnTheScreen();
    expect(services.ai.requests).toEqual([]);
  });
});

describe('summaries', () => {
  beforeEach(async () => {
    services.health.record('hrv', [...usually(50, 5), 40]);
    await write();
    await press('Send');
  });

  test('one that is removed in the preview is not sent', async () => {
    await press('HRV', 'checkbox');
    await confirmPreview();
    await answered();
    expect(services.ai.requests[0].words).not.toContain('HRV');
  });

  test('the context chip opens their real numbers', async () => {
    await confirmPreview();
    await answered();
    await press('1 summary sent: HRV');
    expect(await screen.findByText(/Usually 45–55/)).toBeOnTheScreen();
  });
});

describe('a saved conversation', () => {
  beforeEach(async () => {
    await ask(services, QUESTION);
    await openApp(services);
    await openSaved();
    await press('Rename or delete');
  });

  test('can be renamed', async () => {
    await type('Title', 'Sleep');
    await press('Save');
    expect(await screen.findByRole('heading', { name: 'Sleep' })).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    await press('Delete');
    await screen.findByRole('button', { name: 'Cancel' });
    await press('Delete');
    await screen.findByRole('button', { name: 'New' });
    await waitFor(() => expect(screen.queryByText(QUESTION)).toBeNull());
  });
});
