import { screen } from '@testing-library/react-native';
import { MAX_HIDDEN_WORDS } from '@/domain/redaction/hiddenWordList';
import { createConnectedServices } from '@/test/ai';
import { openApp, press, reopenApp, type } from '@/test/app';
import { startChat } from '@/test/chat';

async function openSection(hiddenWords: string[] = []) {
  const services = await createConnectedServices({ hiddenWords });
  await openApp(services);
  await press('Settings');
  await press(/^Always hide these words/);
  return services;
}

test('an added word is hidden in the preview, also after a restart', async () => {
  const services = await openSection();
  await type('Word or phrase', 'bakery');
  await press('Add');
  await screen.findByText('1 word');
  await reopenApp(services);

  await startChat('I cough at the bakery');
  await press('Send');
  expect(await screen.findByDisplayValue('I cough at the [HIDDEN]')).toBeOnTheScreen();
});

test('a word can be removed', async () => {
  await openSection(['bakery', 'mill']);
  await press('Remove bakery');
  await screen.findByText('1 word');
  expect(screen.queryByText('bakery')).toBeNull();
  expect(screen.getByText('mill')).toBeOnTheScreen();
});

test('more words than the list holds are refused with a reason', async () => {
  await openSection();
  const words = Array.from({ length: MAX_HIDDEN_WORDS + 1 }, (_, index) => `word${index}`);
  await type('Word or phrase', words.join());
  expect(screen.getByText(/holds up to 200 words/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add' })).toBeDisabled();
});
