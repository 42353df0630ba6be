import type { BackupRecords } from '../features/backup/backupFormat';
import { retainRecoverySnapshot } from '../features/backup/snapshotFiles';
import type { Dependencies } from '../platform/Dependencies';
import { startApp, type AppStore } from './startApp';

/** Archives the database that did not open, and starts on a new one that holds `records`, if given. */
export async function recoverApp(dependencies: Dependencies, records?: BackupRecords): Promise<AppStore> {
  // An unreadable snapshot directory must not prevent the recovery.
  await retainRecoverySnapshot(dependencies.snapshotDirectory).catch(() => undefined);
  await dependencies.databaseFile.archive(`.archived-${dependencies.clock.getNow().getTime()}`);
  return startApp(dependencies, records);
}
