import { toRadians } from '../../lib/angles';
import type { LocalDate } from '../../lib/localDate';
import { roundToDecimals, sumNumbers } from '../../lib/numbers';
import { calculateSunAltitude } from '../../lib/sun';
import { HOURS_PER_DAY, type SkyCondition } from './solarSetup';

/** Each array has one value for each hour of local solar time, from midnight. */
export interface DailySun {
  /** Clear-sky energy on a horizontal surface, in Wh/m². */
  irradiation: number[];
  /** The fraction of the hour in which the sun is above the horizon. */
  daylightFractions: number[];
}

const SAMPLES_PER_HOUR = 4;
const MS_PER_HOUR = 3_600_000;
/** One peak sun hour, in Wh/m². */
const PEAK_SUN_HOUR_IRRADIATION = 1000;
const SKY_FACTORS: Record<SkyCondition, number> = { clear: 0.95, mixed: 0.7, overcast: 0.25 };

/** The Haurwitz clear-sky model, in W/m². */
function calculateIrradiance(cosZenith: number): number {
  return cosZenith > 0 ? 1098 * cosZenith * Math.exp(-0.057 / cosZenith) : 0;
}

function sampleDailySun(getCosZenith: (solarHour: number) => number): DailySun {
  const samplesByHour = Array.from({ length: HOURS_PER_DAY }, (_hour, hour) =>
    Array.from({ length: SAMPLES_PER_HOUR }, (_sample, index) =>
      getCosZenith(hour + (index + 0.5) / SAMPLES_PER_HOUR),
    ),
  );
  return {
    irradiation: samplesByHour.map(
      (samples) => sumNumbers(samples.map(calculateIrradiance)) / SAMPLES_PER_HOUR,
    ),
    daylightFractions: samplesByHour.map(
      (samples) => samples.filter((cosZenith) => cosZenith > 0).length / SAMPLES_PER_HOUR,
    ),
  };
}

/** Independent of the phone's time zone and of the longitude, because the hours are local solar time. */
export function calculateDailySun(latitude: number, date: LocalDate): DailySun {
  // At longitude 0, UTC is local mean solar time. Date.parse reads a date-only string as UTC midnight.
  const midnight = Date.parse(date);
  return sampleDailySun((solarHour) =>
    Math.sin(toRadians(calculateSunAltitude(midnight + solarHour * MS_PER_HOUR, { latitude, longitude: 0 }))),
  );
}

/** For an unknown position: the sun is up from 06:00 to 18:00. */
export const DEFAULT_DAILY_SUN = sampleDailySun((solarHour) => Math.sin(((solarHour - 6) / 12) * Math.PI));

/** Peak sun hours for a flat panel, to one decimal. */
export function estimateSunHours(sun: DailySun, skyCondition: SkyCondition): number {
  const clearSkyHours = sumNumbers(sun.irradiation) / PEAK_SUN_HOUR_IRRADIATION;
  return roundToDecimals(clearSkyHours * SKY_FACTORS[skyCondition], 1);
}
