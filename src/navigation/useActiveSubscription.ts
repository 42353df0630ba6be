import { useEffect } from 'react';
import type { Unsubscribe } from '../platform/Unsubscribe';
import { useAppDispatch } from '../store/hooks';
import type { AppThunk } from '../store/thunk';
import { useIsScreenActive } from './useIsScreenActive';

/** Runs a subscription while `isEnabled` is true and the screen is active. `subscribe` must be stable. */
export function useActiveSubscription(subscribe: () => AppThunk<Unsubscribe>, isEnabled = true): void {
  const dispatch = useAppDispatch();
  const isRunning = useIsScreenActive() && isEnabled;
  useEffect(() => (isRunning ? dispatch(subscribe()) : undefined), [dispatch, subscribe, isRunning]);
}
