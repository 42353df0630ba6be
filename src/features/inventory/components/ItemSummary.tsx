import Archive from 'lucide-react-native/icons/archive';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { Badge } from '../../../ui/Badge';
import { Text } from '../../../ui/Text';
import { Touchable } from '../../../ui/Touchable';
import { useFormatter } from '../../../ui/useFormatter';
import { calculateExpiringSoonLimit, isExpired, type Item } from '../item';

interface ItemSummaryProps extends Pick<Item, 'name' | 'binId' | 'expiry'> {
  isLow: boolean;
  isBesideStepper: boolean;
  onPress: () => void;
  onLongPress: () => void;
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

/** The name and badges of a row. It takes fields instead of the item, so that a step does not render it. */
export const ItemSummary = memo(function ItemSummary({
  name,
  binId,
  expiry,
  isLow,
  isBesideStepper,
  ...pressHandlers
}: ItemSummaryProps): ReactNode {
  return (
    <Touchable {...pressHandlers} style={[styles.summary, isBesideStepper && styles.besideStepper]}>
      <Text variant="rowTitle" numberOfLines={2}>
        {name}
      </Text>
      {(binId !== null || isLow || expiry !== null) && (
        <View style={styles.badges}>
          {binId !== null && <Badge icon={Archive} label={binId} />}
          {isLow && <Badge tone="danger" isSolid icon={ArrowDown} label="Low" />}
          {expiry !== null && <ExpiryBadge expiry={expiry} />}
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  summary: { minHeight: 68, justifyContent: 'center', gap: 4, paddingVertical: 10 },
  besideStepper: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 5 },
});
