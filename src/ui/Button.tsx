import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, useTheme, type ColorToken } from './theme';
import { Touchable } from './Touchable';

interface ButtonColors {
  content: ColorToken;
  background?: ColorToken;
  border?: ColorToken;
}

const BUTTON_VARIANTS = {
  primary: { content: 'onFill', background: 'primaryFill', border: 'primary' },
  secondary: { content: 'primary', background: 'surface', border: 'border' },
  danger: { content: 'onFill', background: 'dangerFill', border: 'danger' },
  accent: { content: 'onAccentFill', background: 'accentFill', border: 'accent' },
  text: { content: 'primary' },
  dangerText: { content: 'danger' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Accessible name, when `label` alone is ambiguous. */
  'aria-label'?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { content, background, border }: ButtonColors = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled}
      style={[
        styles.button,
        background && border && { backgroundColor: colors[background], borderColor: colors[border] },
      ]}
      {...props}
    >
      {icon && <Icon icon={icon} size={20} color={content} />}
      <Text variant="rowTitle" color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, which wrap onto separate lines when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 8 },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
