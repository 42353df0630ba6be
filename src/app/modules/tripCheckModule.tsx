import { TripCheckScreen } from '../../features/tripCheck/screens/TripCheckScreen';
import { TripEditScreen } from '../../features/tripCheck/screens/TripEditScreen';
import type { TripCheckRoutes } from '../../navigation/tripCheckRoutes';
import type { FeatureModule } from './featureModule';

export const tripCheckModule: FeatureModule<TripCheckRoutes> = {
  screens: { TripCheck: TripCheckScreen, TripEdit: TripEditScreen },
};
