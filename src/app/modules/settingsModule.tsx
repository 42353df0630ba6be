import { BackupSection } from '../../features/backup/components/BackupSection';
import { AboutScreen } from '../../features/settings/screens/AboutScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import type { SettingsRoutes } from '../../navigation/settingsRoutes';
import type { FeatureModule } from './featureModule';

export const settingsModule: FeatureModule<SettingsRoutes> = {
  screens: {
    Settings: () => <SettingsScreen backupSection={<BackupSection />} />,
    About: AboutScreen,
  },
};
