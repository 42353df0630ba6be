import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import { memo, startTransition, useOptimistic, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { useDependencies } from '../../../store/useDependencies';
import { Badge } from '../../../ui/Badge';
import { CardRow } from '../../../ui/Card';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useFormatter } from '../../../ui/useFormatter';
import { stepItemQuantity } from '../inventoryCommands';
import { selectItemById } from '../inventorySelectors';
import { quantityAdjustmentStarted } from '../inventorySlice';
import { calculateExpiringSoonLimit, isExpired, isLowStock, type Item } from '../item';
import { formatQuantity } from '../itemText';

interface ItemRowProps {
  itemId: string;
  isFirst: boolean;
  isLast: boolean;
  onOpen: (itemId: string) => void;
  onEditQuantity: (item: Item) => void;
}

function ExpiryBadge({ expiry }: { expiry: string }): ReactNode {
  const currentDate = useAppSelector(selectCurrentDate);
  const { formatDate } = useFormatter();
  if (expiry > calculateExpiringSoonLimit(currentDate)) return null;
  return (
    <Badge
      tone="warning"
      icon={Clock}
      label={isExpired({ expiry }, currentDate) ? 'Expired' : `Use by ${formatDate(expiry)}`}
    />
  );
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

  const editQuantity = (): void => {
    dispatch(quantityAdjustmentStarted(itemId));
    onEditQuantity(item);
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
      <Touchable
        onPress={() => onOpen(itemId)}
        onLongPress={editQuantity}
        style={[styles.summary, !isStacked && styles.summaryBesideStepper]}
      >
        <Text variant="rowTitle" numberOfLines={2}>
          {item.name}
        </Text>
        {(item.binId !== null || isLow || item.expiry !== null) && (
          <View style={styles.badges}>
            {item.binId !== null && <Badge icon={Archive} label={item.binId} />}
            {isLow && <Badge tone="danger" isSolid icon={ArrowDown} label="Low" />}
            {item.expiry !== null && <ExpiryBadge expiry={item.expiry} />}
          </View>
        )}
      </Touchable>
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
  summary: { minHeight: 68, justifyContent: 'center', gap: 4, paddingVertical: 10 },
  summaryBesideStepper: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
});
