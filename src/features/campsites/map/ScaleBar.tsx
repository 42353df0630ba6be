import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../../store/hooks';
import { Text } from '../../../ui/Text';
import { RADIUS, useTheme } from '../../../ui/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { selectDistanceUnit } from '../../settings/settingsSelectors';
import { calculateScale } from './scale';
import type { Bounds, Viewport } from './viewport';

const MAX_BAR_WIDTH = 90;
/** The most that the scale bar covers, in dp from the map's top left corner. */
export const SCALE_BAR_BOUNDS: Bounds = { left: 0, top: 0, right: 120, bottom: 44 };

export const ScaleBar = memo(function ScaleBar({ viewport }: { viewport: Viewport }): ReactNode {
  const { colors } = useTheme();
  const { formatNumber } = useFormatter();
  const unit = useAppSelector(selectDistanceUnit);
  const { distance, width } = calculateScale(viewport, unit, MAX_BAR_WIDTH);
  return (
    <View
      aria-hidden
      style={[styles.container, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      <Text variant="tab" color="textMuted">{`${formatNumber(distance)} ${unit}`}</Text>
      <View style={[styles.bar, { width, borderColor: colors.textMuted }]} />
    </View>
  );
});

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: 10,
    top: 10,
    paddingHorizontal: 8,
    paddingTop: 3,
    paddingBottom: 6,
    borderWidth: 1,
    borderRadius: RADIUS.badge,
    pointerEvents: 'none',
  },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
