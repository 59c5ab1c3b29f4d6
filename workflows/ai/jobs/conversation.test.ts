import { ask, createConnectedServices, explain, savedMessages } from '@/test/ai';
import { usually } from '@/test/fakes/health';
import { storeLabs } from '@/test/labs';
import { deleteRecord } from '@/workflows/deletion/deleteRecord';
import { syncHealth } from '@/workflows/reads/sync';

const GLUCOSE = { name: 'Glucose', value: '105', unit: 'mg/dL', range: '70-99' };

let services;
beforeEach(async () => (services = await createConnectedServices()));

const lastRequest = () => services.ai.requests.at(-1);

test('a question goes with today’s standing of each signal', async () => {
  services.health.record('hrv', [...usually(50, 5), 40]);
  await syncHealth(services);
  await ask(services, 'How am I?');
  expect(lastRequest().words).toContain('HRV\n- today: z -2, well below the usual range');
});

test('a question goes with the 90-day changes', async () => {
  const days = Array.from({ length: 100 }, (_, day) => (day < 60 ? 60 : 55));
  services.health.record('restingHr', days);
  await syncHealth(services);
  await ask(services, 'What has changed?');
  expect(lastRequest().words).toContain('change over 90 days: z -5, down');
});

test('an earlier turn is resent with its age in days', async () => {
  await ask(services, 'First');
  services.clock.set('2027-01-10T08:00:00Z');
  await ask(services, 'Second');
  const questions = lastRequest().messages.filter(({ role }) => role === 'user');
  expect(questions.map(({ content }) => content)).toEqual([
    '(Written 3 days ago)\nFirst',
    'Second',
  ]);
});

test('a request stops growing as its conversation does', async () => {
  for (let turn = 0; turn < 30; turn += 1) await ask(services, 'And then?');
  expect(lastRequest().words).toBe(services.ai.requests[15].words);
});

test('long turns are left out sooner', async () => {
  for (let turn = 0; turn < 6; turn += 1) await ask(services, 'word '.repeat(1500));
  expect(lastRequest().messages).toHaveLength(7);
});

test('a turn built on a deleted result is never sent again, nor is one that followed from it', async () => {
  const [glucose] = await storeLabs(services, GLUCOSE);
  await ask(services, 'How did I sleep?');
  await ask(services, 'And my glucose?');
  await ask(services, 'Say that again');
  await deleteRecord(services, { kind: 'labResult', id: glucose.id });
  await ask(services, 'Anything else?');
  const questions = lastRequest().messages.filter(({ role }) => role === 'user');
  expect(questions.map(({ content }) => content)).toEqual(['How did I sleep?', 'Anything else?']);
});

test('Explain says how a result moved since the one before', async () => {
  await storeLabs(services, GLUCOSE, { ...GLUCOSE, value: '90', on: '2026-06-01' });
  await explain(services, { biomarker: 'glucose' });
  expect(lastRequest().words).toContain('above the lab range, higher than the result before');
});

test('Explain covers every result of a large import, in several requests', async () => {
  const names = Array.from({ length: 45 }, (_, index) => `Marker ${index}`);
  await storeLabs(services, ...names.map((name) => ({ ...GLUCOSE, name, sourceDocId: 'import' })));
  const [, reply] = await savedMessages(
    services,
    await explain(services, { sourceDocId: 'import' }),
  );
  expect(reply.explained.filter(({ text }) => text)).toHaveLength(45);
  expect(services.ai.requests).toHaveLength(3);
});
