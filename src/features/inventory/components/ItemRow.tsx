import { memo, startTransition, useOptimistic, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { CardRow } from '../../../ui/Card';
import { Stepper } from '../../../ui/Stepper';
import { useTheme } from '../../../ui/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { stepItemQuantity } from '../inventoryCommands';
import { selectItemById } from '../inventorySelectors';
import { quantityAdjustmentStarted } from '../inventorySlice';
import { isLowStock, type Item } from '../item';
import { formatQuantity } from '../itemText';
import { ItemSummary } from './ItemSummary';

interface ItemRowProps {
  itemId: string;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (itemId: string) => void;
  onEditQuantity: (item: Item) => void;
}

export const ItemRow = memo(function ItemRow({
  itemId,
  isFirst,
  isLast,
  onOpen,
  onEditQuantity,
}: ItemRowProps): ReactNode {
  const dispatch = useAppDispatch();
  const { system } = useDependencies();
  const formatter = useFormatter();
  const { hasLargeText } = useTheme();
  const storedItem = useAppSelector((state) => selectItemById(state, itemId));
  // Shown while a step is being committed; a failed commit reverts it. The row can be recycled meanwhile.
  const [pendingItem, setPendingItem] = useOptimistic<Item | undefined>(undefined);
  const item = pendingItem?.id === itemId ? pendingItem : storedItem;
  const openItem = useLatestCallback(() => onOpen(itemId));
  const editQuantity = useLatestCallback(() => {
    dispatch(quantityAdjustmentStarted(itemId));
    if (item) onEditQuantity(item);
  });
  // The list's entries are deferred, so they can name an item that has just been deleted.
  if (!item) return null;

  const stepQuantity = async (delta: 1 | -1): Promise<void> => {
    setPendingItem({ ...item, quantity: Math.max(0, item.quantity + delta) });
    dispatch(quantityAdjustmentStarted(itemId));
    const outcome = await dispatch(stepItemQuantity({ itemId, delta }));
    if (!outcome.isCommitted || outcome.result === undefined) return;
    const lowSuffix = isLowStock({ ...item, quantity: outcome.result }) ? ', low' : '';
    system.announceMessage(
      `${item.name}: ${formatQuantity(outcome.result, item.unit, formatter)}${lowSuffix}`,
    );
  };

  const isLow = isLowStock(item);
  const quantityText = formatter.formatNumber(item.quantity);
  const isStacked = hasLargeText || quantityText.length > 7;
  return (
    <CardRow
      isFirst={isFirst}
      isLast={isLast}
      background={isLow ? 'dangerTint' : 'surface'}
      style={isStacked ? styles.stackedRow : styles.row}
    >
      <ItemSummary
        name={item.name}
        binId={item.binId}
        expiry={item.expiry}
        isLow={isLow}
        isBesideStepper={!isStacked}
        onPress={openItem}
        onLongPress={editQuantity}
      />
      <Stepper
        name={item.name}
        valueText={quantityText}
        unit={item.unit}
        onStep={(delta) => startTransition(() => stepQuantity(delta))}
        onEdit={editQuantity}
      />
    </CardRow>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 14, paddingRight: 10 },
  stackedRow: { paddingHorizontal: 14, paddingBottom: 10 },
});
