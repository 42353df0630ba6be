import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface ToolTileProps {
  title: string;
  detail: string;
  thumbnail: ReactNode;
  onPress: () => void;
}

export function IconThumbnail({ icon, size }: { icon: LucideIcon; size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.iconThumbnail,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: colors.header,
          borderColor: colors.tintBorder,
        },
      ]}
    >
      <Icon icon={icon} size={size * 0.46} color="accent" />
    </View>
  );
}

/** Two tiles fit on a line; with large text each is a full-width row. */
export function ToolTile({ title, detail, thumbnail, onPress }: ToolTileProps): ReactNode {
  const { colors, hasLargeText } = useTheme();
  return (
    <Touchable
      onPress={onPress}
      style={[
        styles.tile,
        hasLargeText ? styles.fullWidthTile : styles.halfWidthTile,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <View aria-hidden style={styles.thumbnail}>
        {thumbnail}
      </View>
      <View style={styles.text}>
        <Text variant="tileTitle">{title}</Text>
        <Text variant="detail" color="textMuted">
          {detail}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 12, padding: 13, borderWidth: 1, borderRadius: RADIUS.card },
  halfWidthTile: { flexGrow: 1, flexBasis: '40%' },
  fullWidthTile: { width: '100%', flexDirection: 'row', alignItems: 'center' },
  thumbnail: { alignItems: 'center' },
  iconThumbnail: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
  text: { flexShrink: 1 },
});
