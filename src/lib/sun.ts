import { getPosition, getTimes } from 'suncalc';

const MS_PER_MINUTE = 60_000;

interface Coordinates {
  latitude: number;
  longitude: number;
}

interface SunEvent {
  /** Milliseconds since the Unix epoch, rounded to the minute as in almanacs; a time format truncates. */
  timestamp: number;
  /** Degrees clockwise from true north. */
  bearing: number;
}

export interface SunDay {
  /** One event can be null on the first and last day of a polar day; both are null within it. */
  sunrise: SunEvent | null;
  sunset: SunEvent | null;
  polarState: 'polarDay' | 'polarNight' | null;
}

/** Apparent altitude above the horizon in degrees; negative at night. */
export function calculateSunAltitude(instant: Date | number, { latitude, longitude }: Coordinates): number {
  return getPosition(new Date(instant), latitude, longitude).altitude;
}

/** Covers the solar day (solar midnight to solar midnight) that contains `instant`, in any time zone. */
export function calculateSunDay(instant: Date | number, { latitude, longitude }: Coordinates): SunDay {
  const { sunrise, sunset, alwaysUp, alwaysDown } = getTimes(new Date(instant), latitude, longitude);

  function toSunEvent(date: Date | null): SunEvent | null {
    if (!date) return null;
    const timestamp = Math.round(date.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE;
    return { timestamp, bearing: getPosition(date, latitude, longitude).azimuth };
  }

  if (alwaysUp) return { sunrise: null, sunset: null, polarState: 'polarDay' };
  if (alwaysDown) return { sunrise: null, sunset: null, polarState: 'polarNight' };
  return { sunrise: toSunEvent(sunrise), sunset: toSunEvent(sunset), polarState: null };
}
