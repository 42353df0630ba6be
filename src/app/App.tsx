import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { toLocalDate } from '../lib/localDate';
import type { Dependencies } from '../platform/Dependencies';
import { DependenciesContext } from '../store/useDependencies';
import { Spinner } from '../ui/Spinner';
import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { recoverApp } from './recoverApp';
import { RunningApp } from './RunningApp';
import { Shell } from './Shell';
import { startApp, type AppStore } from './startApp';
import { StartupFinisher } from './StartupFinisher';
import { StartupFrame } from './StartupFrame';

type StartupState =
  { status: 'loading' } | { status: 'failed'; error: unknown } | { status: 'ready'; store: AppStore };

function Startup({ dependencies }: { dependencies: Dependencies }): ReactNode {
  const [startup, setStartup] = useState<StartupState>({ status: 'loading' });

  const showFailure = useCallback((error: unknown) => setStartup({ status: 'failed', error }), []);

  const trackStartup = useCallback(
    (storePromise: Promise<AppStore>) => {
      setStartup({ status: 'loading' });
      storePromise.then((store) => setStartup({ status: 'ready', store }), showFailure);
    },
    [showFailure],
  );

  useEffect(() => trackStartup(startApp(dependencies)), [trackStartup, dependencies]);

  if (startup.status === 'ready') {
    return (
      <Provider store={startup.store}>
        <RunningApp />
        <StartupFinisher onError={showFailure} />
      </Provider>
    );
  }

  // The night setting is in the database. Until it is read, red on black is safe in either case.
  return (
    <Shell isNightMode currentDate={toLocalDate(dependencies.clock.getNow())}>
      <StartupFrame>
        {startup.status === 'loading' ? (
          <Spinner label="Loading" />
        ) : (
          <DatabaseErrorScreen
            error={startup.error}
            onRetry={() => trackStartup(startApp(dependencies))}
            onRecover={(records) => trackStartup(recoverApp(dependencies, records))}
          />
        )}
      </StartupFrame>
    </Shell>
  );
}

/** The composition point: the phone, the preview and the tests differ only in `dependencies`. */
export function App({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <Startup dependencies={dependencies} />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: 'black' } });
