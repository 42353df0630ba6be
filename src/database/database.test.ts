import { createMemoryDatabaseFile } from '../../test/fakes/memoryDatabaseFile';
import { createDatabase } from './database';

async function openDatabase() {
  const databaseFile = createMemoryDatabaseFile();
  databaseFile.query('CREATE TABLE parents (id INTEGER PRIMARY KEY)');
  databaseFile.query('CREATE TABLE children (parent_id INTEGER REFERENCES parents (id))');
  const database = await createDatabase(await databaseFile.open());
  const runStatements = (...statements) =>
    database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
    });
  return { databaseFile, runStatements };
}

test('enforces foreign keys', async () => {
  const { runStatements } = await openDatabase();

  await expect(runStatements('INSERT INTO children VALUES (1)')).rejects.toThrow('FOREIGN KEY');
});

test('rolls back a failed transaction and commits a concurrent one', async () => {
  const { databaseFile, runStatements } = await openDatabase();

  await Promise.allSettled([
    runStatements('INSERT INTO parents VALUES (1)', 'INSERT INTO children VALUES (9)'),
    runStatements('INSERT INTO parents VALUES (2)'),
  ]);

  expect(databaseFile.query('SELECT id FROM parents')).toEqual([{ id: 2 }]);
});

test('runs concurrent transactions one after the other', async () => {
  const { databaseFile, runStatements } = await openDatabase();
  const statements = [];
  databaseFile.beforeExecute = (sql) => statements.push(sql);

  await Promise.all([runStatements('SELECT 1', 'SELECT 2'), runStatements('SELECT 3')]);

  expect(statements).toEqual(['BEGIN', 'SELECT 1', 'SELECT 2', 'COMMIT', 'BEGIN', 'SELECT 3', 'COMMIT']);
});

test('rejects with the original error when SQLite has rolled back by itself', async () => {
  const { runStatements } = await openDatabase();

  await expect(runStatements('INSERT OR ROLLBACK INTO parents VALUES (1), (1)')).rejects.toThrow('UNIQUE');
});

test('closes the connection after a queued transaction', async () => {
  const calls = [];
  const database = await createDatabase({
    execute: async (sql) => calls.push(sql),
    close: async () => calls.push('close'),
  });

  await Promise.all([database.runTransaction(async () => {}), database.close()]);

  expect(calls.slice(-2)).toEqual(['COMMIT', 'close']);
});
