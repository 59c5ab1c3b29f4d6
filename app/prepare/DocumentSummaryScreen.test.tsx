import { screen } from '@testing-library/react-native';
import { PICKED_FOLDER } from '@/services/picker/types';
import { createConnectedServices } from '@/test/ai';
import { openApp, openTab, press } from '@/test/app';
import { USUAL_REPLY } from '@/test/fakes/ai';
import { photoOf } from '@/test/fakes/documents';

async function readLetter() {
  const services = await createConnectedServices();
  services.picker.willPick('letter.jpg', photoOf('Mrs. Okonkwo has a sprained ankle.'));
  await openApp(services);
  await openTab('Prepare');
  await press('Document Summary');
  await press('Choose a document');
  await press('Choose photos');
  await screen.findByText('1 page read');
  return services;
}

test('a photographed letter is summarised from its redacted text', async () => {
  const { ai } = await readLetter();
  await press('Summarise with AI');
  await press('Send');
  expect(await screen.findByText(USUAL_REPLY)).toBeOnTheScreen();
  expect(ai.requests[0].words).toContain('[NAME] has a sprained ankle.');
});

test('the photo is not kept once it has been read', async () => {
  const { cache } = await readLetter();
  expect(await cache.list(PICKED_FOLDER)).toEqual([]);
});
