import { screen, waitFor } from '@testing-library/react-native';
import { openTab, press, type } from './app';

export async function startChat(question: string) {
  await openTab('Ask');
  await press('New');
  await type('Your question', question);
}

export async function confirmPreview(label = 'Send') {
  await screen.findByRole('heading', { name: 'Check before sending' });
  await waitFor(() => expect(screen.getAllByRole('button', { name: label }).at(-1)).toBeEnabled());
  await press(label);
}

/** Sends what is in the field, as the preview offers it. */
export async function send(label = 'Send') {
  await press(label);
  await confirmPreview(label);
}
