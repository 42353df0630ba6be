import { useNow } from '../../../navigation/useNow';
import { usePosition } from '../../../navigation/usePosition';
import { useFormatter } from '../../../ui/useFormatter';
import { describeDaylight } from '../daylight';

/** Renders only a string, for a header subtitle. */
export function DaylightSummary(): string {
  const formatter = useFormatter();
  const position = usePosition();
  const now = useNow();
  return position ? describeDaylight(now, position, formatter) : 'Sunset times are in the Compass';
}
