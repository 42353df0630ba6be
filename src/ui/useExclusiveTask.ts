import { useCallback, useRef, useState } from 'react';

interface ExclusiveTask {
  isRunning: boolean;
  /** Runs `task` unless an earlier one is still running, so that a double tap runs it once. */
  runTask: (task: () => Promise<void>) => Promise<void>;
}

export function useExclusiveTask(): ExclusiveTask {
  const [isRunning, setIsRunning] = useState(false);
  // The state lags by one render, which a second tap can precede.
  const isRunningRef = useRef(false);

  const runTask = useCallback(async (task: () => Promise<void>) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }, []);

  return { isRunning, runTask };
}
