import type { SolarRoutes } from '../../navigation/solarRoutes';
import type { FeatureModule } from './featureModule';

export const solarModule: FeatureModule<SolarRoutes> = { screens: {} };
