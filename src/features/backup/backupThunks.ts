import type { AppThunk } from '../../store/thunk';
import { getExportedTables, type Backup } from './backupFormat';
import type { Snapshot, SnapshotKind } from './snapshot';
import { pruneSnapshots, writeSnapshot } from './snapshotFiles';

function captureBackup(): AppThunk<Promise<Backup>> {
  return async (_dispatch, getState, { database, dependencies, tables }) => {
    // The store lags behind queued commands until the queue reaches this transaction.
    await database.runTransaction(() => Promise.resolve());
    const tablesState = getState().tables;
    return {
      exportedAt: dependencies.clock.getNow().toISOString(),
      records: Object.fromEntries(
        getExportedTables(tables).map(({ key }) => [key, Array.from(tablesState[key]?.values() ?? [])]),
      ),
    };
  };
}

function saveSnapshot(kind: SnapshotKind, protectedSnapshot?: Snapshot): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { dependencies: { snapshotDirectory }, tables }) => {
    try {
      await writeSnapshot(snapshotDirectory, kind, await dispatch(captureBackup()), tables);
    } catch {
      return false;
    }
    // The snapshot is saved, and the next one deletes whatever a failure leaves here.
    await pruneSnapshots(snapshotDirectory, protectedSnapshot).catch(() => undefined);
    return true;
  };
}

/** Resolves with false when the snapshot was not saved, in which case the import must not start. */
export function savePreImportSnapshot(): AppThunk<Promise<boolean>> {
  return saveSnapshot('import');
}
