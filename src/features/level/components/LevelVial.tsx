import { memo, type ReactNode } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { Dial } from '../../../ui/Dial';
import { useTheme } from '../../../ui/theme';

/** In dial units. */
export const VIAL_RADIUS = 80;
export const BUBBLE_RADIUS = 15;
const TARGET_RADIUS = 26;
const RING_RADII = [44, 62];

interface LevelVialProps {
  size: number;
  isLevel?: boolean;
  children?: ReactNode;
}

/** The level's dial without its bubble. */
export const LevelVial = memo(function LevelVial({ size, isLevel, children }: LevelVialProps): ReactNode {
  const { colors } = useTheme();
  const targetColor = isLevel ? colors.successBright : colors.onHeader;
  return (
    <Dial size={size} faceRadius={VIAL_RADIUS}>
      {isLevel && (
        <Circle r={VIAL_RADIUS} fill={targetColor} fillOpacity={0.25} stroke={targetColor} strokeWidth={4} />
      )}
      <G fill="none" stroke={colors.onHeaderMuted} strokeOpacity={0.45} strokeWidth={0.8}>
        <Path d={`M${-VIAL_RADIUS} 0H${VIAL_RADIUS}M0 ${-VIAL_RADIUS}V${VIAL_RADIUS}`} />
        {RING_RADII.map((radius) => (
          <Circle key={radius} r={radius} />
        ))}
      </G>
      <Circle r={TARGET_RADIUS} fill="none" stroke={targetColor} strokeWidth={1.8} />
      {children}
    </Dial>
  );
});

/** An SVG bubble around the origin. */
export function BubbleShape({ color }: { color: string }): ReactNode {
  return (
    <>
      <Circle r={BUBBLE_RADIUS + 6} fill={color} fillOpacity={0.25} />
      <Circle r={BUBBLE_RADIUS} fill={color} />
    </>
  );
}
