import { joinDetails } from '../../../lib/text';
import { useNow } from '../../../navigation/useNow';
import { usePosition } from '../../../navigation/usePosition';
import { useStaleFixAge } from '../../../navigation/useStaleFixAge';
import { useFormatter } from '../../../ui/useFormatter';
import { describeDaylight } from '../daylight';

/** Renders only a string, for a header subtitle. */
export function DaylightSummary(): string {
  const formatter = useFormatter();
  const fix = usePosition();
  const staleAge = useStaleFixAge(fix);
  const now = useNow();
  if (!fix) return 'Open Compass for sunset times';
  return joinDetails([describeDaylight(now, fix, formatter), staleAge && `position ${staleAge} old`]);
}
