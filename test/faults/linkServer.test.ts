import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { request } from 'node:http';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { createScratchSchema, newOwner, startServer } from '../linkServer';
import { describeWith } from '../prerequisites';

const newBody = () => randomBytes(50_000).toString('hex');

async function untilLogged(server, event: string) {
  while (!server.output().includes(event)) await sleep(10);
}

test('refuses to start without a database address', async () => {
  await expect(startServer({ DATABASE_URL: '' })).rejects.toThrow(/code 1: Set DATABASE_URL/);
});

test('refuses to start when the database hangs up, and keeps its password out of the message', async () => {
  const database = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  await once(database, 'listening');
  const DATABASE_URL = `postgres://nadilo:hunter2@127.0.0.1:${database.address().port}/nadilo`;

  const { message } = await startServer({ DATABASE_URL }).catch((error) => error);
  database.close();

  expect(message).toMatch(/code 1: The database at DATABASE_URL can't be used/);
  expect(message).not.toContain('hunter2');
});

describeWith('PostgreSQL')('server processes on one database', () => {
  let schema, servers;
  beforeEach(async () => {
    schema = await createScratchSchema();
    servers = [];
  });
  afterEach(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await schema.drop();
  });

  async function start(settings = {}) {
    const server = await startServer({ DATABASE_URL: schema.url, ...settings });
    servers.push(server);
    return server;
  }

  test('refuse a setting that is not a number, by name', async () => {
    await expect(start({ MAX_STORAGE_MB: '10GB' })).rejects.toThrow('MAX_STORAGE_MB must be');
  });

  test('lose no acknowledged upload when one is killed among uploads', async () => {
    const server = await start();
    const acknowledged = [];
    async function uploadUntilKilled() {
      for (let round = 0; round < 50; round += 1) {
        const upload = { owner: newOwner(), body: newBody() };
        if ((await upload.owner.put(server.url, upload.body)).ok) acknowledged.push(upload);
        if (acknowledged.length >= 40) void server.stop('SIGKILL');
      }
    }
    const uploaders = await Promise.allSettled(Array.from({ length: 8 }, uploadUntilKilled));
    expect(uploaders.map(({ status }) => status)).toContain('rejected');
    expect(acknowledged.length).toBeGreaterThanOrEqual(40);

    const { url } = await start();
    for (const { owner, body } of acknowledged) {
      expect(await (await owner.get(url)).text()).toBe(body);
    }
  });

  test('let one of two racing uploads win', async () => {
    const pair = await Promise.all([start(), start()]);
    for (let round = 0; round < 20; round += 1) {
      const owner = newOwner();
      const bodies = [newBody(), newBody()];
      const answers = await Promise.all(pair.map(({ url }, side) => owner.put(url, bodies[side])));
      const statuses = answers.map(({ status }) => status);
      expect(statuses.toSorted()).toEqual([201, 409]);
      expect(await (await owner.get(pair[0].url)).text()).toBe(bodies[statuses.indexOf(201)]);
    }
  });

  test('all honour a revoke at once', async () => {
    const [first, second] = await Promise.all([start(), start()]);
    const owner = newOwner();
    await owner.put(first.url, 'sealed');
    expect((await owner.get(second.url)).status).toBe(200);
    await owner.revoke(first.url);
    expect((await owner.get(second.url)).status).toBe(404);
  });

  test('finish an upload that is under way when told to stop', async () => {
    const server = await start();
    const { id, headers } = newOwner();
    const upload = request(`${server.url}/handouts/${id}`, {
      method: 'PUT',
      headers: { ...headers, Expect: '100-continue' },
    });
    await once(upload, 'continue');

    const exitCode = server.stop('SIGTERM');
    await untilLogged(server, 'stopping');
    const [response] = await once(upload.end('sealed'), 'response');

    expect([response.resume().statusCode, await exitCode]).toEqual([201, 0]);
  });

  test('carry on after the database drops their connections', async () => {
    const server = await start({ PGAPPNAME: schema.name });
    await untilLogged(server, 'swept');
    await schema.pool.query(
      'SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE application_name = $1',
      [schema.name],
    );
    await untilLogged(server, 'connection lost');
    expect((await newOwner().put(server.url, 'sealed')).status).toBe(201);
  });
});
