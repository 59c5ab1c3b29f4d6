import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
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
  const exists = async (): Promise<boolean> => (await files.size(DATABASE_NAME)) !== null;
  const folderPath = async (): Promise<string> => decodeURI(new URL(await files.uri('')).pathname);

  return {
    exists,
    async open(key) {
      const connection = await openExpoSqlite(DATABASE_NAME, await folderPath());
      // A raw key skips SQLCipher's slow stretching, which only a password needs.
      await connection.query(`PRAGMA key = "x'${key}'"`);
      return connection;
    },
    async remove() {
      if (await exists()) await deleteDatabaseAsync(DATABASE_NAME, await folderPath());
    },
  };
}
