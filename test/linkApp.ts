import { serve } from '@hono/node-server';
import { once } from 'node:events';
import { createMemoryStore } from '@/dev/host/memoryStore';
import { createApp } from '@/server/app';

const servers = [];

afterEach(() => {
  for (const server of servers.splice(0)) server.close().closeAllConnections();
});

/** Serves the link service from this process, on loopback, until the test ends. Returns its URL. */
export async function serveApp(parts: Partial<Parameters<typeof createApp>[0]> = {}) {
  const app = createApp({ store: createMemoryStore(), log: () => undefined, ...parts });
  const server = serve({ fetch: app.fetch, hostname: '127.0.0.1', port: 0 });
  servers.push(server);
  await once(server, 'listening');
  return `http://127.0.0.1:${server.address().port}`;
}
