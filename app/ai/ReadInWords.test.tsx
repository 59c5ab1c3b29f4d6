import { screen } from '@testing-library/react-native';
import { saveSettings } from '@/db/settings';
import { createConnectedServices } from '@/test/ai';
import { meanwhile, openApp, press, reopenApp } from '@/test/app';
import { confirmPreview } from '@/test/chat';
import { USUAL_REPLY } from '@/test/fakes/ai';
import { usually } from '@/test/fakes/health';
import { disconnect } from '@/workflows/ai/connection';
import { syncHealth } from '@/workflows/reads/sync';

let services;
beforeEach(async () => {
  services = await createConnectedServices();
  services.health.record('hrv', [...usually(50, 5), 40]);
});

describe('the words of a read', () => {
  beforeEach(async () => {
    await openApp(services);
    await press('Put this in words');
    await confirmPreview();
    await screen.findByRole('button', { name: '1 summary sent: HRV' });
  });

  test('are there after a restart, with no second request', async () => {
    await reopenApp(services);
    expect(await screen.findByText(USUAL_REPLY)).toBeOnTheScreen();
    expect(services.ai.requests).toHaveLength(1);
  });

  test('go when the read’s inputs change', async () => {
    services.health.record('sleepMin', [...usually(420, 20), 300]);
    await meanwhile(() => syncHealth(services));
    await screen.findByRole('button', { name: 'Put this in words' });
    expect(screen.queryByText(USUAL_REPLY)).toBeNull();
  });

  test('go when the language changes', async () => {
    await meanwhile(() => saveSettings(services.db, { language: 'de' }));
    await screen.findByRole('button', { name: 'In Worte fassen' });
    expect(screen.queryByText(USUAL_REPLY)).toBeNull();
  });
});

describe('with on-device short reads', () => {
  beforeEach(async () => {
    await saveSettings(services.db, { onDeviceShort: true });
    services.onDeviceModel.setAvailability('available');
  });

  test('the phone writes tagged words with no key and no network', async () => {
    await disconnect(services);
    services.network.setOnline(false);
    services.onDeviceModel.replyWith('Take it gently.');
    await openApp(services);
    await press('Put this in words');
    expect(await screen.findByText('Take it gently.')).toBeOnTheScreen();
    expect(screen.getByText('AI-generated')).toBeOnTheScreen();
  });

  test.each([
    ['declines', ({ replyWith }) => replyWith(new Error('No.'))],
    ['is still downloading', ({ setAvailability }) => setAvailability('downloading')],
  ])('nothing goes to the cloud when the model %s', async (_name, arrange) => {
    arrange(services.onDeviceModel);
    await openApp(services);
    await press('Put this in words');
    expect(await screen.findByText(/Nothing was sent anywhere/)).toBeOnTheScreen();
    expect(services.ai.requests).toEqual([]);
  });
});
