import { screen } from '@testing-library/react-native';
import { AiError } from '@/domain/ai/state';
import { ask, connectAi } from '@/test/ai';
import { openApp, press, type } from '@/test/app';
import { createOnboardedServices } from '@/test/fakes/services';

let services;
beforeEach(async () => (services = await createOnboardedServices()));

async function openSection() {
  await openApp(services);
  await press('Settings');
  await press(/^AI account/);
}

async function paste(key) {
  await openSection();
  await press('Connect AI');
  await type('API key', key);
}

test('a pasted key is checked with the provider that it suggests', async () => {
  await paste(' sk-ant-abc ');
  await press('Check and connect');
  expect(await screen.findByText('Anthropic · claude-sonnet-5')).toBeOnTheScreen();
  expect(services.ai.keyChecks).toMatchObject([{ provider: 'anthropic', key: 'sk-ant-abc' }]);
});

test('a key that could be anyone’s waits for the user to choose a provider', async () => {
  await paste('sk-0123');
  expect(screen.getByRole('button', { name: 'Check and connect' })).toBeDisabled();
});

test('a key is not sent to an unencrypted address', async () => {
  await paste('sk-0123');
  await press('Other', 'radio');
  await type('API address', 'http://ai.invalid/v1');
  await press('Check and connect');
  expect(await screen.findByText(/starts with https/)).toBeOnTheScreen();
  expect(services.ai.keyChecks).toEqual([]);
});

test('a rejected key is explained and not stored', async () => {
  services.ai.answerKeyCheckWith(new AiError('keyRejected'));
  await paste('sk-ant-abc');
  await press('Check and connect');
  expect(await screen.findByText(/didn’t accept this key/)).toBeOnTheScreen();
  expect(await services.secrets.get('aiKey')).toBeNull();
});

test('a model is chosen from the provider’s list', async () => {
  await connectAi(services);
  await openSection();
  await press(/^Model/);
  await press('claude-opus-5', 'radio');
  expect(await screen.findByText('Anthropic · claude-opus-5')).toBeOnTheScreen();
});

test('the key can be removed', async () => {
  await connectAi(services);
  await openSection();
  await press('Remove key');
  await screen.findByText(/Your conversations stay/);
  await press('Remove key');
  expect(await screen.findByText('Not connected')).toBeOnTheScreen();
});

test('What was sent shows a request’s time, provider and words', async () => {
  await connectAi(services);
  await ask(services, 'How did I sleep?');
  await openSection();
  await press(/^What was sent/);
  await press(/8:00\sAM · Anthropic/);
  expect(await screen.findByText('How did I sleep?')).toBeOnTheScreen();
});
