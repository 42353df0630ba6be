import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { RADIUS, useTheme } from '../../../ui/theme';

const SCREEN_HEIGHT_FRACTION = 0.2;
const MIN_HEIGHT = 128;

/** The card around a map in a list. */
export function MapFrame({ children }: { children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const height = Math.max(MIN_HEIGHT, Math.round(useSafeAreaFrame().height * SCREEN_HEIGHT_FRACTION));
  return <View style={[styles.frame, { height, borderColor: colors.border }]}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderWidth: 1, borderRadius: RADIUS.card },
});
