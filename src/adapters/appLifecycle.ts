import type { AppState } from 'react-native';
import type { AppLifecycle } from '../platform/AppLifecycle';

export function createAppLifecycle(appState: typeof AppState): AppLifecycle {
  // On iOS, `inactive` means that the app is still visible, behind a prompt or Control Center.
  const isInForeground = (): boolean => appState.currentState !== 'background';

  return {
    isInForeground,
    subscribe(listener) {
      let wasInForeground = isInForeground();
      const subscription = appState.addEventListener('change', () => {
        if (isInForeground() === wasInForeground) return;
        wasInForeground = isInForeground();
        listener(wasInForeground);
      });
      return () => subscription.remove();
    },
    scheduleIdleTask(task) {
      const handle = requestIdleCallback(task);
      return () => cancelIdleCallback(handle);
    },
  };
}
