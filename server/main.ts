import { getRequestListener } from '@hono/node-server';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Pool } from 'pg';
import { createApp } from './app';
import { ConfigError, readConfig, type Config } from './config';
import { causeOf, logToConsole as log } from './log';
import { createPool } from './postgres/pool';
import { createPostgresStore } from './postgres/postgresStore';
import { migrate, sweep } from './postgres/upkeep';

const SWEEP_EVERY_MS = 5 * 60_000;
const SLOW_CLIENT_LIMITS = { headersTimeout: 15_000, requestTimeout: 60_000 };
const SHUTDOWN_GRACE_MS = 10_000;

function sweepAndLog(pool: Pool): void {
  sweep(pool, new Date()).then(
    (count) => log('swept', { count }),
    (error) => log('sweep failed', { cause: causeOf(error) }),
  );
}

/** Lets the requests under way finish, and hangs up on each client once it has its answer. */
async function drain(server: Server): Promise<void> {
  setInterval(() => server.closeIdleConnections(), 100).unref();
  setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS).unref();
  await once(server.close(), 'close');
}

async function serve(config: Config): Promise<void> {
  const pool = createPool(config.databaseUrl, log);
  await migrate(pool).catch((error) => {
    throw new ConfigError(
      `The database at DATABASE_URL can't be used: ${error.message || error.code}`,
    );
  });

  const store = createPostgresStore(pool, config.maxStorageBytes);
  const app = createApp({ store, log, rateLimits: config.rateLimits });
  const server = createServer(SLOW_CLIENT_LIMITS, getRequestListener(app.fetch));
  const toldToStop = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
  await once(server.listen(config.port, config.host), 'listening');
  log('listening', { host: config.host, port: (server.address() as AddressInfo).port });

  sweepAndLog(pool);
  const sweeper = setInterval(sweepAndLog, SWEEP_EVERY_MS, pool);

  await toldToStop;
  log('stopping');
  clearInterval(sweeper);
  await drain(server);
  await pool.end();
}

async function main(): Promise<void> {
  try {
    await serve(readConfig(process.env));
  } catch (error) {
    console.error(error instanceof ConfigError ? error.message : error);
    process.exit(1);
  }
}

void main();
