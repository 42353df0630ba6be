import type { SqlConnection } from '../platform/SqlConnection';

export type Transaction = Pick<SqlConnection, 'execute'>;

export interface Database {
  /** Runs `operation` after all earlier ones. Commits when it resolves and rolls back when it rejects. */
  runTransaction<Result>(operation: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Closes the connection after all queued transactions. */
  close(): Promise<void>;
}

export async function createDatabase(connection: SqlConnection): Promise<Database> {
  // SQLite ignores these inside a transaction, so they run before the queue exists.
  await connection.execute('PRAGMA foreign_keys = ON');
  await connection.execute('PRAGMA temp_store = MEMORY');

  let queueTail: Promise<unknown> = Promise.resolve();

  async function executeTransaction<Result>(
    operation: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    await connection.execute('BEGIN');
    try {
      const result = await operation(connection);
      await connection.execute('COMMIT');
      return result;
    } catch (error) {
      // After SQLITE_FULL or SQLITE_IOERR, SQLite has rolled back already and ROLLBACK fails.
      await connection.execute('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    runTransaction(operation) {
      const result = queueTail.then(() => executeTransaction(operation));
      queueTail = result.catch(() => undefined);
      return result;
    },
    close: () => queueTail.then(() => connection.close()),
  };
}
