import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { Provider, useStore } from 'react-redux';
import { createPausableStore } from '../store/pausableStore';
import type { RootState } from '../store/rootReducer';

/** A hidden tab stays mounted. This stops its selectors and renders until it is shown again. */
export function TabStoreProvider({ children }: { children: ReactNode }): ReactNode {
  const appStore = useStore<RootState>();
  const isFocused = useIsFocused();
  const [{ store, setIsPaused }] = useState(() => createPausableStore(appStore));
  useLayoutEffect(() => setIsPaused(!isFocused), [setIsPaused, isFocused]);
  return <Provider store={store}>{children}</Provider>;
}
