/** The link service as an operator runs it, for tests and benchmarks. */
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import type { Pool } from 'pg';
import { linkIdOf } from '@/domain/handout/link';
import { createPool } from '@/server/postgres/pool';

export interface ScratchSchema {
  name: string;
  url: string;
  pool: Pool;
  drop(): Promise<void>;
}

/** A new schema in the database at DATABASE_URL. Through `url`, no other table can be seen. */
export async function createScratchSchema(): Promise<ScratchSchema> {
  const name = `nadilo_scratch_${randomBytes(8).toString('hex')}`;
  const address = process.env.DATABASE_URL ?? '';
  const settings = new URLSearchParams({ options: `--search_path=${name}` });
  const url = `${address}${address.includes('?') ? '&' : '?'}${settings}`;
  const pool = createPool(url, () => undefined);
  await pool.query(`CREATE SCHEMA ${name}`);

  async function drop(): Promise<void> {
    await pool.query(`DROP SCHEMA ${name} CASCADE`);
    await pool.end();
  }

  if ((await pool.query('SELECT current_schema')).rows[0].current_schema !== name) {
    await drop();
    throw new Error(
      'DATABASE_URL ignores the search path. Connect directly, not through a pooler.',
    );
  }
  return { name, url, pool, drop };
}

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  output(): string;
  /** Resolves to the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Starts it on a free loopback port. Rejects with what it printed if it refuses to start. */
export function startServer(settings: Record<string, string>): Promise<ServerProcess> {
  const noLimit = '1000000000';
  const child = spawn(process.execPath, ['--import', 'tsx', 'main.ts'], {
    cwd: join(__dirname, '../server'),
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      UPLOADS_PER_HOUR: noLimit,
      READS_PER_MINUTE: noLimit,
      ...settings,
    },
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  function stop(signal?: NodeJS.Signals): Promise<number | null> {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    void exitCode.then((code) => reject(new Error(`Exit code ${code}: ${output}`)));
    child.stdout.once('data', () => {
      const url = `http://127.0.0.1:${/"port":(\d+)/.exec(output)?.[1]}`;
      resolve({ url, pid: child.pid, output: () => output, stop });
    });
  });
}

interface Owner {
  token: string;
  id: string;
  headers: Record<string, string>;
  put(serverUrl: string, body: BodyInit): Promise<Response>;
  get(serverUrl: string): Promise<Response>;
  revoke(serverUrl: string): Promise<Response>;
}

/** A new owner token, and the three requests for its handout. */
export function newOwner(): Owner {
  const token = randomBytes(32).toString('hex');
  const id = linkIdOf(token);
  const headers = { Authorization: `Bearer ${token}`, 'Content-Type': 'application/octet-stream' };
  const send = (
    serverUrl: string,
    request?: RequestInit & { duplex?: 'half' },
  ): Promise<Response> => fetch(`${serverUrl}/handouts/${id}`, request);
  return {
    token,
    id,
    headers,
    put: (serverUrl, body) => send(serverUrl, { method: 'PUT', headers, body, duplex: 'half' }),
    get: (serverUrl) => send(serverUrl),
    revoke: (serverUrl) => send(serverUrl, { method: 'DELETE', headers }),
  };
}

/** A body that sends its start, then waits to be finished. */
export function slowBody(start: string | Buffer): { stream: ReadableStream; finish(): void } {
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  void writer.write(Buffer.from(start));
  return { stream: readable, finish: () => void writer.close().catch(() => undefined) };
}
