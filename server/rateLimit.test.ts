import { serveApp } from '@/test/linkApp';
import { newOwner } from '@/test/linkServer';

const serveOneOfEach = (trustedProxies = 0) =>
  serveApp({ rateLimits: { uploadsPerHour: 1, readsPerMinute: 1, trustedProxies } });

async function statusesFor(url: string, ...forwardedFor: string[]) {
  const statuses = [];
  for (const addresses of forwardedFor) {
    statuses.push((await fetch(url, { headers: { 'X-Forwarded-For': addresses } })).status);
  }
  return statuses;
}

test('refuses an upload over the limit and says when to retry', async () => {
  const url = await serveOneOfEach();
  await newOwner().put(url, 'sealed');
  const refused = await newOwner().put(url, 'sealed');
  expect(refused.status).toBe(429);
  expect(Number(refused.headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('lets a client revoke when its reads and uploads are spent', async () => {
  const url = await serveOneOfEach();
  const owner = newOwner();
  await owner.put(url, 'sealed');
  await owner.get(url);
  expect((await owner.revoke(url)).status).toBe(204);
});

test('does not limit the health route', async () => {
  expect(await statusesFor(`${await serveOneOfEach()}/health`, '', '')).toEqual([200, 200]);
});

test('trusts no proxy header by default', async () => {
  expect(await statusesFor(await serveOneOfEach(), '192.0.2.1', '192.0.2.2')).toEqual([200, 429]);
});

test('tells clients apart behind a trusted proxy', async () => {
  expect(await statusesFor(await serveOneOfEach(1), '192.0.2.1', '192.0.2.2')).toEqual([200, 200]);
});

test('ignores what a client wrote before the trusted proxy’s entry', async () => {
  const url = await serveOneOfEach(1);
  expect(await statusesFor(url, '192.0.2.1', '192.0.2.9, 192.0.2.1')).toEqual([200, 429]);
});

test('counts an IPv6 /64 as one client', async () => {
  const url = await serveOneOfEach(1);
  const statuses = await statusesFor(url, '2001:db8::1', '2001:db8:0:0:7::2', '2001:db8:0:1::1');
  expect(statuses).toEqual([200, 429, 200]);
});
