import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { RADIUS, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  /** Accessible name. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: 'outlined' | 'header' | 'plain';
  /** Makes the control a switch with this state. */
  isChecked?: boolean;
  isDisabled?: boolean;
}

const ICON_COLORS = { outlined: 'primary', header: 'onHeader', plain: 'textMuted' } as const;

export const IconButton = memo(function IconButton({
  icon,
  label,
  onPress,
  onLongPress,
  variant = 'outlined',
  isChecked,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      aria-label={label}
      onPress={onPress}
      onLongPress={onLongPress}
      disabled={isDisabled}
      style={[
        styles.button,
        variant === 'outlined' && [
          styles.outlined,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ],
        variant === 'header' && [styles.header, { backgroundColor: colors.headerControl }],
      ]}
    >
      <Icon icon={icon} color={ICON_COLORS[variant]} isFilled={isChecked} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { width: TOUCH_TARGET, height: TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
  outlined: { borderWidth: 1, borderRadius: RADIUS.control },
  header: { borderRadius: TOUCH_TARGET / 2 },
});
