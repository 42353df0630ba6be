import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { SCREEN_MARGIN, useTheme } from './theme';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** `radio` is one of a set, `checkbox` toggles, and `button` performs an action or opens a sheet. */
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  icon,
  ...props
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onFill' : 'text';
  const pillColors = isSelected
    ? { backgroundColor: colors.primaryFill, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={onPress}
      style={styles.target}
      {...props}
    >
      <View style={[styles.pill, pillColors]}>
        {icon && <Icon icon={icon} size={16} color={contentColor} />}
        <Text variant="chip" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ValueChipProps<Value> extends Omit<ChipProps, 'onPress'> {
  value: Value;
  onSelect: (value: Value) => void;
}

function ValueChip<Value>({ value, onSelect, ...props }: ValueChipProps<Value>): ReactNode {
  return <Chip {...props} onPress={() => onSelect(value)} />;
}

/** One chip of a set. With a stable `onSelect`, a selection renders only the chips that it changes. */
export const OptionChip = memo(ValueChip) as typeof ValueChip;

/** One line of chips that scrolls sideways. It spans the screen and supplies its own margins. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      overScrollMode="never"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto more lines. */
export function ChipGroup({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: 4, maxWidth: 288 },
  pill: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderWidth: 1,
    borderRadius: 24,
  },
  label: { flexShrink: 1 },
  row: { flexGrow: 0, flexShrink: 0 },
  rowContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
