import type { Store } from '@reduxjs/toolkit';

interface PausableStore<State> {
  store: Store<State>;
  setIsPaused: (isPaused: boolean) => void;
}

/** Returns a view of `source` whose state stays fixed while it is paused. Dispatches and thunks reach `source`. */
export function createPausableStore<State>(source: Store<State>): PausableStore<State> {
  const listeners = new Set<() => void>();
  let pausedState: State | undefined;

  function subscribe(listener: () => void): () => void {
    listeners.add(listener);
    const unsubscribe = source.subscribe(() => pausedState === undefined && listener());
    return () => {
      listeners.delete(listener);
      unsubscribe();
    };
  }

  return {
    store: { ...source, subscribe, getState: () => pausedState ?? source.getState() },
    setIsPaused(isPaused) {
      const isStale = pausedState !== undefined && pausedState !== source.getState();
      pausedState = isPaused ? source.getState() : undefined;
      if (isStale) listeners.forEach((listener) => listener());
    },
  };
}
