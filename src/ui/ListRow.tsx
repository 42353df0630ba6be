import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type Role } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { useTheme, type Tone } from './theme';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  isTitleMuted?: boolean;
  maxTitleLineCount?: number;
  detail?: string;
  /** Limits a `detail` that repeats the user's own long names. */
  maxDetailLineCount?: number;
  icon?: LucideIcon;
  tone?: Tone;
  onPress?: () => void;
  /** Non-interactive content before the text. */
  leading?: ReactNode;
  /** Non-interactive content after the text. The default is a chevron in a pressable row; null omits it. */
  trailing?: ReactNode;
  /** A separate control at the end of the row. */
  action?: ReactNode;
  role?: Role;
  isChecked?: boolean;
}

export function ListRow({
  title,
  isTitleMuted,
  maxTitleLineCount = 3,
  detail,
  maxDetailLineCount,
  icon,
  tone = 'primary',
  onPress,
  leading,
  trailing,
  action,
  role = 'button',
  isChecked,
}: ListRowProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  const hasChevron = onPress && trailing === undefined && !action;
  const content = (
    <>
      {leading}
      {icon && !hasLargeText && (
        <View style={[styles.iconTile, { backgroundColor: colors[`${tone}Tint`] }]}>
          <Icon icon={icon} color={tone} />
        </View>
      )}
      <View style={styles.text}>
        <Text
          variant="rowTitle"
          color={isTitleMuted ? 'textMuted' : 'text'}
          numberOfLines={maxTitleLineCount}
        >
          {title}
        </Text>
        {detail ? (
          <Text variant="detail" color="textMuted" numberOfLines={maxDetailLineCount}>
            {detail}
          </Text>
        ) : null}
      </View>
      {hasChevron ? <Icon icon={ChevronRight} size={20} /> : trailing}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  iconTile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
  text: { flex: 1, gap: 1 },
  action: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
});
