import PackageCheck from 'lucide-react-native/icons/package-check';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { normalizeText } from '../../../lib/text';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button, ButtonRow } from '../../../ui/Button';
import { RowCard } from '../../../ui/Card';
import { CheckboxRow } from '../../../ui/CheckboxRow';
import { Chip, ChipRow } from '../../../ui/Chip';
import { useUnsavedChangesGuard } from '../../../ui/forms/useUnsavedChangesGuard';
import { Icon } from '../../../ui/Icon';
import { FULL_WIDTH_STYLE } from '../../../ui/List';
import { ListRow } from '../../../ui/ListRow';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { ToggleRow } from '../../../ui/ToggleRow';
import { useFormatter } from '../../../ui/useFormatter';
import { selectNormalizedItemNames } from '../inventorySelectors';
import { addAndListItems } from '../inventoryThunks';
import type { ItemValues } from '../item';
import { formatQuantity } from '../itemText';
import { PACKING_LISTS } from '../packingLists';

function StoredItemRow({ name }: { name: string }): ReactNode {
  const icon = (
    <View style={styles.storedIcon}>
      <Icon icon={PackageCheck} color="textMuted" />
    </View>
  );
  return <ListRow title={name} detail="Already in your inventory" leading={icon} />;
}

export function PackingListsScreen(): ReactNode {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const formatter = useFormatter();
  const { formatCount } = formatter;
  const storedNames = useAppSelector(selectNormalizedItemNames);
  const [packingList, setPackingList] = useState(PACKING_LISTS[0]!);
  const [selectedItems, setSelectedItems] = useState<ItemValues[]>([]);
  const [isShoppingList, setIsShoppingList] = useState(false);
  const isSavingRef = useRef(false);
  const leaveScreen = useUnsavedChangesGuard(selectedItems.length > 0);

  const isStored = (item: ItemValues): boolean => storedNames.has(normalizeText(item.name));
  const unselectedItems = packingList.items.filter(
    (item) => !isStored(item) && !selectedItems.includes(item),
  );

  async function addSelectedItems(): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const { isCommitted } = await dispatch(
      addAndListItems(selectedItems.map((item) => (isShoppingList ? { ...item, quantity: 0 } : item))),
    );
    isSavingRef.current = isCommitted;
    if (!isCommitted) return;
    showToast({ message: `Added ${formatCount(selectedItems.length, 'item')}` });
    leaveScreen();
  }

  function renderItem(item: ItemValues): ReactNode {
    if (isStored(item)) return <StoredItemRow key={item.name} name={item.name} />;
    return (
      <CheckboxRow
        key={item.name}
        title={item.name}
        detail={
          item.unit === '' && item.quantity === 1
            ? undefined
            : formatQuantity(item.quantity, item.unit, formatter)
        }
        isChecked={selectedItems.includes(item)}
        onChange={(isChecked) =>
          setSelectedItems((items) =>
            isChecked ? [...items, item] : items.filter((other) => other !== item),
          )
        }
      />
    );
  }

  const footer = (
    <ButtonRow>
      <Button
        label="Select all"
        variant="secondary"
        isDisabled={unselectedItems.length === 0}
        onPress={() => setSelectedItems([...selectedItems, ...unselectedItems])}
      />
      <Button
        label={selectedItems.length === 0 ? 'Add items' : `Add ${formatCount(selectedItems.length, 'item')}`}
        isDisabled={selectedItems.length === 0}
        onPress={addSelectedItems}
      />
    </ButtonRow>
  );
  return (
    <Screen title="Packing lists" subtitle="With typical amounts" footer={footer}>
      <ScrollArea>
        <View style={FULL_WIDTH_STYLE}>
          <ChipRow>
            {PACKING_LISTS.map((list) => (
              <Chip
                key={list.name}
                role="radio"
                label={list.name}
                isSelected={list === packingList}
                onPress={() => setPackingList(list)}
              />
            ))}
          </ChipRow>
        </View>
        <RowCard>{packingList.items.map(renderItem)}</RowCard>
        <RowCard>
          <ToggleRow
            title="I still need to buy these"
            detail="They start at 0 and go on the restock list."
            isChecked={isShoppingList}
            onChange={setIsShoppingList}
          />
        </RowCard>
      </ScrollArea>
    </Screen>
  );
}

// As wide as a checkbox, so that the titles of all rows align.
const styles = StyleSheet.create({ storedIcon: { width: 30, alignItems: 'center' } });
