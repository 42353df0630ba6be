import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { toLocalDate } from '../../lib/localDate';
import { loadRemainingTables } from '../../store/loadTables';
import { selectCurrentDate } from '../../store/sessionSlice';
import { selectRowsById } from '../../store/tableSelectors';
import type { AppThunk } from '../../store/thunk';
import { recordDailySnapshot, recordExport } from './backupCommands';
import { getExportedTables, serializeBackup, type Backup } from './backupFormat';
import { selectBackupStatus, selectIsDailySnapshotDue } from './backupSelectors';
import {
  BACKUP_TOO_LARGE_MESSAGE,
  MAX_BACKUP_BYTE_COUNT,
  parseBackup,
  type ParseBackupResult,
} from './parseBackup';
import { replaceAllData } from './restoreCommands';
import type { Snapshot, SnapshotKind } from './snapshot';
import { pruneSnapshots, readSnapshot, writeSnapshot } from './snapshotFiles';

function captureBackup(): AppThunk<Promise<Backup & { revision: number }>> {
  return async (dispatch, getState, { dependencies, tables }) => {
    // The store lags behind queued commands, and lacks most tables just after startup.
    await dispatch(loadRemainingTables());
    const state = getState();
    return {
      revision: selectBackupStatus(state).revision,
      exportedAt: dependencies.clock.getNow().toISOString(),
      records: Object.fromEntries(
        getExportedTables(tables).map(({ key }) => [key, Array.from(selectRowsById(state, key).values())]),
      ),
    };
  };
}

/** Resolves with the saved revision, or with null when the snapshot was not saved. */
function saveSnapshot(kind: SnapshotKind, protectedSnapshot?: Snapshot): AppThunk<Promise<number | null>> {
  return async (dispatch, _getState, { dependencies: { snapshotDirectory }, tables }) => {
    try {
      const backup = await dispatch(captureBackup());
      await writeSnapshot(snapshotDirectory, kind, backup, tables);
      // The snapshot is saved, and the next one deletes whatever a failure leaves here.
      await pruneSnapshots(snapshotDirectory, protectedSnapshot).catch(() => undefined);
      return backup.revision;
    } catch {
      return null;
    }
  };
}

/** Resolves with false when the snapshot was not saved, in which case the import must not start. */
export function savePreImportSnapshot(protectedSnapshot?: Snapshot): AppThunk<Promise<boolean>> {
  return async (dispatch) => (await dispatch(saveSnapshot('import', protectedSnapshot))) !== null;
}

/** Resolves with false when a snapshot was due and was not saved. */
export function saveDailySnapshotIfDue(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    if (!selectIsDailySnapshotDue(getState())) return true;
    const revision = await dispatch(saveSnapshot('daily'));
    if (revision !== null) await dispatch(recordDailySnapshot(revision));
    return revision !== null;
  };
}

/**
 * Saves the data at any size. A file above `MAX_BACKUP_BYTE_COUNT` gives `savedOverLimit` and is not recorded
 * as an export, because `pickBackup` rejects it.
 */
export function exportBackup(): AppThunk<Promise<'saved' | 'savedOverLimit' | 'canceled' | 'failed'>> {
  return async (dispatch, _getState, { dependencies, tables }) => {
    try {
      const backup = await dispatch(captureBackup());
      const text = serializeBackup(backup, tables);
      const isOverLimit = utf8fromStringLoose(text).length > MAX_BACKUP_BYTE_COUNT;
      const outcome = await dependencies.fileTransfer.saveFile({
        fileName: `rv-organizer-backup-${toLocalDate(backup.exportedAt)}.json`,
        mimeType: 'application/json',
        text,
      });
      if (outcome === 'canceled') return outcome;
      if (isOverLimit) return 'savedOverLimit';
      await dispatch(recordExport(backup.revision));
      return outcome;
    } catch {
      return 'failed';
    }
  };
}

/** Resolves with null when the user closes the picker. */
export function pickBackup(): AppThunk<Promise<ParseBackupResult | null>> {
  return (_dispatch, _getState, { dependencies, tables }) =>
    dependencies.fileTransfer.pickFile(MAX_BACKUP_BYTE_COUNT).then(
      (file) => {
        if (file.status === 'canceled') return null;
        if (file.status === 'tooLarge') return { errorMessage: BACKUP_TOO_LARGE_MESSAGE };
        return parseBackup(file.bytes, tables);
      },
      () => ({ errorMessage: 'This file could not be read. Copy it to this phone and try again.' }),
    );
}

export function loadSnapshot(snapshot: Snapshot): AppThunk<Promise<ParseBackupResult>> {
  return (_dispatch, _getState, { dependencies, tables }) =>
    readSnapshot(dependencies.snapshotDirectory, snapshot, tables);
}

/** `sourceSnapshot` is the snapshot that `backup` was read from, if any. */
export function restoreBackup(
  backup: Backup,
  sourceSnapshot?: Snapshot,
): AppThunk<Promise<'restored' | 'snapshotFailed' | 'writeFailed'>> {
  return async (dispatch, getState) => {
    if (!(await dispatch(savePreImportSnapshot(sourceSnapshot)))) return 'snapshotFailed';
    const sourceFile = sourceSnapshot
      ? undefined
      : { exportedAt: backup.exportedAt, restoreDate: selectCurrentDate(getState()) };
    const { isCommitted } = await dispatch(replaceAllData(backup.records, sourceFile));
    return isCommitted ? 'restored' : 'writeFailed';
  };
}
