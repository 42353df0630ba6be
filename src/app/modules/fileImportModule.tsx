import { FileImportScreen } from '../../features/fileImport/screens/FileImportScreen';
import type { FileImportRoutes } from '../../navigation/fileImportRoutes';
import type { FeatureModule } from './featureModule';

export const fileImportModule: FeatureModule<FileImportRoutes> = {
  screens: { FileImport: ({ route }) => <FileImportScreen kind={route.params.kind} /> },
};
