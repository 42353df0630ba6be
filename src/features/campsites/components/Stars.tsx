import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';
import { useFormatter } from '../../../ui/useFormatter';
import { MAX_RATING } from '../campsite';

const STAR_UNITS = 24;

function createStarsPath(startIndex: number, endIndex: number): string {
  return Array.from(
    { length: endIndex - startIndex },
    (_, offset) =>
      `M${(startIndex + offset) * STAR_UNITS + 12} 2.5l3 6.2 6.8 1-4.9 4.8 1.1 6.7-6-3.2-6 3.2 1.1-6.7-4.9-4.8 6.8-1z`,
  ).join('');
}

/** One drawing for all stars, since each SVG of a list row is a native view. */
export const Stars = memo(function Stars({
  rating,
  size = 17,
}: {
  rating: number;
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  const { formatCount } = useFormatter();
  return (
    <View accessible role="img" aria-label={formatCount(rating, 'star')}>
      <Svg
        width={size * MAX_RATING}
        height={size}
        viewBox={`0 0 ${STAR_UNITS * MAX_RATING} ${STAR_UNITS}`}
        stroke={colors.accent}
        strokeWidth={2}
        strokeLinejoin="round"
        aria-hidden
      >
        <Path d={createStarsPath(0, rating)} fill={colors.accent} />
        {rating < MAX_RATING && <Path d={createStarsPath(rating, MAX_RATING)} fill="none" />}
      </Svg>
    </View>
  );
});
