import { useEffect } from 'react';
import { calculateMsUntilMidnight, toLocalDate } from '../lib/localDate';
import { useAppDispatch } from '../store/hooks';
import { currentDateChanged } from '../store/sessionSlice';
import { useDependencies } from '../store/useDependencies';
import { useIsInForeground } from '../store/useIsInForeground';

/** Also bounds the delay after a time zone change, which sends no event. */
const MAX_TIMEOUT_MS = 60_000;

/** Updates `currentDate` on foreground and at local midnight. */
export function CurrentDateUpdater(): null {
  const dispatch = useAppDispatch();
  const { clock } = useDependencies();
  const isInForeground = useIsInForeground();

  useEffect(() => {
    if (!isInForeground) return undefined;
    let timer: ReturnType<typeof setTimeout>;

    function updateCurrentDate(): void {
      const now = clock.getNow();
      dispatch(currentDateChanged(toLocalDate(now)));
      timer = setTimeout(updateCurrentDate, Math.min(calculateMsUntilMidnight(now), MAX_TIMEOUT_MS));
    }

    updateCurrentDate();
    return () => clearTimeout(timer);
  }, [dispatch, clock, isInForeground]);

  return null;
}
