import type { HandoutStore } from '@/server/store';

/** The link service's store, for as long as the process lives. A revoked id has no body. */
export function createMemoryStore(): HandoutStore {
  const rows = new Map<string, { body: Buffer | null; expiresAt: Date }>();
  return {
    async put({ id, body, expiresAt }, now) {
      const row = rows.get(id);
      if (!row) {
        rows.set(id, { body, expiresAt });
        return { outcome: 'created', expiresAt };
      }
      const repeated = row.expiresAt > now && row.body?.equals(body);
      return repeated ? { outcome: 'repeated', expiresAt: row.expiresAt } : { outcome: 'conflict' };
    },
    async get(id, now) {
      const row = rows.get(id);
      return row?.body && row.expiresAt > now ? new Uint8Array(row.body) : null;
    },
    revoke: async (id, barredUntil) => void rows.set(id, { body: null, expiresAt: barredUntil }),
    check: async () => undefined,
  };
}
