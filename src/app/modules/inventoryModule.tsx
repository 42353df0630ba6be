import type { ReactNode } from 'react';
import { ExportReminder } from '../../features/backup/components/ExportReminder';
import { InventoryScreen } from '../../features/inventory/screens/InventoryScreen';
import { ItemEditScreen } from '../../features/inventory/screens/ItemEditScreen';
import { PackingListsScreen } from '../../features/inventory/screens/PackingListsScreen';
import { selectSpareTaskCount } from '../../features/maintenance/maintenanceSelectors';
import { RestockChip } from '../../features/restock/components/RestockChip';
import { RestockScreen } from '../../features/restock/screens/RestockScreen';
import type { InventoryRoutes } from '../../navigation/inventoryRoutes';
import type { RouteProps } from '../../navigation/routes';
import { useAppSelector } from '../../store/hooks';
import type { FeatureModule } from './featureModule';

const RESTOCK_CHIP = <RestockChip />;
const EXPORT_REMINDER = <ExportReminder />;

function InventoryRoute(): ReactNode {
  return <InventoryScreen restockChip={RESTOCK_CHIP} banner={EXPORT_REMINDER} />;
}

function ItemEditRoute({ route }: RouteProps<'ItemEdit'>): ReactNode {
  const itemId = route.params?.itemId;
  const linkedTaskCount = useAppSelector((state) =>
    itemId === undefined ? 0 : selectSpareTaskCount(state, itemId),
  );
  return <ItemEditScreen key={itemId} itemId={itemId} linkedTaskCount={linkedTaskCount} />;
}

export const inventoryModule: FeatureModule<InventoryRoutes> = {
  screens: {
    Inventory: InventoryRoute,
    ItemEdit: ItemEditRoute,
    PackingLists: PackingListsScreen,
    Restock: RestockScreen,
  },
};
