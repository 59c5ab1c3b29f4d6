import { randomBytes } from 'node:crypto';
import { createMemoryStore } from '@/dev/host/memoryStore';
import { createFakeClock } from '@/test/fakes/clock';
import { serveApp } from '@/test/linkApp';
import { createScratchSchema, newOwner, slowBody } from '@/test/linkServer';
import { describeWith } from '@/test/prerequisites';
import { createPostgresStore } from './postgres/postgresStore';
import { migrate } from './postgres/upkeep';
import type { HandoutStore } from './store';

const TWO_MIB = 2 * 1024 * 1024;
const A_WEEK_ON = '2027-01-14T08:00:00.000Z';

async function wholeAnswer(response: Response) {
  const { date: _, ...headers } = Object.fromEntries(response.headers);
  return { status: response.status, headers, body: await response.text() };
}

function testRoutes(openStore: () => HandoutStore) {
  let url, clock, owner;
  beforeEach(async () => {
    clock = createFakeClock();
    owner = newOwner();
    url = await serveApp({ store: openStore(), now: clock.now });
  });

  test('accepts an upload for seven days', async () => {
    const response = await owner.put(url, 'sealed');
    expect([response.status, await response.json()]).toEqual([201, { expiresAt: A_WEEK_ON }]);
  });

  test('serves the bytes that were uploaded, up to 2 MiB', async () => {
    const bytes = randomBytes(TWO_MIB);
    await owner.put(url, bytes);
    const served = Buffer.from(await (await owner.get(url)).arrayBuffer());
    expect(served.equals(bytes)).toBe(true);
  });

  test('lets nothing cache a handout', async () => {
    await owner.put(url, 'sealed');
    expect((await owner.get(url)).headers.get('Cache-Control')).toBe('no-store');
  });

  test('answers the same bytes again with their first expiry', async () => {
    await owner.put(url, 'sealed');
    clock.set('2027-01-08T08:00:00Z');
    const response = await owner.put(url, 'sealed');
    expect([response.status, await response.json()]).toEqual([200, { expiresAt: A_WEEK_ON }]);
  });

  test('refuses other bytes and keeps the first', async () => {
    await owner.put(url, 'first');
    expect((await owner.put(url, 'other')).status).toBe(409);
    expect(await (await owner.get(url)).text()).toBe('first');
  });

  test('refuses a body one byte over 2 MiB', async () => {
    expect((await owner.put(url, Buffer.alloc(TWO_MIB + 1))).status).toBe(413);
  });

  test('refuses an endless body as soon as it passes 2 MiB', async () => {
    const body = slowBody(Buffer.alloc(TWO_MIB + 1));
    expect((await owner.put(url, body.stream)).status).toBe(413);
  });

  test('refuses an empty body', async () => {
    expect((await owner.put(url, '')).status).toBe(400);
  });

  test('refuses a body that is not declared as bytes', async () => {
    owner.headers['Content-Type'] = 'text/html';
    expect((await owner.put(url, '<p>')).status).toBe(415);
  });

  test('stops serving at the moment of expiry, however recently it was read', async () => {
    await owner.put(url, 'sealed');
    clock.set('2027-01-14T07:59:59.999Z');
    expect((await owner.get(url)).status).toBe(200);
    clock.set(A_WEEK_ON);
    expect((await owner.get(url)).status).toBe(404);
  });

  test('answers alike for an unknown, a malformed, a revoked and an expired id', async () => {
    const revoked = newOwner();
    await owner.put(url, 'sealed');
    clock.set(A_WEEK_ON);
    await revoked.put(url, 'sealed');
    await revoked.revoke(url);

    const unknown = await wholeAnswer(await newOwner().get(url));
    expect(unknown).toMatchObject({ status: 404, body: 'not available' });
    expect(await wholeAnswer(await fetch(`${url}/handouts/%00'`))).toEqual(unknown);
    expect(await wholeAnswer(await revoked.get(url))).toEqual(unknown);
    expect(await wholeAnswer(await owner.get(url))).toEqual(unknown);
  });

  test('confirms a revoke each time that it is asked', async () => {
    await owner.put(url, 'sealed');
    expect((await owner.revoke(url)).status).toBe(204);
    expect((await owner.revoke(url)).status).toBe(204);
  });

  test('refuses the same bytes after a revoke', async () => {
    await owner.put(url, 'sealed');
    await owner.revoke(url);
    expect((await owner.put(url, 'sealed')).status).toBe(409);
  });

  test('holds a revoke that overtakes a slow upload', async () => {
    const body = slowBody('sealed');
    const upload = owner.put(url, body.stream);
    await owner.revoke(url);
    body.finish();
    expect((await upload).status).toBe(409);
    expect((await owner.get(url)).status).toBe(404);
  });

  describe.each([
    ['no token', () => ''],
    ['the token of another handout', () => `Bearer ${newOwner().token}`],
    ['the id for a token', () => `Bearer ${owner.id}`],
  ])('with %s', (_, authorization) => {
    test('refuses an upload', async () => {
      owner.headers.Authorization = authorization();
      expect((await owner.put(url, 'sealed')).status).toBe(403);
    });

    test('refuses a revoke', async () => {
      await owner.put(url, 'sealed');
      owner.headers.Authorization = authorization();
      expect((await owner.revoke(url)).status).toBe(403);
      expect((await owner.get(url)).status).toBe(200);
    });
  });
}

describe('on the store in memory', () => testRoutes(createMemoryStore));

describeWith('PostgreSQL')('on PostgreSQL', () => {
  let schema;
  beforeAll(async () => {
    schema = await createScratchSchema();
    await migrate(schema.pool);
  });
  afterAll(() => schema.drop());

  testRoutes(() => createPostgresStore(schema.pool, 10 * TWO_MIB));
});
