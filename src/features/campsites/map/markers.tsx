import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../ui/Text';
import { TOUCH_TARGET, useTheme } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { FONTS } from '../../../ui/typography';
import { useFormatter } from '../../../ui/useFormatter';
import type { Cluster } from './clusters';
import { DOT_DIAMETER, type Marker } from './markerLayout';
import type { Point } from './mercator';

const POSITION_HALO_DIAMETER = 34;

interface ClusterMarkerProps {
  marker: Marker;
  /** Without it the marker is only a picture, as it is beyond the visible edge of the map. */
  onPress?: (cluster: Cluster) => void;
}

export function ClusterMarker({ marker, onPress }: ClusterMarkerProps): ReactNode {
  const { colors } = useTheme();
  const { formatCount, formatNumber } = useFormatter();
  const { cluster, diameter, x, y } = marker;
  const count = cluster.members.length;
  const targetStyle = [styles.target, { left: x, top: y }];
  const discStyle = {
    width: diameter,
    height: diameter,
    backgroundColor: colors.primary,
    borderColor: colors.surface,
  };

  const disc = (
    <View style={[styles.disc, discStyle]}>
      {count > 1 && (
        <Text variant="tab" color="onSolid" style={styles.count}>
          {count < 1000 ? count : `${formatNumber(count / 1000, count < 10_000 ? 1 : 0)}k`}
        </Text>
      )}
    </View>
  );

  if (!onPress)
    return (
      <View aria-hidden style={targetStyle}>
        {disc}
      </View>
    );
  const name = count === 1 ? cluster.members[0]!.campsite.name : formatCount(count, 'site');
  return (
    <Touchable aria-label={`Map marker: ${name}`} onPress={() => onPress(cluster)} style={targetStyle}>
      {disc}
    </Touchable>
  );
}

/** The halo shows around a campsite at the same coordinates. At night, its outline tells the two apart. */
export function PositionMarker({ center }: { center: Point }): ReactNode {
  const { colors, isNight } = useTheme();
  const dotColors = { backgroundColor: colors.accent, borderColor: colors.surface };
  return (
    <View
      accessible
      role="img"
      aria-label="Your position"
      style={[styles.target, styles.position, { left: center.x, top: center.y }]}
    >
      <View
        style={[
          styles.halo,
          isNight
            ? { borderWidth: 2, borderColor: colors.accent }
            : { opacity: 0.35, backgroundColor: colors.accent },
        ]}
      />
      <View style={[styles.disc, styles.positionDot, dotColors]} />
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
    width: POSITION_HALO_DIAMETER,
    height: POSITION_HALO_DIAMETER,
    borderRadius: POSITION_HALO_DIAMETER / 2,
  },
  positionDot: { width: DOT_DIAMETER, height: DOT_DIAMETER },
});
