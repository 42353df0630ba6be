import type { ReactNode } from 'react';
import { toLocalDateTime } from '../../../lib/localDate';
import { calculateSunDay } from '../../../lib/sun';
import type { LocationFix } from '../../../platform/LocationSource';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentDate } from '../../../store/sessionSlice';
import { ReadoutCard, ReadoutRow } from '../../../ui/ReadoutCard';
import { useFormatter } from '../../../ui/useFormatter';
import { formatBearing } from '../heading';

const NOON_HOUR = 12;

export function SunReadouts({ fix }: { fix: LocationFix }): ReactNode {
  const { formatTime } = useFormatter();
  const currentDate = useAppSelector(selectCurrentDate);
  const { sunrise, sunset, polarState } = calculateSunDay(toLocalDateTime(currentDate, NOON_HOUR), fix);
  // A day with only one event begins or ends a polar day.
  const polarDetail = polarState === 'polarNight' ? 'Polar night' : 'Midnight sun';
  return (
    <ReadoutRow>
      {Object.entries({ Sunrise: sunrise, Sunset: sunset }).map(([label, event]) => (
        <ReadoutCard
          key={label}
          label={label}
          value={event ? formatTime(event.timestamp) : 'None'}
          detail={event ? formatBearing(event.bearing, 16) : polarDetail}
        />
      ))}
    </ReadoutRow>
  );
}
