/** Reads the schema version and every row of every table directly from SQLite, bypassing the app. */
export function dumpDatabase({ query }) {
  const tables = query("SELECT name FROM sqlite_schema WHERE type = 'table'");
  return JSON.stringify({
    version: query('PRAGMA user_version'),
    tables: tables.map(({ name }) => [name, query(`SELECT * FROM ${name} ORDER BY id`)]),
  });
}
