import type { LocationFix } from '../platform/LocationSource';
import { useFormatter } from '../ui/useFormatter';
import { useNow } from './useNow';

const MAX_FRESH_FIX_AGE_MS = 10 * 60_000;

/** Returns the age of `fix`, such as `25 min`, if it is old enough that the user must be told. */
export function useStaleFixAge(fix: LocationFix | undefined): string | undefined {
  const now = useNow();
  const { formatAge } = useFormatter();
  return fix && now - fix.timestamp > MAX_FRESH_FIX_AGE_MS ? formatAge(now - fix.timestamp) : undefined;
}
