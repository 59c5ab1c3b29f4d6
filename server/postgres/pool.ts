import { Pool } from 'pg';
import { causeOf, type Log } from '../log';

const TIME_LIMIT_MS = 10_000;

export function createPool(connectionString: string, log: Log): Pool {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: TIME_LIMIT_MS,
    query_timeout: TIME_LIMIT_MS,
  });
  // Without both listeners, a restart of the database would end the process.
  pool.on('connect', (client) =>
    client.on('error', (error) => log('connection lost', { cause: causeOf(error) })),
  );
  pool.on('error', () => undefined);
  return pool;
}
