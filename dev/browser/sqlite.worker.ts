import initializeSqlite, { type Database } from '@sqlite.org/sqlite-wasm';
import { expose } from 'comlink';
import type { SqlRow, SqlValue } from '../../src/platform/SqlConnection';

const LOCK_TIMEOUT_MS = 10_000;

/** The storage allows one worker at a time, and the worker of the previous page outlives a reload briefly. */
function acquireStorageLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('sqlite', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        resolve();
        // The lock is released when the worker terminates.
        return new Promise(() => undefined);
      })
      .catch(reject);
  });
}

const poolPromise = Promise.all([initializeSqlite(), acquireStorageLock()]).then(([sqlite]) =>
  sqlite.installOpfsSAHPoolVfs({}),
);
let database: Database;

const sqliteWorker = {
  async open(path: string): Promise<void> {
    const pool = await poolPromise;
    await pool.reserveMinimumCapacity(pool.getFileCount() + 4);
    database = new pool.OpfsSAHPoolDb(path);
  },
  execute(sql: string, parameters?: SqlValue[]): SqlRow[] {
    return database.selectObjects(sql, parameters?.length ? parameters : undefined) as SqlRow[];
  },
  close(): void {
    database.close();
  },
  async deleteFile(path: string): Promise<void> {
    const pool = await poolPromise;
    pool.unlink(path);
    pool.unlink(`${path}-journal`);
  },
  async renameFile(path: string, newPath: string): Promise<void> {
    const pool = await poolPromise;
    await pool.importDb(newPath, await pool.exportFile(path));
    pool.unlink(path);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
