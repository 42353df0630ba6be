import type { FileImportRoutes } from '../../navigation/fileImportRoutes';
import type { FeatureModule } from './featureModule';

export const fileImportModule: FeatureModule<FileImportRoutes> = { screens: {} };
