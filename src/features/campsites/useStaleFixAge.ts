import { useNow } from '../../navigation/useNow';
import { usePosition } from '../../navigation/usePosition';
import { useFormatter } from '../../ui/useFormatter';

const MAX_FRESH_FIX_AGE_MS = 10 * 60_000;

/** Refreshes the position whenever the screen becomes active. Returns the age of a stale fix: `25 min`. */
export function useStaleFixAge(): string | undefined {
  const fix = usePosition();
  const now = useNow();
  const { formatAge } = useFormatter();
  return fix && now - fix.timestamp > MAX_FRESH_FIX_AGE_MS ? formatAge(now - fix.timestamp) : undefined;
}
