import { startApp } from '../../src/app/startApp';
import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate';
import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { selectFailedCommandCount } from '../../src/store/sessionSlice';
import { buildBackup } from '../builders/buildBackup';
import { createMemoryDatabaseFile } from '../fakes/memoryDatabaseFile';
import { importDocument } from '../support/backups';
import { startStore } from '../support/createTestStore';
import { prepareDependencies } from '../support/prepareDependencies';
import { COMMANDS } from './commands';
import { createSeededApp } from './createSeededApp';
import { BACKUP_RECORDS, DATASET } from './dataset';
import { dumpDatabase } from './dumpDatabase';

const ARGUMENT_SEEDS = [1, 2, 3];
const INJECTED_ERROR = new Error('SQLITE_IOERR: injected fault');

/**
 * Runs `operation` with its first statement failing, then its second, and so on until it meets no fault.
 * Returns, for each fault, the statement, what `operation` resolved with, and whether the database changed.
 */
async function failEachStatement(databaseFile, operation) {
  const initialDump = dumpDatabase(databaseFile);
  const faults = [];
  for (;;) {
    let statementIndex = 0;
    let failedStatement;
    databaseFile.beforeExecute = (sql) => {
      if (statementIndex++ !== faults.length) return;
      failedStatement = sql;
      throw INJECTED_ERROR;
    };
    const result = await operation().catch((error) => error);
    if (failedStatement === undefined) return faults;
    faults.push({ failedStatement, result, hasChanged: dumpDatabase(databaseFile) !== initialDump });
  }
}

function findUnexpectedFaults(faults, isExpectedResult) {
  if (faults.length === 0) throw new Error('operation executed no statement');
  return faults.filter(({ result, hasChanged }) => hasChanged || !isExpectedResult(result));
}

/** Resolves with true when `operation` leaves the tables of the store unchanged and triggers the failure toast. */
async function isFailureReported(store, operation) {
  const previousState = store.getState();
  await operation();
  const state = store.getState();
  return (
    state.tables === previousState.tables &&
    selectFailedCommandCount(state) === selectFailedCommandCount(previousState) + 1
  );
}

test.each(COMMANDS)('a fault in $name changes nothing and is reported', async ({ createAction }) => {
  for (const seed of ARGUMENT_SEEDS) {
    const { store, dependencies } = await createSeededApp();
    const action = createAction(seed, store);

    const faults = await failEachStatement(dependencies.databaseFile, () =>
      isFailureReported(store, () => store.dispatch(action)),
    );

    expect(findUnexpectedFaults(faults, (isReported) => isReported === true)).toEqual([]);
  }
});

test('a fault in a restore from a file changes nothing and is reported', async () => {
  const app = await createSeededApp();

  const faults = await failEachStatement(app.dependencies.databaseFile, () =>
    importDocument(app, buildBackup()),
  );

  expect(
    findUnexpectedFaults(faults, (outcome) => ['snapshotFailed', 'writeFailed'].includes(outcome)),
  ).toEqual([]);
});

test.each(MIGRATIONS.map((_, index) => index + 1))(
  'a fault in migration %i changes nothing and rejects',
  async (version) => {
    const databaseFile = createMemoryDatabaseFile();
    const database = await createDatabase(await databaseFile.open());
    await migrateDatabase(database, MIGRATIONS.slice(0, version - 1));

    const faults = await failEachStatement(databaseFile, () =>
      migrateDatabase(database, MIGRATIONS.slice(0, version)),
    );

    expect(findUnexpectedFaults(faults, (error) => error === INJECTED_ERROR)).toEqual([]);
  },
);

test.each([
  ['startup', undefined],
  ['a startup that restores a snapshot', BACKUP_RECORDS],
])('a fault in %s changes nothing and rejects', async (_name, recoveredRecords) => {
  const dependencies = await prepareDependencies(DATASET);

  const faults = await failEachStatement(dependencies.databaseFile, () =>
    startApp(dependencies, recoveredRecords),
  );

  expect(findUnexpectedFaults(faults, (error) => error === INJECTED_ERROR)).toEqual([]);
});

test('a fault in a later startup, including the remaining tables, changes nothing and rejects', async () => {
  const { dependencies } = await createSeededApp();

  const faults = await failEachStatement(dependencies.databaseFile, () => startStore(dependencies));

  expect(findUnexpectedFaults(faults, (error) => error === INJECTED_ERROR)).toEqual([]);
});
