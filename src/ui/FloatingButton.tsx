import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { RADIUS, SCREEN_MARGIN, useTheme } from './theme';

/** Bottom padding that lets a list scroll clear of the floating button. */
export const FLOATING_BUTTON_CLEARANCE = 96;

export function FloatingButton(props: Omit<ButtonProps, 'variant'>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.background, boxShadow: `0 6px 16px ${colors.shadow}` },
      ]}
    >
      <Button variant="accent" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: SCREEN_MARGIN,
    bottom: SCREEN_MARGIN,
    borderRadius: RADIUS.control,
  },
});
