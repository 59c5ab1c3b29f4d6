import initSqlJs, { type SqlJsStatic } from 'sql.js';
import type { SqliteDriver } from '@/db/driver';

let engine: Promise<SqlJsStatic> | undefined;

interface MemoryDriver extends SqliteDriver {
  /** Called with each statement before it runs. A test counts them here, or throws. */
  onStatement: (sql: string) => void;
  /** The file's bytes as of its last closing. */
  file: Uint8Array | null;
  filesSetAside: (Uint8Array | null)[];
}

/** Real SQLite in memory. It does not encrypt, but like SQLCipher it opens only with its own key. */
export function createMemoryDriver(file: Uint8Array | null = null) {
  let fileKey: string | null = null;

  const driver: MemoryDriver = {
    file,
    filesSetAside: [],
    onStatement: () => undefined,
    exists: async () => driver.file !== null || fileKey !== null,
    async open(key) {
      if (fileKey !== null && key !== fileKey) throw new Error('file is not a database');
      fileKey = key;
      engine ??= initSqlJs();
      const database = new (await engine).Database(driver.file);
      return {
        async query(sql, params) {
          driver.onStatement(sql);
          const statement = database.prepare(sql, params);
          try {
            const rows = [];
            while (statement.step()) rows.push(statement.get());
            return rows;
          } finally {
            statement.free();
          }
        },
        async close() {
          // Closing drops an open transaction. The savepoint gives the rollback one in any case.
          database.run('SAVEPOINT closing; ROLLBACK');
          driver.file = database.export();
          database.close();
        },
      };
    },
    async setAside() {
      const itsKey = fileKey;
      driver.filesSetAside.push(driver.file);
      await driver.remove();
      return async () => {
        driver.file = driver.filesSetAside.pop() ?? null;
        fileKey = itsKey;
      };
    },
    async remove() {
      driver.file = null;
      fileKey = null;
    },
  };
  return driver;
}
