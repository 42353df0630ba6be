import { useSyncExternalStore } from 'react';
import { useDependencies } from './useDependencies';

export function useIsInForeground(): boolean {
  const { appLifecycle } = useDependencies();
  return useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isInForeground);
}
