import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useDependencies } from '../store/useDependencies';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTheme } from './theme';
import { Touchable } from './Touchable';

/** At a font scale of 1. */
const MAX_UNIT_WIDTH = 84;

interface StepperProps {
  /** Completes the accessible names "Decrease <name>" and "Increase <name>". */
  name: string;
  valueText: string;
  unit?: string;
  onStep: (delta: 1 | -1) => void;
  /** Opens numeric entry, on a tap of the value or a long press of any part. */
  onEdit?: () => void;
}

export function Stepper({ name, valueText, unit, onStep, onEdit }: StepperProps): ReactNode {
  const { haptics } = useDependencies();
  const { fontScale } = useTheme();

  function stepValue(delta: 1 | -1): void {
    haptics.trigger('selection');
    onStep(delta);
  }

  // Stable handlers, so that a new value does not render the buttons.
  const decreaseValue = useLatestCallback(() => stepValue(-1));
  const increaseValue = useLatestCallback(() => stepValue(1));

  const value = (
    <>
      <Text variant={valueText.length > 5 ? 'label' : 'quantity'} isCentered>
        {valueText}
      </Text>
      {unit ? (
        <Text
          variant="caption"
          color="textMuted"
          numberOfLines={1}
          style={{ maxWidth: MAX_UNIT_WIDTH * fontScale }}
        >
          {unit}
        </Text>
      ) : null}
    </>
  );

  return (
    <View style={styles.stepper}>
      <IconButton icon={Minus} label={`Decrease ${name}`} onPress={decreaseValue} onLongPress={onEdit} />
      {onEdit ? (
        <Touchable
          aria-label={`Set ${name}, now ${valueText} ${unit ?? ''}`.trim()}
          onPress={onEdit}
          onLongPress={onEdit}
          style={styles.value}
        >
          {value}
        </Touchable>
      ) : (
        <View style={styles.value}>{value}</View>
      )}
      <IconButton icon={Plus} label={`Increase ${name}`} onPress={increaseValue} onLongPress={onEdit} />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: {
    minWidth: 54,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
  },
});
