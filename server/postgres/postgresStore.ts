import type { Pool } from 'pg';
import type { HandoutStore, Upload, UploadResult } from '../store';

const PIECE_BYTES = 32_768;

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
  // It comes in pieces, since Node takes far longer over one large string than several small ones.
  text: `SELECT encode(substr(body, start, ${PIECE_BYTES}), 'base64') AS piece
         FROM handouts, generate_series(1, length(body), ${PIECE_BYTES}) AS start
         WHERE id = $1 AND expires_at > $2 ORDER BY start`,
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
      const { rows } = await pool.query({ ...READ, values: [id, now] });
      const pieces = rows.map(({ piece }) => Buffer.from(piece, 'base64'));
      return pieces.length > 0 ? Buffer.concat(pieces) : null;
    },
    async revoke(id, barredUntil) {
      await pool.query({ ...REVOKE, values: [id, barredUntil] });
    },
    async check() {
      await pool.query('SELECT FROM handouts LIMIT 0');
    },
  };
}
