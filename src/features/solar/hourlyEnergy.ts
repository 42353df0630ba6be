import { sumNumbers } from '../../lib/numbers';
import { DEFAULT_DAILY_SUN, type DailySun } from './dailySun';
import { calculateGenerationWh } from './energyBalance';
import { HOURS_PER_DAY, type LoadValues, type SolarSetup } from './solarSetup';

interface HourlyEnergy {
  generationWh: number;
  loadWh: number;
  daylightFraction: number;
}

/** The 24 hours from one solar noon to the next, which contain one whole night. */
export type ForecastDay = readonly HourlyEnergy[];

const NOON_HOUR = 12;

/** Hours that do not fit in the scheduled part of the day run in the other part. */
function calculateDaytimeHours({ schedule, hoursPerDay }: LoadValues, daylightHours: number): number {
  switch (schedule) {
    case 'allDay':
      return (hoursPerDay * daylightHours) / HOURS_PER_DAY;
    case 'day':
      return Math.min(hoursPerDay, daylightHours);
    case 'night':
      return Math.max(0, hoursPerDay - (HOURS_PER_DAY - daylightHours));
  }
}

/** The average power of the enabled loads while the sun is up and while it is down. */
function calculateAverageWatts(
  loads: readonly LoadValues[],
  daylightHours: number,
): { dayWatts: number; nightWatts: number } {
  let dayWh = 0;
  let nightWh = 0;
  for (const load of loads.filter(({ isEnabled }) => isEnabled)) {
    const daytimeHours = calculateDaytimeHours(load, daylightHours);
    dayWh += load.watts * daytimeHours;
    nightWh += load.watts * (load.hoursPerDay - daytimeHours);
  }
  const darkHours = HOURS_PER_DAY - daylightHours;
  return {
    dayWatts: daylightHours === 0 ? 0 : dayWh / daylightHours,
    nightWatts: darkHours === 0 ? 0 : nightWh / darkHours,
  };
}

/** Distributes the daily generation and load over the hours, keeping both totals. */
export function createForecastDay({ inputs, loads }: SolarSetup, sun: DailySun): ForecastDay {
  // Polar night has no irradiation to distribute by, but the user can still enter sunHours above 0.
  const { irradiation } = sumNumbers(sun.irradiation) > 0 ? sun : DEFAULT_DAILY_SUN;
  const totalIrradiation = sumNumbers(irradiation);
  const dailyGenerationWh = calculateGenerationWh(inputs);
  const { dayWatts, nightWatts } = calculateAverageWatts(loads, sumNumbers(sun.daylightFractions));

  return Array.from({ length: HOURS_PER_DAY }, (_, index) => {
    const solarHour = (NOON_HOUR + index) % HOURS_PER_DAY;
    const daylightFraction = sun.daylightFractions[solarHour]!;
    return {
      generationWh: dailyGenerationWh * (irradiation[solarHour]! / totalIrradiation),
      loadWh: dayWatts * daylightFraction + nightWatts * (1 - daylightFraction),
      daylightFraction,
    };
  });
}

export function countDaylightHours(day: ForecastDay): number {
  return sumNumbers(day.map((hour) => hour.daylightFraction));
}
