import { calculateOvernightAh, forecastBattery, type BatteryForecast } from './batteryForecast';
import type { DailySun } from './dailySun';
import { calculateBreakEvenWatts, calculateEnergyBalance, type EnergyBalance } from './energyBalance';
import { createForecastDay, type ForecastDay } from './hourlyEnergy';
import type { SolarInputs, SolarSetup } from './solarSetup';

export const FORECAST_NIGHT_COUNT = 30;

/** A change that removes a cause of depletion. */
export type Remedy =
  | { type: 'breakEven'; deficitWh: number; additionalWatts: number | null }
  | { type: 'largerBattery'; batteryAh: number };

export interface SolarAnalysis {
  inputs: SolarInputs;
  balance: EnergyBalance;
  day: ForecastDay;
  forecast: BatteryForecast;
  overnightAh: number;
  remedies: Remedy[];
}

export function listRemedies(inputs: SolarInputs, netWh: number, overnightAh: number): Remedy[] {
  const remedies: Remedy[] = [];
  if (netWh < 0)
    remedies.push({
      type: 'breakEven',
      deficitWh: Math.ceil(-netWh),
      additionalWatts: calculateBreakEvenWatts(inputs, -netWh),
    });
  // overnightAh is rounded up, so a fractional batteryAh just below it gets this remedy too.
  if (overnightAh > inputs.batteryAh) remedies.push({ type: 'largerBattery', batteryAh: overnightAh });
  return remedies;
}

/** Forecasts `FORECAST_NIGHT_COUNT` days that all have `sun`. */
export function analyzeSetup(setup: SolarSetup, sun: DailySun): SolarAnalysis {
  const { inputs } = setup;
  const balance = calculateEnergyBalance(setup);
  const day = createForecastDay(setup, sun);
  const overnightAh = calculateOvernightAh(inputs, day);
  return {
    inputs,
    balance,
    day,
    forecast: forecastBattery(inputs, Array<ForecastDay>(FORECAST_NIGHT_COUNT).fill(day)),
    overnightAh,
    remedies: listRemedies(inputs, balance.netWh, overnightAh),
  };
}
