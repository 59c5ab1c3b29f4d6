import { PROVIDERS } from '@/domain/ai/account';
import { ask, explain } from '@/test/ai';
import { chatChunk, createHttpServices, KEY, sendEvents, startProvider } from '@/test/aiProvider';
import { createFakeClock } from '@/test/fakes/clock';
import { storeLabs } from '@/test/labs';
import { connect, loadConnection } from '@/workflows/ai/connection';
import { createHttpTransport } from './httpTransport';

let server;
beforeEach(async () => (server = await startProvider()));
afterEach(() => server.stop());

const anthropic = (type, message, more = {}) => ({
  type: 'error',
  error: { type, message, ...more },
});
const openai = (code, message = 'No.') => ({ error: { type: code, code, message } });

const REJECTED = { status: 'keyMissing', pause: 'keyRejected' };
const UNREACHABLE = { status: 'unreachable' };
const spent = (pause, resetsAt = null) => ({ status: 'quotaSpent', pause, resetsAt });

// prettier-ignore
const ANTHROPIC_ANSWERS = [
  ['a rejected key', 401, anthropic('authentication_error', 'invalid x-api-key'), {}, REJECTED],
  ['retry-after', 429, anthropic('rate_limit_error', 'Slow down.'), { 'retry-after': '30' }, spent('rateLimited', '2027-01-07T08:00:30.000Z')],
  ['a reset header', 429, anthropic('rate_limit_error', 'Slow down.'), { 'anthropic-ratelimit-tokens-reset': '2027-01-07T08:01:00Z' }, spent('rateLimited', '2027-01-07T08:01:00.000Z')],
  ['spent usage with a date', 400, anthropic('invalid_request_error', 'You will regain access on 2027-02-01 at 00:00 UTC.'), {}, spent('usageSpent', '2027-02-01T00:00:00.000Z')],
  ['a spend limit', 429, anthropic('rate_limit_error', 'No.', { details: { error_code: 'enforced_spend_limit_reached' } }), {}, spent('usageSpent')],
  ['payment required', 402, anthropic('billing_error', 'No.'), {}, spent('noCredit')],
  ['a low balance', 400, anthropic('invalid_request_error', 'Your credit balance is too low.'), {}, spent('noCredit')],
  ['overload', 529, anthropic('overloaded_error', 'Overloaded'), {}, UNREACHABLE],
  ['a server error', 500, anthropic('api_error', 'Sorry.'), {}, UNREACHABLE],
];

// prettier-ignore
const OPENAI_ANSWERS = [
  ['a rejected key', 401, openai('invalid_api_key'), {}, REJECTED],
  ['retry-after', 429, openai('rate_limit_exceeded'), { 'retry-after': '20' }, spent('rateLimited', '2027-01-07T08:00:20.000Z')],
  ['a reset header', 429, openai('rate_limit_exceeded'), { 'x-ratelimit-reset-tokens': '6m0s' }, spent('rateLimited', '2027-01-07T08:06:00.000Z')],
  ['a spent quota', 429, openai('insufficient_quota'), { 'x-ratelimit-reset-tokens': '1s' }, spent('usageSpent')],
  ['an empty balance', 429, openai('credit_balance_exhausted'), {}, spent('noCredit')],
  ['payment required', 402, openai('payment_required'), {}, spent('noCredit')],
  ['a server error', 503, openai('server_error'), {}, UNREACHABLE],
];

describe.each(PROVIDERS)('%s', (provider) => {
  let services;
  beforeEach(async () => (services = await createHttpServices(provider, server.address)));

  test.each(provider === 'anthropic' ? ANTHROPIC_ANSWERS : OPENAI_ANSWERS)(
    'pauses after one request that meets %s',
    async (_name, status, body, headers, state) => {
      server.answerJson(status, body, headers);
      await expect(ask(services, 'First')).rejects.toThrow();
      await expect(ask(services, 'Second')).rejects.toThrow();
      expect(await loadConnection(services)).toMatchObject(state);
      expect(server.requests).toHaveLength(1);
    },
  );

  test('takes a Wi-Fi login page for an unreachable provider', async () => {
    server.answerWith((response) => response.end('<html>Please sign in</html>'));
    await expect(ask(services, 'Hello')).rejects.toThrow('unreachable');
  });

  test('does not pause for a model that the provider has retired', async () => {
    server.answerJson(404, openai('model_not_found'));
    await expect(ask(services, 'Hello')).rejects.toThrow('notAccepted');
    expect(await loadConnection(services)).toMatchObject({ pause: null });
  });

  test('does not follow a redirect with the key', async () => {
    server.answerJson(307, {}, { location: `${server.address}/elsewhere` });
    await expect(ask(services, 'Hello')).rejects.toThrow('unreachable');
    expect(server.requests).toHaveLength(1);
  });

  test('checks a key with one request that has no body', async () => {
    server.answerJson(200, { data: [{ id: 'a-model' }] });
    await connect(services, { provider, address: server.address, key: KEY });
    const header =
      provider === 'anthropic' ? { 'x-api-key': KEY } : { authorization: `Bearer ${KEY}` };
    expect(server.requests).toMatchObject([{ body: '', headers: header }]);
  });

  test('throws an error that holds nothing of the request', async () => {
    server.answerJson(400, openai('bad_request', 'Could not parse: marzipan'));
    const error = await ask(services, 'marzipan').catch((thrown) => thrown);
    expect(JSON.stringify([error, error.message, error.cause])).not.toContain('marzipan');
  });
});

test('asks OpenAI not to store the request, and sets no temperature', async () => {
  server.answerJson(500, {});
  await ask(await createHttpServices('openai', server.address), 'Hello').catch(() => {});
  const body = JSON.parse(server.requests[0].body);
  expect(body).toMatchObject({ store: false, max_output_tokens: expect.any(Number) });
  expect(body).not.toHaveProperty('temperature');
});

test('recognises a spent quota that OpenAI reports inside a stream', async () => {
  server.answerWith((response) => {
    sendEvents(response, [{ type: 'error', sequence_number: 0, ...openai('insufficient_quota') }]);
    response.end();
  });
  const services = await createHttpServices('openai', server.address);
  await expect(ask(services, 'Hello')).rejects.toThrow('usageSpent');
});

test.each([
  ['content_filter', 'refused'],
  ['length', 'malformed'],
])('does not retry a reply that ends with %s', async (finishReason, failure) => {
  server.answerWith((response) => {
    sendEvents(response, [chatChunk('{"summary": "', finishReason)]);
    response.end();
  });
  const services = await createHttpServices('compatible', server.address);
  await storeLabs(services, { name: 'Glucose', value: '105', unit: 'mg/dL' });
  await expect(explain(services, { biomarker: 'glucose' })).rejects.toThrow(failure);
  expect(server.requests).toHaveLength(1);
});

test('gives up on a provider that never answers', async () => {
  jest.useFakeTimers();
  const silent = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  const account = { provider: 'openai', address: server.address, key: KEY };
  const outcome = createHttpTransport(silent, createFakeClock())
    .listModels(account)
    .catch((error) => error.failure);
  await jest.advanceTimersByTimeAsync(60_000);
  jest.useRealTimers();
  expect(await outcome).toBe('unreachable');
});
