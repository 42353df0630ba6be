import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS, useTheme, type Tone } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  isSolid?: boolean;
}

export function Badge({ label, tone = 'primary', icon, isSolid }: BadgeProps): ReactNode {
  const { colors } = useTheme();
  const contentColor = isSolid ? 'onSolid' : tone;
  return (
    <View
      style={[
        styles.badge,
        {
          backgroundColor: colors[isSolid ? tone : (`${tone}Tint` as const)],
          borderColor: colors.tintBorder,
        },
      ]}
    >
      {icon && <Icon icon={icon} size={13} color={contentColor} />}
      <Text variant="badge" color={contentColor} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 7,
    paddingVertical: 1.5,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
});
