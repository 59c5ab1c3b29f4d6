import { deleteDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver } from '@/db/driver';
import type { FileStore } from '@/services/files/types';
import type { SecretStore } from '@/services/secrets/types';
import type { Sharing } from '@/services/sharing/types';
import { openExpoSqlite } from '@/services/sqlite/expoSqliteDriver';
import { createMemoryFiles } from '@/test/fakes/files';

const DATABASE_NAME = 'nadilo-dev.db';

/** A browser has no SQLCipher, so this database is not encrypted. */
export const browserSqlite: SqliteDriver = {
  exists: async () => localStorage.getItem('databaseKey') !== null,
  open: () => openExpoSqlite(DATABASE_NAME),
  remove: () => deleteDatabaseAsync(DATABASE_NAME),
  setAside: () => Promise.reject(new Error('A browser cannot move its database.')),
};

export const browserSecrets: SecretStore = {
  get: async (name) => localStorage.getItem(name),
  set: async (name, value) => localStorage.setItem(name, value),
  remove: async (name) => localStorage.removeItem(name),
};

/** Files in memory, copied to the browser's Cache Storage so that they outlive a reload. */
export async function openBrowserFiles(name: string): Promise<FileStore> {
  const saved = await caches.open(name);
  const memory = createMemoryFiles(name);
  for (const request of await saved.keys()) {
    const path = decodeURIComponent(new URL(request.url).pathname.slice(1));
    const response = await saved.match(request);
    if (response) await memory.write(path, await response.bytes());
  }

  const keyOf = (path: string): string => `/${encodeURIComponent(path)}`;
  const blobOf = async (path: string): Promise<Blob> =>
    new Blob([(await memory.read(path)).slice()]);
  const save = async (path: string): Promise<void> =>
    saved.put(keyOf(path), new Response(await blobOf(path)));

  return {
    ...memory,
    write: (path, bytes) => memory.write(path, bytes).then(() => save(path)),
    append: (path, bytes) => memory.append(path, bytes).then(() => save(path)),
    async remove(target) {
      const before = [...memory.contents.keys()];
      await memory.remove(target);
      const gone = before.filter((path) => !memory.contents.has(path));
      await Promise.all(gone.map((path) => saved.delete(keyOf(path))));
    },
    uri: async (path) => URL.createObjectURL(await blobOf(path)),
  };
}

/** Downloads a file and copies a text, in place of the share sheet. */
export const browserSharing: Sharing = {
  async shareFile({ uri, name }) {
    Object.assign(document.createElement('a'), { href: uri, download: name }).click();
  },
  shareText: (text) => navigator.clipboard.writeText(text),
};
