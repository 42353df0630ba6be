import { configureStore, type Store } from '@reduxjs/toolkit';
import { createChangeLog } from '../database/changeLog';
import { createDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { MIGRATIONS } from '../database/migrations/migrations';
import type { BackupRecords } from '../features/backup/backupFormat';
import { createRevisionTrigger, insertMissingBackupStatus } from '../features/backup/backupRepository';
import { replaceRecords } from '../features/backup/restoreRepository';
import { insertMissingSettings } from '../features/settings/settingsRepository';
import { selectSettings } from '../features/settings/settingsSelectors';
import { toLocalDate } from '../lib/localDate';
import type { Dependencies } from '../platform/Dependencies';
import { loadRemainingTables, loadTables } from '../store/loadTables';
import { rootReducer, type RootState } from '../store/rootReducer';
import { currentDateChanged, nightModeToggled } from '../store/sessionSlice';
import type { TablesState } from '../store/tablesReducer';
import type { AppDispatch, AppThunk, ThunkContext } from '../store/thunk';
import { STARTUP_TABLES, TABLES } from './tables';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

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
 * Opens and migrates the database, and loads `STARTUP_TABLES`. On failure it closes the connection and deletes nothing.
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
      return loadTables(transaction, STARTUP_TABLES);
    });
    return createStore({ dependencies, database, tables: TABLES }, tablesState);
  } catch (error) {
    await connection.close();
    throw error;
  }
}

/** Loads the tables that `startApp` omits. On failure it also closes the connection and deletes nothing. */
export function finishStartup(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    try {
      await dispatch(loadRemainingTables());
    } catch (error) {
      await database.close();
      throw error;
    }
  };
}
