import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, type HeaderProps } from './Header';
import { SCREEN_MARGIN, useTheme } from './theme';

interface ScreenProps extends HeaderProps {
  /** Usually one `ScrollArea` or `List`, and optionally a `FloatingButton`. */
  children: ReactNode;
  /** Primary actions, which stay at the bottom and above the keyboard. */
  footer?: ReactNode;
}

export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactNode {
  const { colors } = useTheme();
  // The header paints first, so that the transition starts while the content renders.
  const isContentShown = useDeferredValue(true, false);
  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      <Header {...headerProps} />
      <View style={styles.fill}>{isContentShown && children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
});
