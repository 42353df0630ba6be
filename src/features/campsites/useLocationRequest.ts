import { useCallback, useEffect, useState } from 'react';
import type { LocationResult } from '../../platform/LocationSource';
import { useAppDispatch } from '../../store/hooks';
import { requestPosition } from '../../store/position';

interface LocationRequest {
  /** Undefined while the request is pending. */
  result: LocationResult | undefined;
  retryRequest: () => void;
}

/** Requests a fresh fix on mount. It can show the permission prompt, so mount it only after a tap. */
export function useLocationRequest(): LocationRequest {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<LocationResult>();

  const sendRequest = useCallback(() => {
    setResult(undefined);
    void dispatch(requestPosition()).then(setResult);
  }, [dispatch]);
  useEffect(sendRequest, [sendRequest]);

  return { result, retryRequest: sendRequest };
}
