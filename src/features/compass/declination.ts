import { magvar, MODEL_VALID_UNTIL } from 'magvar';
import type { LocalDate } from '../../lib/localDate';
import { appendUnit, joinDetails } from '../../lib/text';
import type { LocationFix } from '../../platform/LocationSource';

export interface Declination {
  /** Positive when magnetic north is east of true north. Add it to a magnetic heading. */
  degrees: number;
  /** True after the end of the World Magnetic Model 2025, when magvar continues its linear trend. */
  isExtrapolated: boolean;
}

export function calculateDeclination(
  { latitude, longitude }: Pick<LocationFix, 'latitude' | 'longitude'>,
  currentDate: LocalDate,
): Declination {
  const date = new Date(currentDate);
  return {
    degrees: magvar(latitude, longitude, 0, date),
    isExtrapolated: date.getUTCFullYear() >= MODEL_VALID_UNTIL,
  };
}

/** Names the reference of a heading: magnetic or true north. */
export function describeNorth(declination: Declination | undefined): string {
  if (!declination) return 'Magnetic north';
  const wholeDegrees = Math.round(Math.abs(declination.degrees));
  const eastOrWest = declination.degrees > 0 ? 'E' : 'W';
  const angle = wholeDegrees === 0 ? '0°' : appendUnit(`${wholeDegrees}°`, eastOrWest);
  return joinDetails(['True north', `${declination.isExtrapolated ? 'estimated ' : ''}declination ${angle}`]);
}
