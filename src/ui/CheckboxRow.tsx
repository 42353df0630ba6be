import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../store/useDependencies';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { useTheme } from './theme';
import type { CheckableRowProps } from './ToggleRow';

export function CheckboxRow({ isChecked, onChange, ...props }: CheckableRowProps): ReactNode {
  const { colors } = useTheme();
  const { haptics } = useDependencies();

  function toggleChecked(): void {
    haptics.trigger('selection');
    onChange(!isChecked);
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
