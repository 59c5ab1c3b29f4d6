import { screen } from '@testing-library/react-native';
import { createConnectedServices } from '@/test/ai';
import { meanwhile, openApp, openTab, press, type } from '@/test/app';
import { USUAL_REPLY } from '@/test/fakes/ai';
import { createOnboardedServices } from '@/test/fakes/services';
import { storeLabs } from '@/test/labs';

const BY_PHONE = 'Write on this phone, without AI';
const REASON = 'Dr. Lee asked me to come back';

async function fillForm(services) {
  await storeLabs(services, { name: 'Glucose', value: '105', unit: 'mg/dL', range: '70-99' });
  await openApp(services);
  await openTab('Prepare');
  await press('Visit Prep');
  await type('Reason for the visit', REASON);
  return services;
}

test('with no key, the phone writes the result', async () => {
  await fillForm(await createOnboardedServices());
  await press(BY_PHONE);
  expect(await screen.findByText('Above the lab range: Glucose.')).toBeOnTheScreen();
  expect(screen.queryByText('AI-generated')).toBeNull();
});

test('the AI’s result is tagged, and stands beside the real value', async () => {
  await fillForm(await createConnectedServices());
  await press('Write with AI');
  await press('Send');
  await screen.findByText(USUAL_REPLY);
  expect(screen.getAllByText('AI-generated')).toHaveLength(2);
  expect(await screen.findByText(/^105/)).toBeOnTheScreen();
});

test('a running job shows its stage', async () => {
  const services = await fillForm(await createConnectedServices());
  const reply = services.ai.replySlowly();
  await press('Write with AI');
  await press('Send');
  expect(await screen.findByLabelText('Sending')).toBeOnTheScreen();
  await reply.started;
  await meanwhile(() => reply.write('{'));
  expect(await screen.findByLabelText('Writing')).toBeOnTheScreen();
  await press('Stop');
});

test('an unticked result is not sent', async () => {
  const services = await fillForm(await createConnectedServices());
  await press('Lab results');
  await press('Glucose', 'checkbox');
  await press('Done');
  await press('Write with AI');
  await press('Send');
  await screen.findByText(USUAL_REPLY);
  expect(services.ai.requests[0].words).not.toContain('Glucose');
});

test('when the AI can’t be reached, the phone writes from the same form', async () => {
  const services = await fillForm(await createConnectedServices());
  services.ai.failWith('unreachable');
  await press('Write with AI');
  await press('Send');
  await screen.findByRole('button', { name: 'Retry' });
  await press(BY_PHONE);
  await screen.findByText('Written on this phone');
  expect(screen.getByText(REASON)).toBeOnTheScreen();
});

test('a job approved offline is saved once the phone is online', async () => {
  const services = await fillForm(await createConnectedServices());
  await meanwhile(() => services.network.setOnline(false));
  await press('Send when online');
  await screen.findByDisplayValue(/\[NAME\]/);
  await press('Send when online');
  await screen.findByText('Nothing prepared yet');
  await meanwhile(() => services.network.setOnline(true));
  expect(await screen.findByRole('button', { name: REASON })).toBeOnTheScreen();
});

test('going back asks before a typed reason is lost', async () => {
  await fillForm(await createOnboardedServices());
  await press('Back');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a saved result can be given the user’s own question', async () => {
  await fillForm(await createOnboardedServices());
  await press(BY_PHONE);
  await press('Edit');
  await type('Questions for your clinician', 'May I travel?');
  await press('Save');
  expect(await screen.findByText('May I travel?')).toBeOnTheScreen();
});

test('a deleted result leaves the list', async () => {
  await fillForm(await createOnboardedServices());
  await press(BY_PHONE);
  await press('Delete');
  await screen.findByText(/can’t be undone/);
  await press('Delete');
  expect(await screen.findByText('Nothing prepared yet')).toBeOnTheScreen();
});
