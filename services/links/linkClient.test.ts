import { createLinkClient } from './linkClient';

const TOKEN = 'a'.repeat(64);
const SEALED = new Uint8Array([1, 2, 3]);

const answering = (status: number, body = '') =>
  createLinkClient('https://links.example', async () => new Response(body, { status }));

afterEach(() => jest.useRealTimers());

test('drops the slash that ends an address', () => {
  expect(createLinkClient('https://links.example/', jest.fn()).url).toBe('https://links.example');
});

test('sends nothing when it has no address', async () => {
  const send = jest.fn();
  await expect(createLinkClient(undefined, send).revoke(TOKEN)).rejects.toThrow();
  expect(send).not.toHaveBeenCalled();
});

test.each([
  [413, 'tooLarge'],
  [429, 'busy'],
  [507, 'busy'],
  [502, 'unreachable'],
])('takes a %i to mean %s', async (status, failure) => {
  await expect(answering(status).upload(TOKEN, SEALED)).rejects.toMatchObject({ failure });
});

test.each(['upload', 'revoke'])('does not take a Wi-Fi login page to confirm: %s', async (call) => {
  const answer = answering(200, '<h1>Sign in</h1>')[call](TOKEN, SEALED);
  await expect(answer).rejects.toMatchObject({ failure: 'unreachable' });
});

test('gives up on a service that never answers', async () => {
  jest.useFakeTimers();
  const hang = (_, { signal }) =>
    new Promise((_, reject) => signal.addEventListener('abort', reject));
  const upload = createLinkClient('https://links.example', hang).upload(TOKEN, SEALED);
  jest.runAllTimers();
  await expect(upload).rejects.toMatchObject({ failure: 'slow' });
});
