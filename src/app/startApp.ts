import { configureStore, type Store } from '@reduxjs/toolkit';
import { createChangeLog } from '../database/changeLog';
import { createDatabase, type Transaction } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { MIGRATIONS } from '../database/migrations/migrations';
import { findRows } from '../database/rowQueries';
import type { Row, Table } from '../database/table';
import type { BackupRecords } from '../features/backup/backupFormat';
import { createRevisionTrigger, insertMissingBackupStatus } from '../features/backup/backupRepository';
import { replaceRecords } from '../features/backup/restoreRepository';
import { insertMissingSettings } from '../features/settings/settingsRepository';
import { selectSettings } from '../features/settings/settingsSelectors';
import { toLocalDate } from '../lib/localDate';
import type { Dependencies } from '../platform/Dependencies';
import { rootReducer, type RootState } from '../store/rootReducer';
import { currentDateChanged, nightModeToggled } from '../store/sessionSlice';
import type { TablesState } from '../store/tablesReducer';
import type { AppDispatch, ThunkContext } from '../store/thunk';
import { TABLES } from './tables';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

export async function loadTables(transaction: Transaction, tables: readonly Table[]): Promise<TablesState> {
  // All queries are sent at once, so that SQLite reads one table while the previous one is indexed.
  const entries = await Promise.all(
    tables.map(async (table) => {
      const rowsById = new Map<string, Row>();
      for (const row of await findRows(transaction, table)) rowsById.set(row.id, row);
      return [table.key, rowsById] as const;
    }),
  );
  return Object.fromEntries(entries);
}

function createStore(context: ThunkContext, tablesState: TablesState): AppStore {
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { tables: tablesState },
    // Both development checks traverse every row on each action, and the tables are Maps.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
  store.dispatch(currentDateChanged(toLocalDate(context.dependencies.clock.getNow())));
  if (selectSettings(store.getState()).nightModeDefault) store.dispatch(nightModeToggled());
  return store;
}

/**
 * Opens, migrates and loads the database. On failure it closes the connection and deletes nothing.
 * `recoveredRecords` fills the new database of a recovery.
 */
export async function startApp(
  dependencies: Dependencies,
  recoveredRecords?: BackupRecords,
): Promise<AppStore> {
  const connection = await dependencies.databaseFile.open();
  try {
    const database = await createDatabase(connection);
    await migrateDatabase(database, MIGRATIONS);
    const tablesState = await database.runTransaction(async (transaction) => {
      await insertMissingSettings(transaction, dependencies.locale.distanceUnit);
      await insertMissingBackupStatus(transaction, toLocalDate(dependencies.clock.getNow()));
      await createChangeLog(transaction, TABLES);
      await createRevisionTrigger(transaction, TABLES);
      if (recoveredRecords) await replaceRecords(transaction, TABLES, recoveredRecords);
      return loadTables(transaction, TABLES);
    });
    return createStore({ dependencies, database, tables: TABLES }, tablesState);
  } catch (error) {
    await connection.close();
    throw error;
  }
}
