import type { InstrumentsRoutes } from '../../navigation/instrumentsRoutes';
import type { FeatureModule } from './featureModule';

export const instrumentsModule: FeatureModule<InstrumentsRoutes> = { screens: {} };
