import { useIsFocused } from '@react-navigation/native';
import { startTransition, useEffect, useState, type ReactNode } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectHasAllTables } from '../store/sessionSlice';
import { useDependencies } from '../store/useDependencies';
import { IsPreloadingContext } from '../ui/Screen';

/**
 * Mounts a tab when it is first focused, or earlier when the app is idle. The early mount omits the screen's
 * content, because a list's first layout cannot be interrupted and would delay taps in the visible tab.
 */
export function TabPreloader({ children }: { children: ReactNode }): ReactNode {
  const { appLifecycle } = useDependencies();
  const isFocused = useIsFocused();
  const hasAllTables = useAppSelector(selectHasAllTables);
  const [hasBeenFocused, setHasBeenFocused] = useState(isFocused);
  const [hasBeenIdle, setHasBeenIdle] = useState(false);
  if (isFocused && !hasBeenFocused) setHasBeenFocused(true);

  useEffect(() => {
    if (!hasAllTables) return undefined;
    return appLifecycle.scheduleIdleTask(() => startTransition(() => setHasBeenIdle(true)));
  }, [appLifecycle, hasAllTables]);

  if (!hasBeenFocused && !hasBeenIdle) return null;
  return <IsPreloadingContext value={!hasBeenFocused}>{children}</IsPreloadingContext>;
}
