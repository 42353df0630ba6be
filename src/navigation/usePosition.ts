import { useEffect } from 'react';
import type { LocationFix } from '../platform/LocationSource';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshPosition, selectLastFix } from '../store/position';
import { useIsScreenActive } from './useIsScreenActive';

/** Returns the last known fix, and refreshes it without a prompt whenever the screen becomes active. */
export function usePosition(): LocationFix | undefined {
  const dispatch = useAppDispatch();
  const isScreenActive = useIsScreenActive();
  useEffect(() => {
    if (isScreenActive) void dispatch(refreshPosition());
  }, [dispatch, isScreenActive]);
  return useAppSelector(selectLastFix);
}
