import { useIsFocused, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { selectHasAllTables } from '../store/sessionSlice';
import { Screen } from '../ui/Screen';
import { Spinner } from '../ui/Spinner';
import { ScreenThemeContext, useTheme } from '../ui/theme';
import { RenderErrorState } from './RenderErrorState';
import { useTrailingValue } from './useTrailingValue';

function ScreenErrorFallback(props: FallbackProps): ReactNode {
  return (
    <Screen title="Problem">
      <RenderErrorState {...props} />
    </Screen>
  );
}

function LoadingScreen(): ReactNode {
  return (
    <Screen title="Loading">
      <View style={styles.centered}>
        <Spinner label="Loading" />
      </View>
    </Screen>
  );
}

/** Wraps each screen. A render error leaves the other screens usable, and hidden screens change theme last. */
export function ScreenLayout({ children }: { children: ReactNode }): ReactNode {
  const theme = useTheme();
  const trailingTheme = useTrailingValue(theme);
  const { name: routeName } = useRoute();
  // The Inventory screen reads only `STARTUP_TABLES`.
  const hasRequiredTables = useAppSelector((state) => routeName === 'Inventory' || selectHasAllTables(state));
  return (
    <ScreenThemeContext value={useIsFocused() ? theme : trailingTheme}>
      <ErrorBoundary FallbackComponent={ScreenErrorFallback}>
        {hasRequiredTables ? children : <LoadingScreen />}
      </ErrorBoundary>
    </ScreenThemeContext>
  );
}

const styles = StyleSheet.create({ centered: { flex: 1, justifyContent: 'center' } });
