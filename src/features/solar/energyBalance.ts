import { roundToDecimals, sumNumbers } from '../../lib/numbers';
import type { LoadValues, SolarInputs, SolarSetup } from './solarSetup';

export type Verdict = 'noLoad' | 'sustainable' | 'deficit';

export interface EnergyBalance {
  generationWh: number;
  loadWh: number;
  netWh: number;
  usableWh: number;
  verdict: Verdict;
  /** Null unless `verdict` is `deficit`. */
  runtimeDays: number | null;
  /** Null when `verdict` is `noLoad`. */
  daysWithoutSun: number | null;
}

/** Rounds to 6 decimals, so that a comparison or `Math.ceil` does not depend on floating-point error. */
export function removeFloatError(value: number): number {
  return roundToDecimals(value, 6);
}

/** Ignores `isEnabled`. */
export function calculateLoadWh({ watts, hoursPerDay }: Pick<LoadValues, 'watts' | 'hoursPerDay'>): number {
  return watts * hoursPerDay;
}

export function calculateGenerationWh({ panelW, sunHours, efficiencyPct }: SolarInputs): number {
  return (panelW * sunHours * efficiencyPct) / 100;
}

export function calculateUsableWh({ batteryAh, voltage, dodPct }: SolarInputs): number {
  return (batteryAh * voltage * dodPct) / 100;
}

function getVerdict(loadWh: number, netWh: number): Verdict {
  if (loadWh === 0) return 'noLoad';
  return netWh >= 0 ? 'sustainable' : 'deficit';
}

export function calculateEnergyBalance({ inputs, loads }: SolarSetup): EnergyBalance {
  const generationWh = removeFloatError(calculateGenerationWh(inputs));
  const loadWh = removeFloatError(sumNumbers(loads.filter((load) => load.isEnabled).map(calculateLoadWh)));
  const netWh = removeFloatError(generationWh - loadWh);
  const usableWh = calculateUsableWh(inputs);
  const verdict = getVerdict(loadWh, netWh);
  return {
    generationWh,
    loadWh,
    netWh,
    usableWh,
    verdict,
    runtimeDays: verdict === 'deficit' ? usableWh / -netWh : null,
    daysWithoutSun: verdict === 'noLoad' ? null : removeFloatError(usableWh / loadWh),
  };
}

/** The whole panel watts to add so that generation covers `deficitWh`. Null when `sunHours` is 0. */
export function calculateBreakEvenWatts(inputs: SolarInputs, deficitWh: number): number | null {
  const generationWhPerWatt = calculateGenerationWh({ ...inputs, panelW: 1 });
  return generationWhPerWatt === 0 ? null : Math.ceil(removeFloatError(deficitWh / generationWhPerWatt));
}
