import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { inTransaction, type SqlConnection, type SqliteDriver, type SqlValue } from './driver';
import { migrate } from './migrate';
import { MIGRATIONS } from './migrations/steps';

/** Drizzle's `transaction` would let other statements in between its own: use `writeAll`. */
export type Database = Omit<SqliteRemoteDatabase, 'transaction'>;

type WriteListener = (tableNames: string[]) => void;

/** The life of the file behind a `Database`. */
export interface DatabaseFile {
  exists(): Promise<boolean>;
  /** Opens and migrates it, unless it is open already. */
  open(key: string): Promise<void>;
  close(): Promise<void>;
  erase(): Promise<void>;
  /** Gives the way to undo it, which erases whatever database has been made since. */
  setAside(folder: string): Promise<() => Promise<void>>;
  /**
   * Commits all that `work` writes or none, for more rows than `writeAll` should hold in memory.
   * Every other query waits meanwhile, so `work` must use only the database that it is handed.
   */
  transaction(work: (db: Database) => Promise<void>): Promise<void>;
  /** Tells which tables a committed write touched. Returns the way to stop listening. */
  onWrite(listener: WriteListener): () => void;
}

interface Statement {
  sql: string;
  params: SqlValue[];
  method: string;
}

const WRITTEN_TABLE = /^(?:insert into|update|delete from) "(\w+)"/i;

const tablesWrittenBy = (statements: Statement[]): string[] =>
  statements.flatMap(({ sql }) => WRITTEN_TABLE.exec(sql)?.[1] ?? []);

async function execute(
  connection: SqlConnection,
  statement: Statement,
): Promise<{ rows: unknown[] }> {
  const rows = await connection.query(statement.sql, statement.params);
  // For `get`, Drizzle expects the one row in place of the list, and undefined when there is none.
  return { rows: statement.method === 'get' ? (rows[0] as SqlValue[]) : rows };
}

async function connect(driver: SqliteDriver, key: string): Promise<SqlConnection> {
  const connection = await driver.open(key);
  try {
    // Deleted rows are overwritten, not left in free pages.
    await connection.query('PRAGMA secure_delete = ON');
    await migrate(connection, MIGRATIONS);
    return connection;
  } catch (error) {
    await connection.close();
    throw error;
  }
}

export function createDatabase(driver: SqliteDriver): { db: Database; dbFile: DatabaseFile } {
  const listeners = new Set<WriteListener>();
  let connection: SqlConnection | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  /** There is one connection, so everything waits its turn and nothing lands inside a batch. */
  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const result = queue.then(work);
    queue = result.catch(() => undefined);
    return result;
  }

  /** Does the work in its turn, and then tells the listeners of the `written` tables. */
  async function run<Result>(
    written: string[],
    work: (open: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    const result = await inTurn(() => {
      if (!connection) throw new Error('The database is not open.');
      return work(connection);
    });
    if (written.length > 0) listeners.forEach((listener) => listener(written));
    return result;
  }

  function runOne(statement: Statement): Promise<{ rows: unknown[] }> {
    return run(tablesWrittenBy([statement]), (open) => execute(open, statement));
  }

  function runBatch(statements: Statement[]): Promise<{ rows: unknown[] }[]> {
    return run(tablesWrittenBy(statements), (open) =>
      inTransaction(open, async () => {
        const results = [];
        for (const statement of statements) results.push(await execute(open, statement));
        return results;
      }),
    );
  }

  function transaction(work: (db: Database) => Promise<void>): Promise<void> {
    const written: string[] = [];
    return run(written, (open) => {
      const db = drizzle((sql, params, method) => {
        const statement = { sql, params, method };
        written.push(...tablesWrittenBy([statement]));
        return execute(open, statement);
      });
      return inTransaction(open, () => work(db));
    });
  }

  async function close(): Promise<void> {
    // A connection whose closing fails is of no more use either.
    const closing = connection;
    connection = null;
    await closing?.close();
  }

  const erase = (): Promise<void> => close().then(() => driver.remove());

  return {
    db: drizzle((sql, params, method) => runOne({ sql, params, method }), runBatch),
    dbFile: {
      exists: () => driver.exists(),
      open: (key) =>
        inTurn(async () => {
          connection ??= await connect(driver, key);
        }),
      close: () => inTurn(close),
      erase: () => inTurn(erase),
      async setAside(folder) {
        const moveBack = await inTurn(() => close().then(() => driver.setAside(folder)));
        return () => inTurn(() => erase().then(moveBack));
      },
      transaction,
      onWrite(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
  };
}
