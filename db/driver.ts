export type SqlValue = string | number | null | Uint8Array;

export interface SqlConnection {
  /** Runs one statement and returns its rows, each as its columns' values in order. */
  query(sql: string, params?: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** The database's file, and the SQLite engine that opens it. */
export interface SqliteDriver {
  exists(): Promise<boolean>;
  /** Opens the file with a key of 64 hex characters, creating it if need be. */
  open(key: string): Promise<SqlConnection>;
  /** Deletes the closed file. */
  remove(): Promise<void>;
  /** Moves the closed file into a folder of the data folder. Gives the way to move it back. */
  setAside(folder: string): Promise<() => Promise<void>>;
}

/** Runs `work` on the connection whole or not at all. */
export async function inTransaction<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.query('BEGIN');
  try {
    const result = await work();
    await connection.query('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and a second rollback would hide why.
    await connection.query('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
