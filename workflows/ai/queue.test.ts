import { listQueue } from '@/db/ai/queue';
import { createConnectedServices, questionJob, savedMessages, TEST_ACCOUNT } from '@/test/ai';
import { storeNote } from '@/test/notes';
import { deleteRecord } from '../deletion/deleteRecord';
import { connect } from './connection';
import { runJob } from './jobs/runJob';
import { queueJob, releaseJob, sendNextQueued } from './queue';

let services;
beforeEach(async () => (services = await createConnectedServices()));

const queue = async (question) => queueJob(services, await questionJob(services, question));

test('jobs are sent in the order of their approval, and saved like any other', async () => {
  await queue('First');
  await queue('Second');
  for (let round = 0; round < 3; round += 1) await sendNextQueued(services);
  const questions = (await savedMessages(services)).filter(({ role }) => role === 'user');
  expect(questions.map(({ text }) => text)).toEqual(['First', 'Second']);
});

test('a job keeps its place when the provider cannot be reached', async () => {
  await queue('First');
  services.ai.failWith('unreachable');
  await sendNextQueued(services);
  expect(await listQueue(services.db)).toMatchObject([{ heldBy: null }]);
});

test('a refused job is held and lets the next one pass', async () => {
  await queue('First');
  await queue('Second');
  services.ai.failWith('refused');
  for (let round = 0; round < 3; round += 1) await sendNextQueued(services);
  expect(await listQueue(services.db)).toMatchObject([
    { heldBy: 'refused', job: { title: 'First' } },
  ]);
  expect(services.ai.requests).toHaveLength(2);
});

test('a job dies with its inputs', async () => {
  const note = await storeNote(services, 'Headache');
  await queue('Why the headache?');
  await deleteRecord(services, { kind: 'note', id: note.id });
  expect(await listQueue(services.db)).toEqual([]);
});

test('a job whose reply was saved just before a crash is not sent twice', async () => {
  const job = await questionJob(services, 'First');
  await queueJob(services, job);
  await runJob(services, job);
  await sendNextQueued(services);
  expect(services.ai.requests).toHaveLength(1);
});

describe('after a change of provider', () => {
  beforeEach(async () => {
    await queue('First');
    await connect(services, { ...TEST_ACCOUNT, provider: 'openai', key: 'sk-proj-other' });
    await sendNextQueued(services);
  });

  test('a job approved for the old one is not sent', () => {
    expect(services.ai.requests).toEqual([]);
  });

  test('it is sent once the user agrees', async () => {
    const [held] = await listQueue(services.db);
    await releaseJob(services, held.id);
    await sendNextQueued(services);
    expect(services.ai.requests).toMatchObject([{ account: { provider: 'openai' } }]);
  });
});
