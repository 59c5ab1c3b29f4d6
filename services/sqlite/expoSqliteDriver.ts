import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqliteDriver, SqlValue } from '@/db/driver';
import type { FileStore } from '@/services/files/types';

const DATABASE_NAME = 'nadilo.db';

export async function openExpoSqlite(name: string, directory?: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name, { useNewConnection: true }, directory);
  return {
    async query(sql, params = []) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

/** SQLCipher, on a file at the top of the data folder. */
export function createExpoSqliteDriver(files: FileStore): SqliteDriver {
  // A journal may lie beside the database, under the same name with a suffix.
  const ownFiles = async (): Promise<string[]> =>
    (await files.list('')).filter((name) => name.startsWith(DATABASE_NAME));
  const folderPath = async (): Promise<string> => decodeURI(new URL(await files.uri('')).pathname);

  return {
    exists: async () => (await files.size(DATABASE_NAME)) !== null,
    async open(key) {
      const connection = await openExpoSqlite(DATABASE_NAME, await folderPath());
      // A raw key skips SQLCipher's slow stretching, which only a password needs.
      await connection.query(`PRAGMA key = "x'${key}'"`);
      return connection;
    },
    async remove() {
      for (const name of await ownFiles()) await files.remove(name);
    },
    async setAside(folder) {
      const names = await ownFiles();
      for (const name of names) await files.moveInto(name, folder);
      return async () => {
        for (const name of names) await files.moveInto(`${folder}/${name}`, '');
      };
    },
  };
}
