import { createContext, use, useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Header, type HeaderProps } from './Header';
import { SCREEN_MARGIN, ScreenThemeContext, useTheme } from './theme';

interface ScreenProps extends HeaderProps {
  /** Usually one `ScrollArea` or `List`, and optionally a `FloatingButton`. */
  children: ReactNode;
  /** Primary actions, which stay at the bottom and above the keyboard. */
  footer?: ReactNode;
}

/** While this is true, a screen renders only its header. */
export const IsPreloadingContext = createContext(false);

export function Screen({ children, footer, ...headerProps }: ScreenProps): ReactNode {
  const theme = useTheme();
  // The header paints first, so that the transition starts while the content renders.
  const isContentShown = useDeferredValue(!use(IsPreloadingContext), false);
  // Likewise the night toggle darkens the screen at once, and the content reappears in its new colors.
  const contentTheme = useDeferredValue(theme);
  const backgroundStyle = { backgroundColor: theme.colors.background };
  return (
    <View style={[styles.fill, backgroundStyle]}>
      <Header {...headerProps} />
      <View style={styles.fill}>
        <ScreenThemeContext value={contentTheme}>{isContentShown && children}</ScreenThemeContext>
        {contentTheme.isNight !== theme.isNight && (
          <View testID="content-cover" style={[styles.cover, backgroundStyle]} />
        )}
      </View>
      {isContentShown && footer ? <View style={styles.footer}>{footer}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  cover: { position: 'absolute', inset: 0 },
  footer: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8, paddingBottom: 12 },
});
