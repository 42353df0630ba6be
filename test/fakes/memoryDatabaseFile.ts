import { Database } from 'node-sqlite3-wasm';

/** Real SQLite in memory. The content survives `close`, so a test can restart the app on it. */
export function createMemoryDatabaseFile() {
  let database = new Database();

  const databaseFile = {
    archivedDatabases: new Map(),
    openConnectionCount: 0,
    /** Called before each statement; a test throws from it to inject a fault, or returns a promise to delay it. */
    beforeExecute: (_sql) => {},
    /** Reads rows directly, bypassing the app. */
    query: (sql, parameters = []) => database.all(sql, parameters),

    async open() {
      // Reset the per-connection state to op-sqlite's defaults. Changing temp_store drops the temp schema.
      database.exec('PRAGMA foreign_keys = OFF; PRAGMA temp_store = DEFAULT');
      let isClosed = false;
      databaseFile.openConnectionCount += 1;
      return {
        async execute(sql, parameters = []) {
          if (isClosed) throw new Error(`The connection is closed; sql is ${sql}`);
          await databaseFile.beforeExecute(sql);
          return database.all(sql, parameters);
        },
        async close() {
          isClosed = true;
          databaseFile.openConnectionCount -= 1;
        },
      };
    },

    async archive(suffix) {
      databaseFile.archivedDatabases.set(suffix, database);
      database = new Database();
    },
  };
  return databaseFile;
}
