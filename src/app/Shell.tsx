import { useEffect, useMemo, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { createFormatter } from '../lib/formatter';
import type { LocalDate } from '../lib/localDate';
import { useDependencies } from '../store/useDependencies';
import { ReduceMotionContext, useSystemReduceMotion } from '../ui/motion';
import { ConfirmProvider } from '../ui/overlays/ConfirmProvider';
import { OverlayHost } from '../ui/overlays/OverlayHost';
import { ToastProvider } from '../ui/overlays/ToastProvider';
import { createTheme, ThemeContext } from '../ui/theme';
import { FormatterContext } from '../ui/useFormatter';

interface ShellProps {
  isNightMode: boolean;
  currentDate: LocalDate;
  children: ReactNode;
}

/** Provides what the UI kit needs: theme, formatter, keyboard avoidance, overlays and toasts. */
export function Shell({ isNightMode, currentDate, children }: ShellProps): ReactNode {
  const { display, locale } = useDependencies();
  const fontScale = display.useFontScale();
  const isMotionReduced = useSystemReduceMotion();
  const theme = useMemo(() => createTheme(isNightMode, fontScale), [isNightMode, fontScale]);
  const formatter = useMemo(() => createFormatter(locale, currentDate), [locale, currentDate]);

  useEffect(() => display.setSystemAppearance(isNightMode ? 'dark' : 'light'), [display, isNightMode]);

  return (
    <ThemeContext value={theme}>
      <FormatterContext value={formatter}>
        <ReduceMotionContext value={isMotionReduced}>
          {/* Edge-to-edge disables adjustResize, so Android needs the padding too. */}
          <KeyboardAvoidingView
            testID="keyboard-avoiding-view"
            behavior="padding"
            style={[styles.fill, { backgroundColor: theme.colors.background }]}
          >
            <View style={styles.fill}>
              <ToastProvider>
                {(toast) => (
                  <OverlayHost toast={toast}>
                    <ConfirmProvider>{children}</ConfirmProvider>
                  </OverlayHost>
                )}
              </ToastProvider>
            </View>
          </KeyboardAvoidingView>
        </ReduceMotionContext>
      </FormatterContext>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
