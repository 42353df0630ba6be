import { InventoryScreen } from '../../features/inventory/screens/InventoryScreen';
import { ItemEditScreen } from '../../features/inventory/screens/ItemEditScreen';
import type { InventoryRoutes } from '../../navigation/inventoryRoutes';
import type { FeatureModule } from './featureModule';

export const inventoryModule: FeatureModule<InventoryRoutes> = {
  screens: {
    Inventory: () => <InventoryScreen restockChip={null} />,
    ItemEdit: ({ route }) => <ItemEditScreen itemId={route.params?.itemId} linkedTaskCount={0} />,
  },
};
