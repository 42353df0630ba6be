import { DailySnapshotTask } from '../../features/backup/components/DailySnapshotTask';
import { BackupScreen } from '../../features/backup/screens/BackupScreen';
import type { BackupRoutes } from '../../navigation/backupRoutes';
import type { FeatureModule } from './featureModule';

export const backupModule: FeatureModule<BackupRoutes> = {
  screens: { Backup: BackupScreen },
  BackgroundTask: DailySnapshotTask,
};
