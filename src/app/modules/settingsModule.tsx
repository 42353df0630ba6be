import type { SettingsRoutes } from '../../navigation/settingsRoutes';
import type { FeatureModule } from './featureModule';

export const settingsModule: FeatureModule<SettingsRoutes> = { screens: {} };
