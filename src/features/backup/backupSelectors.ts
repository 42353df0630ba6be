import type { RootState } from '../../store/rootReducer';
import { selectCurrentDate } from '../../store/sessionSlice';
import { createSingletonSelector, selectRowsById } from '../../store/tableSelectors';
import {
  hasUnexportedChanges,
  isDailySnapshotDue,
  isExportReminderDue,
  type BackupStatus,
} from './backupStatus';
import { backupStatusTable } from './backupTables';

const selectStoredStatus = createSingletonSelector(backupStatusTable);

export function selectBackupStatus(state: RootState): BackupStatus {
  const status = selectStoredStatus(state);
  if (!status) throw new Error('Table backup_status has no row; startup must run insertMissingBackupStatus');
  return status;
}

export function selectExportedAt(state: RootState): string | null {
  return selectBackupStatus(state).exportedAt;
}

export function selectHasUnexportedChanges(state: RootState): boolean {
  return hasUnexportedChanges(selectBackupStatus(state));
}

export function selectIsExportReminderDue(state: RootState): boolean {
  return isExportReminderDue(selectBackupStatus(state), selectCurrentDate(state));
}

export function selectIsDailySnapshotDue(state: RootState): boolean {
  return isDailySnapshotDue(selectBackupStatus(state), selectCurrentDate(state));
}

export function selectRowCount(state: RootState, tableKey: string): number {
  return selectRowsById(state, tableKey).size;
}
