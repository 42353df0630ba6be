import type { Unsubscribe } from '../platform/Unsubscribe';

export type Subscribe<Value> = (listener: (value: Value) => void) => Unsubscribe;

/**
 * Serves any number of listeners from one subscription to a source, which ends with the last listener.
 * Each new listener restarts the source, so that it receives what the source reports on start.
 */
export function shareSubscription<Value>(subscribeToSource: Subscribe<Value>): Subscribe<Value> {
  const listeners = new Set<(value: Value) => void>();
  let unsubscribeFromSource: Unsubscribe | undefined;

  return (listener) => {
    listeners.add(listener);
    unsubscribeFromSource?.();
    unsubscribeFromSource = subscribeToSource((value) => listeners.forEach((notify) => notify(value)));

    return () => {
      listeners.delete(listener);
      if (listeners.size > 0) return;
      unsubscribeFromSource?.();
      unsubscribeFromSource = undefined;
    };
  };
}

/** Shares a Turbo Module event that is emitted only while `setEnabled(true)` is in effect. */
export function shareNativeEvent<Value>(
  addListener: (listener: (value: Value) => void) => { remove(): void },
  setEnabled: (isEnabled: boolean) => void,
): Subscribe<Value> {
  return shareSubscription((listener) => {
    const subscription = addListener(listener);
    setEnabled(true);
    return () => {
      setEnabled(false);
      subscription.remove();
    };
  });
}
