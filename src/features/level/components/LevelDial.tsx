import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useAppSelector } from '../../../store/hooks';
import { DIAL_RADIUS, DIAL_VIEW_BOX } from '../../../ui/Dial';
import { Icon } from '../../../ui/Icon';
import { Text } from '../../../ui/Text';
import { RADIUS, useTheme } from '../../../ui/theme';
import { useSmoothedValue } from '../../../ui/useSmoothedValue';
import { selectHasTimedOut, selectLevelReading } from '../levelSlice';
import { describeReadingError } from '../levelSummary';
import { isLevel, type LevelReading } from '../tilt';
import { BUBBLE_RADIUS, BubbleShape, LevelVial, VIAL_RADIUS } from './LevelVial';

/** The tilt in degrees at which the bubble has traveled halfway. Small tilts get most of the travel. */
const HALF_TRAVEL_ANGLE = 2.6;

const BubbleLayer = memo(function BubbleLayer({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} aria-hidden>
      <BubbleShape color={color} />
    </Svg>
  );
});

function Bubble({ size, reading }: { size: number; reading: LevelReading }): ReactNode {
  const { colors } = useTheme();
  const maxTravel = ((VIAL_RADIUS - BUBBLE_RADIUS) / DIAL_RADIUS) * (size / 2);
  const travelPerDegree = maxTravel / (Math.hypot(reading.pitch, reading.roll) + HALF_TRAVEL_ANGLE);
  const translateX = useSmoothedValue(reading.roll * travelPerDegree);
  const translateY = useSmoothedValue(-reading.pitch * travelPerDegree);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { transform: [{ translateX }, { translateY }] }]}>
      <BubbleLayer size={size} color={isLevel(reading) ? colors.successBright : colors.accent} />
    </Animated.View>
  );
}

function StatusLabel({ label, tone }: { label: string; tone: 'success' | 'warning' }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.status, { backgroundColor: colors[`${tone}Tint`], borderColor: colors[tone] }]}>
      <Icon icon={tone === 'success' ? Check : TriangleAlert} color={tone} />
      <Text variant="heading" color={tone} style={styles.statusText}>
        {label}
      </Text>
    </View>
  );
}

export function LevelDial({ size }: { size: number }): ReactNode {
  const reading = useAppSelector(selectLevelReading);
  const errorText = describeReadingError(reading, useAppSelector(selectHasTimedOut));
  const isVehicleLevel = reading !== null && isLevel(reading);
  return (
    <View style={styles.container}>
      <View
        accessible
        aria-label="Point the top of the phone to the front of the rig"
        role="img"
        style={styles.front}
      >
        <Icon icon={ArrowUp} size={14} color="textMuted" />
        <Text variant="section" color="textMuted">
          Front of rig
        </Text>
      </View>
      <View>
        <LevelVial size={size} isLevel={isVehicleLevel} />
        {reading?.isFlat && <Bubble size={size} reading={reading} />}
      </View>
      {isVehicleLevel && <StatusLabel label="Level" tone="success" />}
      {errorText && <StatusLabel label={errorText} tone="warning" />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 8 },
  front: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  status: {
    position: 'absolute',
    bottom: -2,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 4,
    borderWidth: 1.5,
    borderRadius: RADIUS.control,
  },
  statusText: { flexShrink: 1 },
});
