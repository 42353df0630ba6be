import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { clampNumber } from '../lib/numbers';
import { ProgressBar } from './ProgressBar';
import { TOUCH_TARGET, useTheme } from './theme';

interface SliderProps {
  /** Accessible name. */
  label: string;
  value: number;
  /** What a screen reader speaks for `value`, with its unit. */
  valueText: string;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
}

const THUMB_SIZE = 28;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function Slider({
  label,
  value,
  valueText,
  minimum,
  maximum,
  step,
  onChange,
}: SliderProps): ReactNode {
  const { colors } = useTheme();
  const trackRef = useRef({ pageX: 0, width: 1 });
  const fraction = (value - minimum) / (maximum - minimum);

  function changeValue(requestedValue: number): void {
    const nextValue = clampNumber(Math.round(requestedValue / step) * step, minimum, maximum);
    if (nextValue !== value) onChange(nextValue);
  }

  function moveThumb({ nativeEvent }: GestureResponderEvent): void {
    const track = trackRef.current;
    changeValue(minimum + ((nativeEvent.pageX - track.pageX) / track.width) * (maximum - minimum));
  }

  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuemin={minimum}
      aria-valuemax={maximum}
      aria-valuenow={value}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        changeValue(value + (nativeEvent.actionName === 'increment' ? step : -step))
      }
      onLayout={({ nativeEvent }) => (trackRef.current.width = nativeEvent.layout.width - THUMB_SIZE)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => {
        // locationX is relative to another view once the touch leaves this one, so moves use pageX.
        trackRef.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX + THUMB_SIZE / 2;
        moveThumb(event);
      }}
      onResponderMove={moveThumb}
      style={styles.slider}
    >
      <View style={styles.track}>
        <ProgressBar fraction={fraction} height={8} />
        <View style={[styles.thumb, { left: `${fraction * 100}%`, backgroundColor: colors.primary }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: TOUCH_TARGET, paddingHorizontal: THUMB_SIZE / 2 },
  track: { flex: 1, justifyContent: 'center', pointerEvents: 'none' },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: THUMB_SIZE / 2,
  },
});
