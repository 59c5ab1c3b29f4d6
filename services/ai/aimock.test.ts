/** The real client against a published simulator of the providers' wire formats. */
import { LLMock } from '@copilotkit/aimock';
import { PROVIDERS } from '@/domain/ai/account';
import { ask, explain, savedMessages } from '@/test/ai';
import { createHttpServices } from '@/test/aiProvider';
import { storeLabs } from '@/test/labs';
import { loadConnection, loadModels } from '@/workflows/ai/connection';

const EXPLANATION = JSON.stringify({
  summary: 'One result.',
  explanations: [{ item: 1, text: 'Glucose is blood sugar.' }],
  questions: [],
});

describe.each(PROVIDERS)('%s', (provider) => {
  let mock;
  let services;

  beforeEach(async () => {
    mock = await LLMock.create({ host: '127.0.0.1', port: 0, enableMisbehavior: true });
    services = await createHttpServices(provider, `${mock.url}/v1`);
    await storeLabs(services, { name: 'Glucose', value: '105', unit: 'mg/dL', range: '70-99' });
  });
  afterEach(() => mock.stop());

  test('streams a reply piece by piece', async () => {
    mock.on({}, { content: 'You slept as usual.' }, { chunkSize: 10 });
    const seen = [];
    await ask(services, 'How did I sleep?', { onText: (text) => seen.push(text) });
    expect(seen).toEqual(['You slept ', 'You slept as usual.']);
  });

  test('lists the account’s chat models', async () => {
    expect(await loadModels(services)).toContain('gpt-4o');
  });

  test('reads an explanation in one request', async () => {
    mock.on({}, { content: EXPLANATION });
    const id = await explain(services, { biomarker: 'glucose' });
    const [, reply] = await savedMessages(services, id);
    expect(reply.explained[0].text).toBe('Glucose is blood sugar.');
    expect(mock.getRequests()).toHaveLength(1);
  });

  test('gives up on a malformed reply after one retry', async () => {
    mock.on({}, { content: 'Not what was asked for.' });
    await expect(explain(services, { biomarker: 'glucose' })).rejects.toThrow('malformed');
    expect(mock.getRequests()).toHaveLength(2);
  });

  test('does not retry a refusal', async () => {
    mock.on({}, { content: EXPLANATION }).setMisbehavior('refusal');
    await expect(explain(services, { biomarker: 'glucose' })).rejects.toThrow('refused');
    expect(mock.getRequests()).toHaveLength(1);
  });

  test('takes a cut stream for an unreachable provider', async () => {
    const cut = { chunkSize: 2, latency: 5, truncateAfterChunks: 8 };
    mock.on({}, { content: 'A reply that never gets to its end.' }, cut);
    await expect(ask(services, 'How did I sleep?')).rejects.toThrow('unreachable');
    expect(await loadConnection(services)).toMatchObject({ status: 'unreachable' });
  });
});
