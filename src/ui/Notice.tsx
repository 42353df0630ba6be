import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineIcon } from './LineIcon';
import { Text } from './Text';
import { RADIUS, useTheme, type Tone } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  tone?: Tone;
  title?: string;
  message: string;
  icon?: LucideIcon;
  /** Buttons below the message. */
  children?: ReactNode;
}

const TONE_ICONS: Record<Tone, LucideIcon> = {
  primary: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: TriangleAlert,
};

/** An inline message. Screen readers speak a `danger` notice when it appears. */
export function Notice({ tone = 'primary', title, message, icon, children }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`], borderColor: colors.tintBorder }]}>
      <View style={styles.row}>
        <LineIcon
          textVariant={title ? 'rowTitle' : 'detail'}
          icon={icon ?? TONE_ICONS[tone]}
          size={20}
          color={tone}
        />
        <View style={styles.text}>
          {title ? (
            <Text variant="rowTitle" color={tone}>
              {title}
            </Text>
          ) : null}
          <Text variant="detail">{message}</Text>
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: 10, padding: 13, borderWidth: 1, borderRadius: RADIUS.control },
  row: { flexDirection: 'row', gap: 10 },
  text: { flex: 1, gap: 2 },
});
