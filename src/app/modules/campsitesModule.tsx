import type { CampsitesRoutes } from '../../navigation/campsitesRoutes';
import type { FeatureModule } from './featureModule';

export const campsitesModule: FeatureModule<CampsitesRoutes> = { screens: {} };
