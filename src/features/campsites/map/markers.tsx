import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { FONTS } from '../../../ui/typography';
import { useFormatter } from '../../../ui/useFormatter';
import type { Cluster } from './clusters';
import type { Point } from './mercator';

export const POSITION_MARKER_SIZE = 34;

export function getMarkerSize({ members }: Cluster): number {
  if (members.length === 1) return 18;
  return members.length < 100 ? 30 : 38;
}

interface ClusterMarkerProps {
  cluster: Cluster;
  /** In dp from the frame's top left corner. */
  center: Point;
  /** Without it the marker is only a picture, as it is beyond the visible edge of the map. */
  onPress?: (cluster: Cluster) => void;
}

export function ClusterMarker({ cluster, center, onPress }: ClusterMarkerProps): ReactNode {
  const { colors } = useTheme();
  const { formatCount } = useFormatter();
  const count = cluster.members.length;
  const size = getMarkerSize(cluster);
  const style = [styles.target, { left: center.x, top: center.y }];

  const disc = (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors.primary, borderColor: colors.surface },
      ]}
    >
      {count > 1 && (
        <Text variant="tab" color="onSolid" style={styles.count}>
          {count < 1000 ? count : `${Math.floor(count / 1000)}k`}
        </Text>
      )}
    </View>
  );

  if (!onPress)
    return (
      <View aria-hidden style={style}>
        {disc}
      </View>
    );
  const label =
    count === 1
      ? `${cluster.members[0]!.campsite.name} on the map`
      : `${formatCount(count, 'site')} on the map`;
  return (
    <Touchable aria-label={label} onPress={() => onPress(cluster)} style={style}>
      {disc}
    </Touchable>
  );
}

/** The halo is under the campsite markers, and shows around one that is at the same spot. */
export function PositionMarker({ center }: { center: Point }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label="Your position"
      style={[styles.target, styles.position, { left: center.x, top: center.y }]}
    >
      <View style={[styles.halo, { backgroundColor: colors.accent }]} />
      <View
        style={[
          styles.disc,
          styles.positionDot,
          { backgroundColor: colors.accent, borderColor: colors.surface },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    marginLeft: -TOUCH_TARGET / 2,
    marginTop: -TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { alignItems: 'center', justifyContent: 'center', borderWidth: 2, borderRadius: TOUCH_TARGET / 2 },
  count: { fontFamily: FONTS.semiBold, fontSize: 14 },
  position: { pointerEvents: 'none' },
  halo: {
    position: 'absolute',
    width: POSITION_MARKER_SIZE,
    height: POSITION_MARKER_SIZE,
    borderRadius: POSITION_MARKER_SIZE / 2,
    opacity: 0.35,
  },
  positionDot: { width: 18, height: 18 },
});
