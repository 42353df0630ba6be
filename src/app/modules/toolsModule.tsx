import { ChecklistEditScreen } from '../../features/checklists/screens/ChecklistEditScreen';
import { ChecklistHistoryScreen } from '../../features/checklists/screens/ChecklistHistoryScreen';
import { ChecklistNewScreen } from '../../features/checklists/screens/ChecklistNewScreen';
import { ChecklistScreen } from '../../features/checklists/screens/ChecklistScreen';
import { ToolsScreen } from '../../features/tools/screens/ToolsScreen';
import type { ToolsRoutes } from '../../navigation/toolsRoutes';
import type { FeatureModule } from './featureModule';

export const toolsModule: FeatureModule<ToolsRoutes> = {
  screens: {
    Tools: ToolsScreen,
    Checklist: ChecklistScreen,
    ChecklistEdit: ChecklistEditScreen,
    ChecklistHistory: ChecklistHistoryScreen,
    ChecklistNew: ChecklistNewScreen,
  },
};
