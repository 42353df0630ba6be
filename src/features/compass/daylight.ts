import type { Formatter } from '../../lib/formatter';
import { calculateSunDay } from '../../lib/sun';
import { appendUnit, joinDetails } from '../../lib/text';
import type { LocationFix } from '../../platform/LocationSource';

const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

function formatDuration(durationMs: number): string {
  const minuteCount = Math.max(1, Math.round(durationMs / MS_PER_MINUTE));
  const hours = minuteCount >= 60 ? appendUnit(Math.floor(minuteCount / 60), 'h') : '';
  const minutes = minuteCount % 60 > 0 ? appendUnit(minuteCount % 60, 'min') : '';
  return `${hours} ${minutes}`.trim();
}

/** Describes the first sunrise or sunset after `now`, in this solar day or the next. */
export function describeDaylight(now: number, position: LocationFix, { formatTime }: Formatter): string {
  for (const instant of [now, now + MS_PER_DAY]) {
    const { sunrise, sunset } = calculateSunDay(instant, position);
    if (sunrise && sunrise.timestamp > now)
      return joinDetails([
        `Sunrise ${formatTime(sunrise.timestamp)}`,
        `in ${formatDuration(sunrise.timestamp - now)}`,
      ]);
    if (sunset && sunset.timestamp > now)
      return joinDetails([
        `Sunset ${formatTime(sunset.timestamp)}`,
        `${formatDuration(sunset.timestamp - now)} of light left`,
      ]);
  }
  const isPolarDay = calculateSunDay(now + MS_PER_DAY, position).polarState === 'polarDay';
  return joinDetails(isPolarDay ? ['Midnight sun', 'no sunset'] : ['Polar night', 'no sunrise']);
}
