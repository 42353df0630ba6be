import { useId, type ReactNode } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { ContourLines } from './Contours';
import { useTheme } from './theme';
import { useScreenSize } from './useScreenSize';

interface IllustrationColors {
  /** Outlines. */
  line: string;
  /** Light fill of the subject. */
  body: string;
  /** Dark fill, as of the ground and the trees. */
  shade: string;
  accent: string;
}

export function useIllustrationColors(): IllustrationColors {
  const { colors, isNight } = useTheme();
  return isNight
    ? { line: colors.primary, body: colors.surface, shade: colors.primaryTint, accent: colors.border }
    : { line: colors.header, body: colors.surface, shade: colors.header, accent: colors.accent };
}

const TREE_PATH = 'M0 0l11 20h-5l10 18h-13v12h-6v-12h-13l10-18h-5z';
const TREE_TRANSFORMS = [
  'translate(28 104)',
  'translate(163 98) scale(1.1)',
  'translate(181 116) scale(0.75)',
];

/**
 * A round landscape of 200 × 200 units with the ground at y = 146. `children` draw the subject, between
 * x = 50 and x = 146, and inherit an outline and the light fill.
 */
export function Illustration({ children }: { children: ReactNode }): ReactNode {
  const { colors, isNight } = useTheme();
  const { line, body, shade, accent } = useIllustrationColors();
  const clipId = useId();
  const size = useScreenSize().isShort ? 132 : 208;
  return (
    <Svg width={size} height={size} viewBox="0 0 200 200" aria-hidden>
      <Defs>
        <ClipPath id={clipId}>
          <Circle cx={100} cy={100} r={99} />
        </ClipPath>
      </Defs>
      <G clipPath={`url(#${clipId})`}>
        <Circle
          cx={100}
          cy={100}
          r={99}
          fill={isNight ? colors.background : colors.primaryTint}
          stroke={colors.tintBorder}
          strokeWidth={3}
        />
        <G transform="scale(0.7)">
          <ContourLines stroke={line} opacity={0.22} />
        </G>
        <Circle cx={142} cy={56} r={17} fill={accent} />
        <Path
          d="M-6 132l52-64 34 42 30-30 60 66v10H-6z"
          fill={isNight ? colors.primaryTint : colors.onHeaderMuted}
        />
        <G fill={shade} stroke={isNight ? colors.border : shade} strokeWidth={1.5} strokeLinejoin="round">
          {TREE_TRANSFORMS.map((transform) => (
            <Path key={transform} d={TREE_PATH} transform={transform} />
          ))}
          <Path d="M-4 150q104-12 208 0v54H-4z" />
        </G>
        <G fill={body} stroke={line} strokeWidth={3} strokeLinejoin="round" strokeLinecap="round">
          {children}
        </G>
      </G>
    </Svg>
  );
}
