import type { BackupRoutes } from '../../navigation/backupRoutes';
import type { FeatureModule } from './featureModule';

export const backupModule: FeatureModule<BackupRoutes> = { screens: {} };
