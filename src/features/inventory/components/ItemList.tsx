import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { NoMatches } from '../../../ui/EmptyState';
import { List } from '../../../ui/List';
import { SectionHeader } from '../../../ui/SectionHeader';
import { useFormatter } from '../../../ui/useFormatter';
import { selectItemListEntries } from '../inventorySelectors';
import { filtersChanged, selectItemFilters } from '../inventorySlice';
import type { Item } from '../item';
import { EMPTY_FILTERS, type ItemFilters, type ItemListEntry } from '../itemFilters';
import { CATEGORY_ICONS } from './categoryIcons';
import { ItemRow } from './ItemRow';
import { QuantitySheet } from './QuantitySheet';

interface EntryListProps {
  entries: ItemListEntry[];
  filters: ItemFilters;
  header: ReactElement;
  onEditQuantity: (item: Item) => void;
}

const getEntryKey = (entry: ItemListEntry): string => `${entry.type}:${entry.id}`;
const getEntryType = (entry: ItemListEntry): string => entry.type;

const EntryList = memo(function EntryList({
  entries,
  filters,
  header,
  onEditQuantity,
}: EntryListProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { formatNumber } = useFormatter();
  const openItem = useCallback((itemId: string) => navigation.navigate('ItemEdit', { itemId }), [navigation]);

  const renderEntry = useCallback<ListRenderItem<ItemListEntry>>(
    ({ item: entry }) =>
      entry.type === 'section' ? (
        <View style={styles.sectionHeader}>
          <SectionHeader
            title={entry.id}
            icon={CATEGORY_ICONS[entry.id]}
            detail={formatNumber(entry.itemCount)}
          />
        </View>
      ) : (
        <ItemRow
          itemId={entry.id}
          isFirst={entry.isFirst}
          isLast={entry.isLast}
          onOpen={openItem}
          onEditQuantity={onEditQuantity}
        />
      ),
    [formatNumber, openItem, onEditQuantity],
  );

  return (
    <List
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={getEntryType}
      scrollResetKey={filters}
      ListHeaderComponent={header}
      ListEmptyComponent={<NoMatches onClearFilters={() => dispatch(filtersChanged(EMPTY_FILTERS))} />}
    />
  );
});

export function ItemList({ header }: { header: ReactElement }): ReactNode {
  // Deferred, so that a keystroke or a chip paints before the rows are replaced.
  const filters = useDeferredValue(useAppSelector(selectItemFilters));
  const entries = useDeferredValue(useAppSelector((state) => selectItemListEntries(state, filters)));
  const [editedItem, setEditedItem] = useState<Item>();
  return (
    <>
      <EntryList entries={entries} filters={filters} header={header} onEditQuantity={setEditedItem} />
      {editedItem && <QuantitySheet item={editedItem} onClose={() => setEditedItem(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ sectionHeader: { paddingTop: 10, paddingBottom: 8 } });
