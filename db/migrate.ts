import { inTransaction, type SqlConnection } from './driver';

/** The database was written by a later version of the app. */
export class NewerDatabaseError extends Error {}

/** Applies the steps that the database has not had, each in its own transaction. */
export async function migrate(
  connection: SqlConnection,
  steps: readonly string[][],
): Promise<void> {
  const rows = await connection.query('PRAGMA user_version');
  const applied = Number(rows[0]?.[0]);
  if (applied > steps.length) throw new NewerDatabaseError();

  for (const [index, statements] of steps.slice(applied).entries()) {
    await inTransaction(connection, async () => {
      for (const statement of statements) await connection.query(statement);
      await connection.query(`PRAGMA user_version = ${applied + index + 1}`);
    });
  }
}
