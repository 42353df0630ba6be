import { clampNumber } from '../../lib/numbers';
import { calculateUsableWh, removeFloatError } from './energyBalance';
import { countDaylightHours, type ForecastDay } from './hourlyEnergy';
import { HOURS_PER_DAY, type SolarInputs } from './solarSetup';

interface BatteryHour {
  /** Usable energy at the end of the hour. */
  chargeWh: number;
  /** Generation that a full battery could not store. */
  curtailedWh: number;
  /** Load that an empty battery could not supply. */
  unmetWh: number;
}

/** The first time at which the battery cannot supply the load. */
export interface Depletion {
  /** From the start of the forecast, which is solar noon of day 1. */
  elapsedHours: number;
  /** Index in the forecast's `days`. */
  dayIndex: number;
  /** `morning` is the one after the night of `dayIndex`. */
  period: 'afternoon' | 'night' | 'morning';
  /** Hours until sunset (afternoon), until sunrise (night) or since sunrise (morning). Null on a polar day or night. */
  sunEventOffsetHours: number | null;
}

export interface BatteryForecast {
  startChargeWh: number;
  hours: BatteryHour[];
  depletion: Depletion | null;
}

/** Energy below the depth of discharge is not usable, so a battery at 70% with `dodPct` 50 has 20% left. */
function calculateStartChargeWh(inputs: SolarInputs): number {
  return calculateUsableWh({ ...inputs, dodPct: Math.max(0, inputs.dodPct - (100 - inputs.startChargePct)) });
}

function createDepletion(day: ForecastDay, dayIndex: number, hoursSinceNoon: number): Depletion {
  const daylightHours = countDaylightHours(day);
  const sunsetHours = daylightHours / 2;
  const sunriseHours = HOURS_PER_DAY - sunsetHours;
  const isPolar = daylightHours === 0 || daylightHours === HOURS_PER_DAY;
  const isAfternoon = hoursSinceNoon < sunsetHours;
  const laterPeriod = hoursSinceNoon < sunriseHours ? 'night' : 'morning';
  return {
    elapsedHours: dayIndex * HOURS_PER_DAY + hoursSinceNoon,
    dayIndex,
    period: isAfternoon ? 'afternoon' : laterPeriod,
    sunEventOffsetHours: isPolar
      ? null
      : Math.abs((isAfternoon ? sunsetHours : sunriseHours) - hoursSinceNoon),
  };
}

export function forecastBattery(inputs: SolarInputs, days: readonly ForecastDay[]): BatteryForecast {
  const usableWh = calculateUsableWh(inputs);
  const startChargeWh = calculateStartChargeWh(inputs);
  const hours: BatteryHour[] = [];
  let chargeWh = startChargeWh;
  let depletion: Depletion | null = null;

  days.forEach((day, dayIndex) => {
    day.forEach(({ generationWh, loadWh }, hourIndex) => {
      const unclampedWh = chargeWh + generationWh - loadWh;
      if (!depletion && removeFloatError(unclampedWh) < 0)
        depletion = createDepletion(day, dayIndex, hourIndex + chargeWh / (loadWh - generationWh));
      chargeWh = clampNumber(unclampedWh, 0, usableWh);
      hours.push({
        chargeWh,
        curtailedWh: Math.max(0, unclampedWh - usableWh),
        unmetWh: Math.max(0, -unclampedWh),
      });
    });
  });
  return { startChargeWh, hours, depletion };
}

/** The whole Ah with which a battery that is full at noon lasts until the next noon. */
export function calculateOvernightAh(inputs: SolarInputs, day: ForecastDay): number {
  let dischargeWh = 0;
  let maxDischargeWh = 0;
  for (const { generationWh, loadWh } of day) {
    dischargeWh = Math.max(0, dischargeWh + loadWh - generationWh);
    maxDischargeWh = Math.max(maxDischargeWh, dischargeWh);
  }
  return Math.ceil(removeFloatError(maxDischargeWh / calculateUsableWh({ ...inputs, batteryAh: 1 })));
}
