import type { TripCheckRoutes } from '../../navigation/tripCheckRoutes';
import type { FeatureModule } from './featureModule';

export const tripCheckModule: FeatureModule<TripCheckRoutes> = { screens: {} };
