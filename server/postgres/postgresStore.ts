import type { Pool } from 'pg';
import type { HandoutStore, Upload, UploadResult } from '../store';

// Each has a name, so that a connection plans it only once.
const INSERT = {
  name: 'insert',
  text: `INSERT INTO handouts (id, body, expires_at)
         SELECT $1, $2, $3 WHERE (SELECT sum(bytes) FROM handout_bytes) <= $4
         ON CONFLICT DO NOTHING`,
};
const COMPARE = {
  name: 'compare',
  text: 'SELECT expires_at, body = $2 AND expires_at > $3 AS repeated FROM handouts WHERE id = $1',
};
const READ = {
  name: 'read',
  // pg receives every value as text, and base64 is a third shorter than the default hex.
  text: `SELECT encode(body, 'base64') AS body FROM handouts WHERE id = $1 AND expires_at > $2`,
};
const REVOKE = {
  name: 'revoke',
  text: `INSERT INTO handouts (id, expires_at) VALUES ($1, $2)
         ON CONFLICT (id) DO UPDATE SET body = NULL, expires_at = $2`,
};

export function createPostgresStore(pool: Pool, maxStorageBytes: number): HandoutStore {
  async function whyNotInserted({ id, body }: Upload, now: Date): Promise<UploadResult> {
    const [row] = (await pool.query({ ...COMPARE, values: [id, body, now] })).rows;
    if (!row) return { outcome: 'full' };
    return row.repeated
      ? { outcome: 'repeated', expiresAt: row.expires_at }
      : { outcome: 'conflict' };
  }

  return {
    async put(upload, now) {
      const { id, body, expiresAt } = upload;
      const values = [id, body, expiresAt, maxStorageBytes - body.length];
      const { rowCount } = await pool.query({ ...INSERT, values });
      return rowCount ? { outcome: 'created', expiresAt } : whyNotInserted(upload, now);
    },
    async get(id, now) {
      const [row] = (await pool.query({ ...READ, values: [id, now] })).rows;
      return row?.body ? Buffer.from(row.body, 'base64') : null;
    },
    async revoke(id, barredUntil) {
      await pool.query({ ...REVOKE, values: [id, barredUntil] });
    },
    async check() {
      await pool.query('SELECT FROM handouts LIMIT 0');
    },
  };
}
