import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { translatorFor } from '@/locales/translator';
import { createConnectedServices } from '../ai';
import { meanwhile, openApp, openTab, press, reopenApp, type } from '../app';
import { confirmPreview, send, startChat } from '../chat';
import { usually } from '../fakes/health';
import { storeLabs } from '../labs';

const GLUCOSE = { name: 'Glucose', value: '105', unit: 'mg/dL', range: '70-99', on: '2026-12-14' };

let services;
beforeEach(async () => (services = await createConnectedServices()));

const answered = () => screen.findByRole('button', { name: 'Copy' });

test('check 5: the preview marks a name and a date, and placeholders are sent', async () => {
  await openApp(services);
  await startChat('Dr. Lee saw me on 3 May');
  await press('Send');

  expect(await screen.findByRole('button', { name: 'Restore Dr. Lee' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Restore 3 May' })).toBeOnTheScreen();
  await confirmPreview();
  await answered();

  const sent = '[NAME] saw me on [249 days ago]';
  expect(services.ai.requests[0].messages).toEqual([{ role: 'user', content: sent }]);
  expect(screen.getByText(sent)).toBeOnTheScreen();
});

test('check 6: a note’s tags are sent and its text is not', async () => {
  await openApp(services);
  await openTab('Journal');
  await press('New');
  await type('How do you feel?', 'Headache after the marzipan quarrel');
  await press('Save note');
  await screen.findByText(/saved/i);
  await reopenApp(services);

  await startChat('How am I doing today?');
  await send();
  await answered();

  expect(services.ai.requests[0].words).toContain('Journal tag: headache');
  expect(services.ai.requests[0].words).not.toMatch(/marzipan|quarrel/);
});

test('check 7: a spent quota shows its reset time, and a second attempt makes no call', async () => {
  services.ai.failWith('usageSpent', '2027-01-07T14:30:00.000Z');
  await openApp(services);
  await startChat('How did I sleep?');
  await send();

  const banner = /^Your plan’s included usage is used up; resets at 2:30\sPM$/;
  expect(await screen.findByText(banner)).toBeOnTheScreen();

  await reopenApp(services);
  await startChat('And now?');
  await meanwhile(() => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  expect(screen.getByText(banner)).toBeOnTheScreen();
  expect(services.ai.requests).toHaveLength(1);
});

test('check 8: offline, Today and Labs show their data and disable their AI buttons', async () => {
  services.health.record('hrv', [...usually(50, 5), 40]);
  await storeLabs(services, GLUCOSE);
  services.network.setOnline(false);
  await openApp(services);

  expect(await screen.findByText('Your HRV is well below your usual range')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Put this in words' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Ask about this' })).toBeDisabled();
  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();

  await openTab('Labs');
  await press(/^Glucose/);
  expect(await screen.findByRole('button', { name: 'Explain' })).toBeDisabled();
  expect(screen.getAllByText(/^105/)[0]).toBeOnTheScreen();
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
});

test('check 10: after a change to Hindi and a restart, the app and new replies are in Hindi', async () => {
  const { t } = translatorFor('hi');
  await openApp(services);
  await press('Settings');
  await press(/^Language/);
  await press(/हिन्दी/, 'radio');
  await screen.findByRole('heading', { name: 'सेटिंग' });
  await reopenApp(services);

  services.ai.replyWith('आपकी नींद आम दायरे में रही।');
  await openTab(t('common.tabs.Ask'));
  await press('नई');
  await type('आपका सवाल', 'मेरी नींद कैसी रही?');
  await press('भेजें');
  await screen.findByLabelText(t('redaction.willBeSent'));
  await press(t('redaction.send'));
  await screen.findByRole('button', { name: 'कॉपी करें' });

  expect(services.ai.requests[0].instructions).toContain('Write in Hindi');
  expect(screen.getByText('आपकी नींद आम दायरे में रही।')).toBeOnTheScreen();
  expect(screen.getByText(t('common.aiGenerated'))).toBeOnTheScreen();
});

test('check 11: a deleted lab result leaves the timeline and its Explain context', async () => {
  await storeLabs(services, GLUCOSE, { ...GLUCOSE, value: '91', on: '2026-06-02' });
  await openApp(services);
  await openTab('Labs');
  await press(/^Glucose/);
  await press('Explain');
  await confirmPreview();
  await answered();
  expect(services.ai.requests[0].words).toContain('above the lab range');

  await press('Back');
  await press(/^Dec 14, 2026/);
  await press('Delete');
  await screen.findByText(/can’t be undone/);
  await press('Delete');
  await waitFor(() => expect(screen.queryAllByText(/Dec 14, 2026/)).toEqual([]));

  await press('Back');
  await openTab('Ask');
  await press(/^Glucose/);
  await press('1 summary sent: Glucose');
  expect(await screen.findByText(/Jun 2, 2026/)).toBeOnTheScreen();
  expect(screen.queryByText(/Dec 14, 2026/)).toBeNull();

  await press('Close');
  await type('Your question', 'What now?');
  await send();
  await waitFor(() => expect(screen.getAllByRole('button', { name: 'Copy' })).toHaveLength(2));
  expect(services.ai.requests[1].words).toContain('Lab test: Glucose\n- 219 days ago: in the');
  expect(services.ai.requests[1].messages).toHaveLength(1);
});
