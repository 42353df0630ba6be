import { memo, useMemo, type ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useAppSelector } from '../../../store/hooks';
import { Dial, DIAL_VIEW_BOX } from '../../../ui/Dial';
import { useTheme } from '../../../ui/theme';
import { useSmoothedValue } from '../../../ui/useSmoothedValue';
import { selectMagneticHeading } from '../compassSlice';
import { CompassRose, FACE_RADIUS } from './CompassRose';

interface CompassDialProps {
  size: number;
  /** Degrees to add to the magnetic heading; 0 without a position. */
  declination: number;
  /** The true bearing to the target campsite, which replaces the north needle with an arrow. */
  targetBearing: number | null;
}

const TargetArrow = memo(function TargetArrow({
  size,
  bearing,
}: {
  size: number;
  bearing: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Arrow to the site" style={StyleSheet.absoluteFill}>
      <Svg width={size} height={size} viewBox={DIAL_VIEW_BOX} aria-hidden>
        <G transform={`rotate(${bearing})`} fill={colors.accent}>
          <Path d="M0 -50L27 34L0 19L-27 34Z" stroke={colors.accent} strokeWidth={4} strokeLinejoin="round" />
          <Circle cy={-93} r={5} stroke={colors.header} strokeWidth={2} />
        </G>
      </Svg>
    </View>
  );
});

function RotatingRose({
  size,
  heading,
  targetBearing,
}: Omit<CompassDialProps, 'declination'> & { heading: number }): ReactNode {
  const smoothedHeading = useSmoothedValue(heading);
  // A new interpolation would replace the native animated node at each sensor reading.
  const rotate = useMemo(
    () => smoothedHeading.interpolate({ inputRange: [0, 360], outputRange: ['0deg', '-360deg'] }),
    [smoothedHeading],
  );
  return (
    <Animated.View style={{ transform: [{ rotate }] }}>
      <CompassRose size={size} hasNeedle={targetBearing === null} />
      {targetBearing !== null && <TargetArrow size={size} bearing={targetBearing} />}
    </Animated.View>
  );
}

/** Without a heading the dial is blank, because an unrotated rose would indicate a heading of 0°. */
function DialFace({ size, declination, targetBearing }: CompassDialProps): ReactNode {
  const heading = useAppSelector(selectMagneticHeading);
  if (heading === null) return <Dial size={size} faceRadius={FACE_RADIUS} />;
  return <RotatingRose size={size} heading={heading + declination} targetBearing={targetBearing} />;
}

export function CompassDial(props: CompassDialProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Svg width={20} height={17} aria-hidden>
        <Path d="M0 0H20L10 16Z" fill={colors.text} />
      </Svg>
      <View style={styles.clip}>
        <DialFace {...props} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 2 },
  // The corners of the rotated square would otherwise extend the scrollable area and take touches.
  clip: { overflow: 'hidden' },
});
