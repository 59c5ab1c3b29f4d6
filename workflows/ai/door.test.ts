import { listSent } from '@/db/ai/sentLog';
import { AiError } from '@/domain/ai/state';
import { ask, connectAi, createConnectedServices, savedMessages, TEST_ACCOUNT } from '@/test/ai';
import { storeNote } from '@/test/notes';
import { deleteRecord } from '../deletion/deleteRecord';
import { openDatabase } from '../openDatabase';
import { connect, disconnect, loadConnection, resume, resumeOnNewNetwork } from './connection';

const NOON = '2027-01-07T12:00:00.000Z';

let services;
beforeEach(async () => (services = await createConnectedServices()));

async function meet(failure, resetsAt = null) {
  services.ai.failWith(failure, resetsAt);
  await expect(ask(services, 'First')).rejects.toThrow(failure);
}

async function canSend() {
  const before = services.ai.requests.length;
  await ask(services, 'Next').catch(() => {});
  return services.ai.requests.length > before;
}

describe('nothing is sent', () => {
  test('without a key', async () => {
    await disconnect(services);
    expect(await canSend()).toBe(false);
  });

  test('while offline', async () => {
    services.network.setOnline(false);
    expect(await canSend()).toBe(false);
  });

  test('before the reset time, even after Retry', async () => {
    await meet('usageSpent', NOON);
    await resume(services);
    expect(await canSend()).toBe(false);
  });

  test('after a restart during a pause', async () => {
    await meet('unreachable');
    await services.dbFile.close();
    await openDatabase(services);
    expect(await canSend()).toBe(false);
  });

  test('on a spent quota when the network changes', async () => {
    await meet('usageSpent');
    await resumeOnNewNetwork(services);
    expect(await canSend()).toBe(false);
  });

  test('when a spent key is pasted again', async () => {
    await meet('usageSpent', NOON);
    await expect(connect(services, TEST_ACCOUNT)).rejects.toThrow('usageSpent');
    expect(services.ai.keyChecks).toEqual([]);
  });
});

describe('sending resumes', () => {
  test('at the reset time', async () => {
    await meet('usageSpent', NOON);
    services.clock.set(NOON);
    expect(await canSend()).toBe(true);
  });

  test('with another key', async () => {
    await meet('usageSpent', NOON);
    await connect(services, { ...TEST_ACCOUNT, key: 'sk-ant-another' });
    expect(await canSend()).toBe(true);
  });

  test('on Check again when no reset time was given', async () => {
    await meet('usageSpent');
    await resume(services);
    expect(await canSend()).toBe(true);
  });

  test.each(['refused', 'malformed'])('at once after a request that was %s', async (failure) => {
    await meet(failure);
    expect(await canSend()).toBe(true);
  });
});

test('a key that fails its check leaves the connected one in place', async () => {
  services.ai.answerKeyCheckWith(new AiError('keyRejected'));
  await expect(connect(services, { ...TEST_ACCOUNT, key: 'wrong' })).rejects.toThrow('keyRejected');
  await ask(services, 'Hello');
  expect(services.ai.requests[0].account).toEqual(TEST_ACCOUNT);
});

test('removing the key empties its keychain item', async () => {
  await disconnect(services);
  expect(await services.secrets.get('aiKey')).toBeNull();
});

test('a retry for format adds a reminder and is logged as a request of its own', async () => {
  services.ai.replyWith(' ');
  await ask(services, 'Hello');
  expect(services.ai.requests[1].instructions).toContain('could not be read');
  expect(await listSent(services.db, 10)).toHaveLength(2);
});

test('a slow reply does not lift a pause that began meanwhile', async () => {
  const slow = services.ai.replySlowly();
  const asking = ask(services, 'Slow');
  await slow.started;
  await meet('usageSpent', NOON);
  slow.write('Done.');
  slow.end();
  await asking;
  expect(await loadConnection(services)).toMatchObject({ status: 'quotaSpent' });
});

test('an old key’s late failure does not pause the new key', async () => {
  const slow = services.ai.replySlowly();
  const asking = ask(services, 'Slow');
  await slow.started;
  await connectAi(services);
  slow.fail('keyRejected');
  await expect(asking).rejects.toThrow('keyRejected');
  expect(await canSend()).toBe(true);
});

test('a reply is dropped when one of its records was deleted on the way', async () => {
  const note = await storeNote(services, 'Headache');
  const slow = services.ai.replySlowly();
  const asking = ask(services, 'Why?');
  await slow.started;
  await deleteRecord(services, { kind: 'note', id: note.id });
  slow.write('About your headache.');
  slow.end();
  await expect(asking).rejects.toThrow('cancelled');
  expect(await savedMessages(services)).toEqual([]);
});

describe('the live activity', () => {
  const settled = () => new Promise((resolve) => setTimeout(resolve));

  test('goes through each stage of a request', async () => {
    await ask(services, 'Hello');
    await settled();
    const stages = services.jobActivity.jobs[0].statuses.map(({ stage }) => stage);
    expect(stages).toEqual(['Redacting', 'Sending', 'Writing', 'Done']);
  });

  test('is taken away when a request fails', async () => {
    await meet('unreachable');
    await settled();
    expect(services.jobActivity.jobs[0].state).toBe('dismissed');
  });
});
