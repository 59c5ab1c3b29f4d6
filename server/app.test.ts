import { createMemoryStore } from '@/dev/host/memoryStore';
import { serveApp } from '@/test/linkApp';
import { newOwner, slowBody } from '@/test/linkServer';

const FRAGMENT = 'ab12'.repeat(24);

test('is healthy while its store answers', async () => {
  expect((await fetch(`${await serveApp()}/health`)).status).toBe(200);
});

test('is unhealthy when its store does not', async () => {
  const store = { ...createMemoryStore(), check: () => Promise.reject(new Error('down')) };
  expect((await fetch(`${await serveApp({ store })}/health`)).status).toBe(503);
});

test('does not call a handout unavailable when the store is down', async () => {
  const store = { ...createMemoryStore(), get: () => Promise.reject(new Error('down')) };
  expect((await newOwner().get(await serveApp({ store }))).status).toBe(503);
});

test('logs no address, token or body, even from an error that quotes them', async () => {
  const log = jest.fn();
  const put = ({ id, body }) => Promise.reject(new Error(`Failing row: ${id}, ${body}`));
  const url = await serveApp({ store: { ...createMemoryStore(), put }, log });

  await newOwner().put(url, 'sealed');
  await fetch(`${url}/%23${FRAGMENT}`, { redirect: 'manual' });

  expect(log.mock.calls).toEqual([
    ['failed', { cause: 'Error' }],
    ['request', { method: 'PUT', status: 503, ms: expect.any(Number) }],
    ['request', { method: 'GET', status: 302, ms: expect.any(Number) }],
  ]);
});

test('sheds uploads that would hold too much memory at once, then recovers', async () => {
  const url = await serveApp();
  const bodies = Array.from({ length: 17 }, () => slowBody(Buffer.alloc(2 * 1024 * 1024)));
  const uploads = bodies.map(({ stream }) => newOwner().put(url, stream));
  expect((await Promise.race(uploads)).status).toBe(503);

  bodies.forEach(({ finish }) => finish());
  await Promise.all(uploads);
  expect((await newOwner().put(url, 'sealed')).status).toBe(201);
});

test('forbids the viewer to load anything from elsewhere', async () => {
  const policy = (await fetch(await serveApp())).headers.get('Content-Security-Policy');
  const sources = policy.split('; ').flatMap((directive) => directive.split(' ').slice(1));
  expect(policy).toContain("default-src 'none'");
  expect(new Set(sources)).toEqual(new Set(["'none'", "'self'", 'blob:']));
});

test('mends a link whose # became %23 and that has words after it', async () => {
  const response = await fetch(`${await serveApp()}/%23${FRAGMENT}.Thanks`, { redirect: 'manual' });
  expect(response.headers.get('Location')).toBe(`./#${FRAGMENT}`);
});
