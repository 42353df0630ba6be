import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../lib/text';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { SearchField } from '../../../ui/fields/SearchField';
import { FloatingButton } from '../../../ui/FloatingButton';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { useFormatter } from '../../../ui/useFormatter';
import { ItemFilterChips } from '../components/ItemFilterChips';
import { ItemList } from '../components/ItemList';
import { TrailerIllustration } from '../components/TrailerIllustration';
import { selectInventoryCounts, selectItemMap } from '../inventorySelectors';
import { filtersChanged, selectItemFilters } from '../inventorySlice';

function InventorySummary(): ReactNode {
  const { formatCount, formatWithUnit } = useFormatter();
  return useAppSelector((state) => {
    const { itemCount, lowCount, expiredCount } = selectInventoryCounts(state);
    return joinDetails([
      formatCount(itemCount, 'item'),
      lowCount > 0 && formatWithUnit(lowCount, 'low'),
      expiredCount > 0 && formatWithUnit(expiredCount, 'expired'),
    ]);
  });
}

function ItemSearchField(): ReactNode {
  const dispatch = useAppDispatch();
  const query = useAppSelector((state) => selectItemFilters(state).query);
  return (
    <SearchField
      label="Search items or bins"
      value={query}
      onChangeText={(text) => dispatch(filtersChanged({ query: text }))}
    />
  );
}

interface InventoryScreenProps {
  restockChip: ReactNode;
  /** Shown above the content; it can render nothing. */
  banner: ReactNode;
}

export function InventoryScreen({ restockChip, banner }: InventoryScreenProps): ReactNode {
  const navigation = useAppNavigation();
  const hasItems = useAppSelector((state) => selectItemMap(state).size > 0);
  const openNewItem = (): void => navigation.navigate('ItemEdit');

  const listHeader = useMemo(
    () => (
      <View style={styles.listHeader}>
        {banner}
        <ItemFilterChips restockChip={restockChip} />
      </View>
    ),
    [banner, restockChip],
  );

  if (!hasItems) {
    return (
      <Screen title="Inventory" subtitle="Gear, pantry and spares">
        <ScrollArea>
          {banner}
          <EmptyState
            illustration={<TrailerIllustration />}
            title="No items yet"
            message="Add what you carry and the bin it lives in. You will see when it runs low."
          >
            <Button label="Add item" icon={Plus} onPress={openNewItem} />
            <Button
              label="Start from a packing list"
              variant="secondary"
              onPress={() => navigation.navigate('PackingLists')}
            />
            <Button label="Restore a backup" variant="text" onPress={() => navigation.navigate('Backup')} />
          </EmptyState>
        </ScrollArea>
      </Screen>
    );
  }

  return (
    <Screen title="Inventory" subtitle={<InventorySummary />} headerContent={<ItemSearchField />}>
      <ItemList header={listHeader} />
      <FloatingButton label="Add item" icon={Plus} onPress={openNewItem} />
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { gap: 8 } });
