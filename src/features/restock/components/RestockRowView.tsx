import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CheckboxRow } from '../../../ui/CheckboxRow';
import { Text } from '../../../ui/Text';
import { RADIUS, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useFormatter } from '../../../ui/useFormatter';
import { formatQuantity } from '../../inventory/itemText';
import { describeNeed } from '../restockText';
import type { RestockRow } from '../useRestockRows';

interface RestockRowViewProps {
  row: RestockRow;
  onToggle: () => void;
  onEditQuantity: () => void;
}

export function RestockRowView({
  row: { need, purchase },
  onToggle,
  onEditQuantity,
}: RestockRowViewProps): ReactNode {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const numberText = formatter.formatNumber(need.suggestedQuantity);
  const quantityText = formatQuantity(need.suggestedQuantity, need.item.unit, formatter);
  const quantityButton = (
    <Touchable
      aria-label={`Buy ${quantityText} of ${need.item.name}`}
      onPress={onEditQuantity}
      style={[styles.quantity, { borderColor: colors.border }]}
    >
      <Text variant="caption" color="textMuted">
        Buy
      </Text>
      <Text
        variant={numberText.length > 5 ? 'cappedRowTitle' : 'rowTitle'}
        color="primary"
        numberOfLines={1}
        adjustsFontSizeToFit
        minimumFontScale={0.5}
      >
        {numberText}
      </Text>
    </Touchable>
  );
  return (
    <CheckboxRow
      title={need.item.name}
      detail={purchase ? `Bought ${quantityText}` : describeNeed(need, formatter)}
      maxDetailLineCount={3}
      isChecked={purchase !== undefined}
      isMutedWhenChecked
      onChange={onToggle}
      action={!purchase && quantityButton}
    />
  );
}

const styles = StyleSheet.create({
  quantity: {
    minWidth: 56,
    maxWidth: 130,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: 6,
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
