import type { VehiclesRoutes } from '../../navigation/vehiclesRoutes';
import type { FeatureModule } from './featureModule';

export const vehiclesModule: FeatureModule<VehiclesRoutes> = { screens: {} };
