import { createMemoryDatabaseFile } from '../../test/fakes/memoryDatabaseFile';
import { createDatabase } from './database';
import { migrateDatabase, NewerDatabaseError } from './migrate';
import { MIGRATIONS } from './migrations/migrations';

const VERSION_1 = ['CREATE TABLE notes (text TEXT)', "INSERT INTO notes VALUES ('first')"];
const VERSION_2 = ["INSERT INTO notes VALUES ('second')"];

async function createMigratedDatabase(migrations) {
  const databaseFile = createMemoryDatabaseFile();
  const database = await createDatabase(await databaseFile.open());
  await migrateDatabase(database, migrations);
  return { database, query: databaseFile.query };
}

test('applies only the pending migrations', async () => {
  const { database, query } = await createMigratedDatabase([VERSION_1]);

  await migrateDatabase(database, [VERSION_1, VERSION_2]);

  expect(query('SELECT text FROM notes')).toEqual([{ text: 'first' }, { text: 'second' }]);
});

test('keeps the data and the version when a migration fails', async () => {
  const { database, query } = await createMigratedDatabase([VERSION_1]);

  await expect(migrateDatabase(database, [VERSION_1, ['DROP TABLE notes', 'INVALID']])).rejects.toThrow(
    'syntax error',
  );

  expect(query('SELECT text FROM notes')).toEqual([{ text: 'first' }]);
  expect(query('PRAGMA user_version')).toEqual([{ user_version: 1 }]);
});

test('rejects a database of a newer version', async () => {
  const { database } = await createMigratedDatabase([VERSION_1, VERSION_2]);

  await expect(migrateDatabase(database, [VERSION_1])).rejects.toThrow(NewerDatabaseError);
});

test('creates only STRICT tables', async () => {
  const { query } = await createMigratedDatabase(MIGRATIONS);

  expect(query("SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite_%'")).toEqual(
    [],
  );
});

test('creates an index on each foreign key', async () => {
  const { query } = await createMigratedDatabase(MIGRATIONS);

  const unindexedColumns = query(
    `SELECT tables.name, foreign_key."from" FROM sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS foreign_key
     WHERE NOT EXISTS (
       SELECT 1 FROM pragma_index_list(tables.name) AS indexes, pragma_index_info(indexes.name) AS columns
       WHERE columns.seqno = 0 AND columns.name = foreign_key."from")`,
  );

  expect(unindexedColumns).toEqual([]);
});
