import { useEffect } from 'react';
import { useDependencies } from '../store/useDependencies';
import { useIsScreenActive } from './useIsScreenActive';

/** Keeps the display on while the calling component is mounted on the active screen. */
export function useKeepAwake(): void {
  const { display } = useDependencies();
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (!isScreenActive) return undefined;
    display.setKeepAwake(true);
    return () => display.setKeepAwake(false);
  }, [display, isScreenActive]);
}
