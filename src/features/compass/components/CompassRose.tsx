import { memo, useId, type ReactNode } from 'react';
import { Circle, ClipPath, Defs, G, Path, Text as SvgText } from 'react-native-svg';
import { getCardinalDirection } from '../../../lib/angles';
import { ContourLines } from '../../../ui/Contours';
import { Dial } from '../../../ui/Dial';
import { useTheme } from '../../../ui/theme';
import { FONTS } from '../../../ui/typography';

export const FACE_RADIUS = 60;
const LABEL_BEARINGS = Array.from({ length: 12 }, (_, index) => index * 30);

function BearingLabel({ bearing }: { bearing: number }): ReactNode {
  const { colors } = useTheme();
  const isCardinal = bearing % 90 === 0;
  const cardinalColor = bearing === 0 ? colors.accent : colors.onHeader;
  return (
    <G transform={`rotate(${bearing})`}>
      <SvgText
        y={isCardinal ? -68 : -73}
        textAnchor="middle"
        fontFamily={isCardinal ? FONTS.display : FONTS.medium}
        fontSize={isCardinal ? 19 : 9}
        fill={isCardinal ? cardinalColor : colors.onHeaderMuted}
      >
        {isCardinal ? getCardinalDirection(bearing) : bearing}
      </SvgText>
    </G>
  );
}

interface CompassRoseProps {
  size: number;
  hasNeedle: boolean;
}

/** The compass card with north at the top. */
export const CompassRose = memo(function CompassRose({ size, hasNeedle }: CompassRoseProps): ReactNode {
  const { colors } = useTheme();
  const clipId = useId();
  return (
    <Dial size={size} faceRadius={FACE_RADIUS}>
      <Defs>
        <ClipPath id={clipId}>
          <Circle r={FACE_RADIUS} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <G transform="scale(0.5) translate(-250 -150)">
          <ContourLines stroke={colors.onHeaderMuted} opacity={0.4} />
        </G>
      </G>
      {LABEL_BEARINGS.map((bearing) => (
        <BearingLabel key={bearing} bearing={bearing} />
      ))}
      {hasNeedle && (
        <G strokeLinejoin="round">
          <Path d="M0 -54L8 0H-8Z" fill={colors.accent} />
          <Path d="M0 54L8 0H-8Z" fill={colors.header} stroke={colors.onHeaderMuted} strokeWidth={0.8} />
          <Circle r={4.5} fill={colors.header} stroke={colors.onHeader} strokeWidth={1.4} />
        </G>
      )}
    </Dial>
  );
});
