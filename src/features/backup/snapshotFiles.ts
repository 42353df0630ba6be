import type { Table } from '../../database/table';
import type { FileDirectory } from '../../platform/FileDirectory';
import { serializeBackup, type Backup } from './backupFormat';
import { parseBackupText, type ParseBackupResult } from './parseBackup';
import {
  findExpiredSnapshots,
  formatSnapshotFileName,
  isEmptySnapshot,
  parseSnapshotFileNames,
  type Snapshot,
  type SnapshotKind,
} from './snapshot';

const TEMPORARY_SUFFIX = '.tmp';

/** Newest first. */
export async function listSnapshots(directory: FileDirectory): Promise<Snapshot[]> {
  return parseSnapshotFileNames(await directory.listFileNames());
}

export function readSnapshot(
  directory: FileDirectory,
  snapshot: Snapshot,
  tables: readonly Table[],
): Promise<ParseBackupResult> {
  return directory.readFile(formatSnapshotFileName(snapshot)).then(
    (text) => parseBackupText(text, tables),
    () => ({ errorMessage: 'This snapshot could not be read. Try another one.' }),
  );
}

/** Writes to a temporary name first, so that an interrupted write leaves no partial snapshot. */
export async function writeSnapshot(
  directory: FileDirectory,
  kind: SnapshotKind,
  backup: Backup,
  tables: readonly Table[],
): Promise<void> {
  const fileNames = await directory.listFileNames();
  const temporaryFileName = kind + TEMPORARY_SUFFIX;
  if (fileNames.includes(temporaryFileName)) await directory.deleteFile(temporaryFileName);

  const [newestSnapshot] = parseSnapshotFileNames(fileNames);
  const fileName = formatSnapshotFileName({
    sequenceNumber: (newestSnapshot?.sequenceNumber ?? 0) + 1,
    kind,
    timestamp: Date.parse(backup.exportedAt),
    itemCount: backup.records.items?.length ?? 0,
    taskCount: backup.records.maintenanceTasks?.length ?? 0,
    campsiteCount: backup.records.campsites?.length ?? 0,
  });
  await directory.writeFile(temporaryFileName, serializeBackup(backup, tables));
  await directory.renameFile(temporaryFileName, fileName);
}

/** Deletes the snapshots beyond the retention limits, except `protectedSnapshot`. */
export async function pruneSnapshots(directory: FileDirectory, protectedSnapshot?: Snapshot): Promise<void> {
  for (const snapshot of findExpiredSnapshots(await listSnapshots(directory))) {
    if (snapshot.sequenceNumber !== protectedSnapshot?.sequenceNumber)
      await directory.deleteFile(formatSnapshotFileName(snapshot));
  }
}

/** Changes the newest snapshot with data to kind `recovery`, which those of a new database do not evict. */
export async function retainRecoverySnapshot(directory: FileDirectory): Promise<void> {
  const snapshot = (await listSnapshots(directory)).find((candidate) => !isEmptySnapshot(candidate));
  if (!snapshot || snapshot.kind === 'recovery') return;
  await directory.renameFile(
    formatSnapshotFileName(snapshot),
    formatSnapshotFileName({ ...snapshot, kind: 'recovery' }),
  );
}
