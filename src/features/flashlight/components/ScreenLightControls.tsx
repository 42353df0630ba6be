import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsNightMode } from '../../../store/sessionSlice';
import { Chip, ChipGroup } from '../../../ui/Chip';
import { Icon } from '../../../ui/Icon';
import { Slider } from '../../../ui/Slider';
import { Text } from '../../../ui/Text';
import { useFormatter } from '../../../ui/useFormatter';
import {
  brightnessChanged,
  dayColorChanged,
  selectBrightnessPercent,
  selectDayColor,
} from '../flashlightSlice';

const COLOR_OPTIONS = [
  { color: 'white', label: 'White' },
  { color: 'red', label: 'Red' },
] as const;

/** The color and brightness of the screen light. Night mode offers no white. */
export function ScreenLightControls(): ReactNode {
  const dispatch = useAppDispatch();
  const { formatNumber } = useFormatter();
  const isNightMode = useAppSelector(selectIsNightMode);
  const dayColor = useAppSelector(selectDayColor);
  const brightnessPercent = useAppSelector(selectBrightnessPercent);
  const brightnessText = `${formatNumber(brightnessPercent)}%`;

  return (
    <View>
      <View style={styles.labelRow}>
        <View style={styles.label}>
          <Icon icon={Sun} size={18} />
          <Text variant="label">Brightness {brightnessText}</Text>
        </View>
        {!isNightMode && (
          <View role="radiogroup" aria-label="Screen light color">
            <ChipGroup>
              {COLOR_OPTIONS.map(({ color, label }) => (
                <Chip
                  key={color}
                  role="radio"
                  label={label}
                  isSelected={color === dayColor}
                  onPress={() => dispatch(dayColorChanged(color))}
                />
              ))}
            </ChipGroup>
          </View>
        )}
      </View>
      <Slider
        label="Brightness"
        value={brightnessPercent}
        valueText={brightnessText}
        minimum={10}
        maximum={100}
        step={5}
        onChange={(value) => dispatch(brightnessChanged(value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
