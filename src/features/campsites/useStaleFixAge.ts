import { usePosition } from '../../navigation/usePosition';
import { useStaleFixAge as useAgeOfFix } from '../../navigation/useStaleFixAge';

/** Refreshes the position whenever the screen becomes active. Returns the age of a stale fix: `25 min`. */
export function useStaleFixAge(): string | undefined {
  return useAgeOfFix(usePosition());
}
