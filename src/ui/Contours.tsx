import { createContext, memo, use, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';
import contours from './contours.generated.json';
import { useTheme } from './theme';

/** Index of the contour pattern; each tab provides its own. */
export const ContourPatternContext = createContext(0);

/** SVG paths that cover 400 × 300 units, for use inside an `Svg`. */
export function ContourLines({ stroke, opacity = 1 }: { stroke: string; opacity?: number }): ReactNode {
  const { minorPath, majorPath } = contours.patterns[use(ContourPatternContext)]!;
  return (
    <G fill="none" stroke={stroke}>
      <Path d={minorPath} strokeWidth={0.8} strokeOpacity={0.5 * opacity} />
      <Path d={majorPath} strokeWidth={1.3} strokeOpacity={opacity} />
    </G>
  );
}

/** Fills its parent with contour lines that fade toward the left, behind the title. */
export const ContourBackground = memo(function ContourBackground(): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View aria-hidden style={styles.background}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${contours.width} ${contours.height}`}
        preserveAspectRatio="xMaxYMin slice"
      >
        <Defs>
          <LinearGradient
            id={gradientId}
            x1={0}
            y1={0}
            x2={contours.width}
            y2={0}
            gradientUnits="userSpaceOnUse"
          >
            <Stop offset={0} stopColor={colors.onHeaderMuted} stopOpacity={0.06} />
            <Stop offset={0.5} stopColor={colors.onHeaderMuted} stopOpacity={0.14} />
            <Stop offset={1} stopColor={colors.onHeaderMuted} stopOpacity={0.36} />
          </LinearGradient>
        </Defs>
        <ContourLines stroke={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
