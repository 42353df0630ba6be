import { memo, type ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { shallowEqual } from 'react-redux';
import { useTheme } from '../../../ui/theme';
import type { VehiclePart } from '../levelingSteps';

const WHEEL_POSITIONS = {
  trailer: [
    { part: 'left', x: 2, y: 72 },
    { part: 'right', x: 70, y: 72 },
  ],
  motorized: [
    { part: 'frontLeft', x: 2, y: 18 },
    { part: 'frontRight', x: 70, y: 18 },
    { part: 'rearLeft', x: 2, y: 86 },
    { part: 'rearRight', x: 70, y: 86 },
  ],
} as const;

interface VehicleTopViewProps {
  isTrailer: boolean;
  highlightedParts: readonly (VehiclePart | null)[];
}

function TopView({ isTrailer, highlightedParts }: VehicleTopViewProps): ReactNode {
  const { colors } = useTheme();
  const getPartFill = (part: VehiclePart): string =>
    highlightedParts.includes(part) ? colors.accent : colors.surface;
  return (
    <Svg width={80} height={122} viewBox="0 0 84 128" aria-hidden>
      <G fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
        {WHEEL_POSITIONS[isTrailer ? 'trailer' : 'motorized'].map(({ part, x, y }) => (
          <Rect key={part} x={x} y={y} width={12} height={27} rx={4} fill={getPartFill(part)} />
        ))}
        {isTrailer ? (
          <>
            <Path d="M28 31l14-20 14 20" />
            <Circle cx={42} cy={9} r={7} fill={getPartFill('tongue')} />
            <Path d="M14 44q0-13 13-13h30q13 0 13 13v76q0 6-6 6H20q-6 0-6-6z" fill={colors.primaryTint} />
          </>
        ) : (
          <>
            <Path d="M14 18q0-16 16-16h24q16 0 16 16v102q0 6-6 6H20q-6 0-6-6z" fill={colors.primaryTint} />
            <Path d="M21 20q21-9 42 0l-3 12H24z" fill={colors.surface} />
          </>
        )}
        <Rect x={33} y={46} width={18} height={16} rx={3} />
        <Rect x={28} y={77} width={28} height={36} rx={2} />
        <Path d="M42 77v36M28 89h28M28 101h28" strokeWidth={0.8} />
      </G>
    </Svg>
  );
}

/** The vehicle from above, front at the top. It renders again only when a highlight changes. */
export const VehicleTopView = memo(
  TopView,
  (previous, next) =>
    previous.isTrailer === next.isTrailer && shallowEqual(previous.highlightedParts, next.highlightedParts),
);
