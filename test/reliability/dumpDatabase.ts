/** Reads the schema, its version and every row directly from SQLite, bypassing the app. */
export function dumpDatabase({ query }) {
  const schema = query('SELECT type, name, sql FROM sqlite_schema');
  const tableNames = schema.filter(({ type }) => type === 'table').map(({ name }) => name);
  return JSON.stringify({
    schema,
    version: query('PRAGMA user_version'),
    rows: tableNames.map((name) => query(`SELECT * FROM ${name} ORDER BY id`)),
  });
}
