import Check from 'lucide-react-native/icons/check';
import { startTransition, useOptimistic, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../store/useDependencies';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useTheme } from './theme';
import type { CheckableRowProps } from './ToggleRow';

interface CheckboxRowProps extends CheckableRowProps {
  /** For lists in which a checked row is finished, so that the remaining rows stand out. */
  isMutedWhenChecked?: boolean;
}

/** While a promise from `onChange` is pending, the row shows the requested state. */
export function CheckboxRow({
  isChecked: isStoredChecked,
  onChange,
  isMutedWhenChecked,
  ...props
}: CheckboxRowProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useDependencies();
  const [isChecked, setIsChecked] = useOptimistic(isStoredChecked);

  function toggleChecked(): void {
    haptics.trigger('selection');
    const pendingChange = onChange(!isChecked);
    startTransition(async () => {
      setIsChecked(!isChecked);
      await pendingChange;
    });
  }

  const checkbox = (
    <View
      style={[
        styles.box,
        isChecked
          ? { backgroundColor: colors.primary, borderColor: colors.primary }
          : { borderColor: colors.textMuted },
      ]}
    >
      {isChecked && <Icon icon={Check} size={20} color="onSolid" />}
    </View>
  );
  return (
    <ListRow
      role="checkbox"
      isChecked={isChecked}
      isTitleMuted={isMutedWhenChecked && isChecked}
      onPress={toggleChecked}
      leading={checkbox}
      trailing={null}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  box: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: 9,
  },
});
