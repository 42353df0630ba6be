import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { clampNumber } from '../lib/numbers';
import { useTheme, type ColorToken } from './theme';

interface ProgressBarProps {
  /** Clamped to the range 0 to 1. */
  fraction: number;
  color?: ColorToken;
  trackColor?: ColorToken;
  height?: number;
}

/** Decorative: a neighboring text states the value. */
export function ProgressBar({
  fraction,
  color = 'primary',
  trackColor = 'border',
  height = 6,
}: ProgressBarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, { height, backgroundColor: colors[trackColor] }]}>
      <View
        style={[
          styles.track,
          { height, width: `${clampNumber(fraction, 0, 1) * 100}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ track: { borderRadius: 8 } });
