import { useEffect, useState } from 'react';
import { useIsScreenActive } from '../../navigation/useIsScreenActive';
import { usePosition } from '../../navigation/usePosition';
import type { LocationErrorCode, LocationFix } from '../../platform/LocationSource';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import { useAppDispatch } from '../../store/hooks';
import { requestPosition } from '../../store/position';
import { useDependencies } from '../../store/useDependencies';

export interface CompassPosition {
  fix: LocationFix | undefined;
  isLocating: boolean;
  errorCode: LocationErrorCode | undefined;
  /** Can show the permission prompt, so call it only after a tap. */
  requestFix: () => Promise<void>;
}

/** Returns the newest known position. While `isTracking` is true it follows the GPS on the active screen. */
export function useCompassPosition(isTracking: boolean): CompassPosition {
  const dispatch = useAppDispatch();
  const { location } = useDependencies();
  const storedFix = usePosition();
  const [liveFix, setLiveFix] = useState<LocationFix>();
  const [errorCode, setErrorCode] = useState<LocationErrorCode>();
  const [isLocating, setIsLocating] = useState(false);
  // A request can grant the permission, so the watch starts after it.
  const isWatching = useIsScreenActive() && isTracking && !isLocating;

  useEffect(() => {
    if (!isWatching) return undefined;
    let isCanceled = false;
    let unsubscribe: Unsubscribe | undefined;
    void location.hasPermission().then((hasPermission) => {
      if (!hasPermission || isCanceled) return;
      unsubscribe = location.watchFixes((result) => {
        setErrorCode(result.errorCode);
        if (result.fix) setLiveFix(result.fix);
      });
    });
    return () => {
      isCanceled = true;
      unsubscribe?.();
    };
  }, [location, isWatching]);

  async function requestFix(): Promise<void> {
    setErrorCode(undefined);
    setIsLocating(true);
    setErrorCode((await dispatch(requestPosition())).errorCode);
    setIsLocating(false);
  }

  const fix = liveFix && liveFix.timestamp >= (storedFix?.timestamp ?? 0) ? liveFix : storedFix;
  return { fix, isLocating, errorCode, requestFix };
}
