import type { LucideIcon } from 'lucide-react-native';
import Compass from 'lucide-react-native/icons/compass';
import Package from 'lucide-react-native/icons/package';
import Sun from 'lucide-react-native/icons/sun';
import TentTree from 'lucide-react-native/icons/tent-tree';
import Wrench from 'lucide-react-native/icons/wrench';
import { selectOverdueTaskCount } from '../features/maintenance/maintenanceSelectors';
import type { Routes } from '../navigation/routes';
import type { RootState } from '../store/rootReducer';
import { selectHasAllTables } from '../store/sessionSlice';

export interface Tab {
  label: string;
  icon: LucideIcon;
  initialRouteName: keyof Routes;
  selectOverdueCount?: (state: RootState) => number;
}

export const TABS: readonly Tab[] = [
  { label: 'Inventory', icon: Package, initialRouteName: 'Inventory' },
  {
    label: 'Maintenance',
    icon: Wrench,
    initialRouteName: 'Maintenance',
    selectOverdueCount: (state) => (selectHasAllTables(state) ? selectOverdueTaskCount(state) : 0),
  },
  { label: 'Camp Log', icon: TentTree, initialRouteName: 'CampLog' },
  { label: 'Solar', icon: Sun, initialRouteName: 'Solar' },
  { label: 'Tools', icon: Compass, initialRouteName: 'Tools' },
];
