import type { ToolsRoutes } from '../../navigation/toolsRoutes';
import type { FeatureModule } from './featureModule';

export const toolsModule: FeatureModule<ToolsRoutes> = { screens: {} };
