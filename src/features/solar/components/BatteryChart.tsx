import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { clampNumber } from '../../../lib/numbers';
import { Text } from '../../../ui/Text';
import { SCREEN_MARGIN, useTheme } from '../../../ui/theme';
import { countDaylightHours } from '../hourlyEnergy';
import type { SolarAnalysis } from '../solarAnalysis';
import { HOURS_PER_DAY } from '../solarSetup';

const HEIGHT = 88;
/** Room for the stroke and the depletion marker. */
const INSET = 6;
/** The screen margin, and the padding and border of a card. */
const HORIZONTAL_MARGIN = SCREEN_MARGIN + 17;
const MIN_NIGHT_COUNT = 4;
const MAX_NIGHT_COUNT = 7;

/** The usable charge by hour, with the nights shaded. It extends to show a depletion within a week. */
export const BatteryChart = memo(function BatteryChart({ analysis }: { analysis: SolarAnalysis }): ReactNode {
  const { colors, isNight, hasLargeText } = useTheme();
  const width = useSafeAreaFrame().width - 2 * HORIZONTAL_MARGIN;
  const { balance, day, forecast } = analysis;
  const { depletion } = forecast;
  const nightCount = clampNumber((depletion?.dayIndex ?? 0) + 1, MIN_NIGHT_COUNT, MAX_NIGHT_COUNT);
  const nightIndexes = Array.from({ length: nightCount }, (_, index) => index);
  const hourCount = nightCount * HOURS_PER_DAY;
  const daylightHours = countDaylightHours(day);

  const hourWidth = (width - 2 * INSET) / hourCount;
  const getX = (elapsedHours: number): number => INSET + elapsedHours * hourWidth;
  const getY = (chargeWh: number): number => INSET + (1 - chargeWh / balance.usableWh) * (HEIGHT - 2 * INSET);
  const charges = [
    forecast.startChargeWh,
    ...forecast.hours.slice(0, hourCount).map((hour) => hour.chargeWh),
  ];
  const linePath = `M${charges.map((chargeWh, index) => `${getX(index).toFixed(1)} ${getY(chargeWh).toFixed(1)}`).join('L')}`;
  const emptyY = getY(0);
  const hasShortLabels = hasLargeText || nightCount > MIN_NIGHT_COUNT + 1;

  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        {nightIndexes.map((index) => (
          <Rect
            key={index}
            x={getX(index * HOURS_PER_DAY + daylightHours / 2)}
            width={(HOURS_PER_DAY - daylightHours) * hourWidth}
            y={0}
            height={emptyY}
            fill={isNight ? colors.primaryTint : colors.background}
          />
        ))}
        <Path d={`${linePath}V${emptyY}H${INSET}z`} fill={colors.primary} fillOpacity={0.14} />
        <Line
          x1={INSET}
          x2={width - INSET}
          y1={emptyY}
          y2={emptyY}
          stroke={colors.danger}
          strokeDasharray="3 4"
        />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeLinecap="round"
        />
        {depletion && depletion.elapsedHours <= hourCount && (
          <Circle
            cx={getX(depletion.elapsedHours)}
            cy={emptyY}
            r={5}
            fill={colors.danger}
            stroke={colors.surface}
            strokeWidth={1.5}
          />
        )}
      </Svg>
      <View style={styles.labels}>
        {nightIndexes.map((index) => (
          <Text key={index} variant="caption" color="textMuted" isCentered style={styles.label}>
            {hasShortLabels ? index + 1 : `Night ${index + 1}`}
          </Text>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', paddingHorizontal: INSET },
  label: { flex: 1 },
});
