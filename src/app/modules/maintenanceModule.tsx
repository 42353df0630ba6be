import type { MaintenanceRoutes } from '../../navigation/maintenanceRoutes';
import type { FeatureModule } from './featureModule';

export const maintenanceModule: FeatureModule<MaintenanceRoutes> = { screens: {} };
