import type { Pool, PoolClient } from 'pg';
import { MIGRATIONS } from './migrations';

/** Keeps each deletion short, so that uploads never wait long for the byte counts. */
const SWEEP_BATCH = 200;

/** A transaction that one process at a time runs, of all those that share the tables. */
async function takingTurns<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    await client.query(`SELECT pg_advisory_xact_lock(hashtext(current_schema() || '.handouts'))`);
    const result = await work(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls the transaction back.
    client.release(true);
    throw error;
  }
}

export function migrate(pool: Pool): Promise<void> {
  return takingTurns(pool, async (client) => {
    await client.query('CREATE TABLE IF NOT EXISTS handout_migrations (step int PRIMARY KEY)');
    const applied = await client.query('SELECT step FROM handout_migrations');
    for (const [step, sql] of [...MIGRATIONS.entries()].slice(applied.rows.length)) {
      await client.query(sql);
      await client.query('INSERT INTO handout_migrations VALUES ($1)', [step]);
    }
  });
}

/** Deletes what has expired, and returns how many rows that was. */
export async function sweep(pool: Pool, now: Date): Promise<number> {
  const { rowCount } = await takingTurns(pool, (client) =>
    client.query(
      'DELETE FROM handouts WHERE id IN (SELECT id FROM handouts WHERE expires_at <= $1 LIMIT $2 FOR UPDATE)',
      [now, SWEEP_BATCH],
    ),
  );
  const swept = rowCount ?? 0;
  return swept < SWEEP_BATCH ? swept : swept + (await sweep(pool, now));
}
