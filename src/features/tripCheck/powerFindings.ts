import { addDays, type LocalDate } from '../../lib/localDate';
import { calculateOvernightAh, forecastBattery } from '../solar/batteryForecast';
import { calculateDailySun, DEFAULT_DAILY_SUN, estimateSunHours, type DailySun } from '../solar/dailySun';
import { calculateEnergyBalance } from '../solar/energyBalance';
import { createForecastDay } from '../solar/hourlyEnergy';
import { listRemedies } from '../solar/solarAnalysis';
import type { SolarInputs, SolarSetup } from '../solar/solarSetup';
import type { PowerFinding } from './finding';

/** The sun changes little within a week, so one `DailySun` serves this many days. */
const DAYS_PER_SUN_SAMPLE = 7;

export interface TripSun {
  nightCount: number;
  /** One for each started week of the trip. */
  weeklySuns: DailySun[];
  isAtDestination: boolean;
}

/** `fallbackLatitude` applies without a destination. */
export function calculateTripSun(
  departureDate: LocalDate,
  nightCount: number,
  destinationLatitude: number | null,
  fallbackLatitude: number | null,
): TripSun {
  const latitude = destinationLatitude ?? fallbackLatitude;
  const weeklySuns = Array.from({ length: Math.ceil(nightCount / DAYS_PER_SUN_SAMPLE) }, (_, weekIndex) =>
    latitude === null
      ? DEFAULT_DAILY_SUN
      : calculateDailySun(latitude, addDays(departureDate, weekIndex * DAYS_PER_SUN_SAMPLE)),
  );
  return { nightCount, weeklySuns, isAtDestination: destinationLatitude !== null };
}

/** The destination's estimate replaces an earlier estimate. It only lowers typed hours, which may allow for shade. */
function getDestinationSunHours(inputs: SolarInputs, sun: DailySun): number {
  const estimatedSunHours = estimateSunHours(sun, inputs.skyCondition);
  return inputs.isSunHoursEstimated ? estimatedSunHours : Math.min(estimatedSunHours, inputs.sunHours);
}

/** Forecasts from noon of the departure date to noon of the return date. Returns at most one finding. */
export function listPowerFindings(
  { inputs, loads }: SolarSetup,
  { nightCount, weeklySuns, isAtDestination }: TripSun,
): PowerFinding[] {
  const weeks = weeklySuns.map((sun) => {
    const sunHours = isAtDestination ? getDestinationSunHours(inputs, sun) : inputs.sunHours;
    const setup = { inputs: { ...inputs, sunHours }, loads };
    return { setup, day: createForecastDay(setup, sun) };
  });
  const getWeek = (dayIndex: number): (typeof weeks)[number] =>
    weeks[Math.floor(dayIndex / DAYS_PER_SUN_SAMPLE)]!;
  const days = Array.from({ length: nightCount }, (_, dayIndex) => getWeek(dayIndex).day);
  const { depletion } = forecastBattery(inputs, days);
  if (!depletion) return [];

  const { setup, day } = getWeek(depletion.dayIndex);
  const { sunHours } = setup.inputs;
  return [
    {
      type: 'power',
      depletion,
      remedies: listRemedies(
        setup.inputs,
        calculateEnergyBalance(setup).netWh,
        calculateOvernightAh(inputs, day),
      ),
      estimatedSunHours: sunHours === inputs.sunHours ? null : sunHours,
    },
  ];
}
