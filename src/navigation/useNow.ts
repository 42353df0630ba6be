import { useEffect, useState } from 'react';
import { useDependencies } from '../store/useDependencies';
import { useIsScreenActive } from './useIsScreenActive';

const UPDATE_INTERVAL_MS = 30_000;

/** Returns the time in milliseconds since the Unix epoch, updated twice a minute while the screen is active. */
export function useNow(): number {
  const { clock } = useDependencies();
  const isScreenActive = useIsScreenActive();
  const [now, setNow] = useState(() => clock.getNow().getTime());

  useEffect(() => {
    if (!isScreenActive) return undefined;
    const updateNow = (): void => setNow(clock.getNow().getTime());
    updateNow();
    const timer = setInterval(updateNow, UPDATE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, isScreenActive]);

  return now;
}
