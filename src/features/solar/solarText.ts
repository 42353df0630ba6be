import type { Formatter } from '../../lib/formatter';
import { appendUnit, joinDetails } from '../../lib/text';
import type { Depletion } from './batteryForecast';
import type { EnergyBalance, Verdict } from './energyBalance';
import type { Remedy, SolarAnalysis } from './solarAnalysis';
import { HOURS_PER_DAY, type LoadValues, type SkyCondition } from './solarSetup';

export const SKY_LABELS: Record<SkyCondition, string> = {
  clear: 'Clear',
  mixed: 'Mixed',
  overcast: 'Overcast',
};

export const SCHEDULE_LABELS: Record<LoadValues['schedule'], string> = {
  allDay: 'All day',
  day: 'By day',
  night: 'At night',
};

export const VERDICT_LABELS: Record<Verdict, string> = {
  noLoad: 'No load',
  sustainable: 'Sustainable',
  deficit: 'Deficit',
};

const SUN_EVENT_PHRASES: Record<Depletion['period'], string> = {
  afternoon: 'before sunset',
  night: 'before sunrise',
  morning: 'after sunrise',
};

/** Values below 1 Wh keep more decimals, so that a small deficit does not read as 0. */
export function formatEnergy(energyWh: number, { formatWithUnit }: Formatter): string {
  return formatWithUnit(energyWh, 'Wh', Math.abs(energyWh) < 1 ? 3 : 1);
}

export function formatLatitude(latitude: number, { formatNumber }: Formatter): string {
  return appendUnit(`${formatNumber(Math.abs(latitude), 1)}°`, latitude < 0 ? 'S' : 'N');
}

export function formatRuntime({ runtimeDays }: EnergyBalance, { formatFixed }: Formatter): string {
  return runtimeDays === null ? 'indefinite' : `${formatFixed(runtimeDays, 1)} days`;
}

export function describeLoadUsage(
  { watts, hoursPerDay, schedule }: Pick<LoadValues, 'watts' | 'hoursPerDay' | 'schedule'>,
  { formatWithUnit }: Formatter,
): string {
  return joinDetails([
    `${formatWithUnit(watts, 'W')} × ${formatWithUnit(hoursPerDay, 'h')}`,
    SCHEDULE_LABELS[schedule].toLowerCase().replace(' ', '\u00A0'),
  ]);
}

export function describeVerdict({ verdict, netWh }: EnergyBalance, formatter: Formatter): string {
  return joinDetails([
    VERDICT_LABELS[verdict],
    `net ${netWh > 0 ? '+' : ''}${formatEnergy(netWh, formatter)}\u00A0a\u00A0day`,
  ]);
}

/** `night 3` or `day 4`. */
export function describeDepletionPeriod({ period, dayIndex }: Depletion): string {
  if (period === 'night') return `night ${dayIndex + 1}`;
  return `day ${dayIndex + (period === 'afternoon' ? 1 : 2)}`;
}

/** `About 2 h before sunrise`; undefined on a polar day or night. */
export function describeDepletionTime({ period, sunEventOffsetHours }: Depletion): string | undefined {
  if (sunEventOffsetHours === null) return undefined;
  const hourCount = Math.round(sunEventOffsetHours);
  return `${hourCount === 0 ? 'Just' : `About ${appendUnit(hourCount, 'h')}`} ${SUN_EVENT_PHRASES[period]}`;
}

/** Why `depletion` differs from the average runtime. */
export function explainDepletion(
  { inputs, balance, overnightAh }: SolarAnalysis,
  depletion: Depletion,
  formatter: Formatter,
): string {
  const startCharge = `${formatter.formatNumber(inputs.startChargePct)}%`;
  if (balance.runtimeDays === null)
    return overnightAh > inputs.batteryAh
      ? 'The panels cover the daily total, but the battery cannot store enough for the night.'
      : `The panels cover the daily total, but starting at ${startCharge} leaves too little for the night.`;

  const runtime = formatRuntime(balance, formatter);
  if (inputs.startChargePct < 100)
    return `The ${runtime} assume a full battery, and this one starts at ${startCharge}.`;
  return depletion.elapsedHours < balance.runtimeDays * HOURS_PER_DAY
    ? `The ${runtime} are an average; the battery dips lower while the sun is down.`
    : `The ${runtime} are an average; this follows the hours when your loads run.`;
}

export function describeRemedy(remedy: Remedy, formatter: Formatter): { title: string; detail: string } {
  const { formatWithUnit } = formatter;
  if (remedy.type === 'largerBattery')
    return { title: `Use a ${formatWithUnit(remedy.batteryAh, 'Ah')} battery`, detail: 'to last the night' };
  const saving = `${formatEnergy(remedy.deficitWh, formatter)} less a day`;
  return remedy.additionalWatts === null
    ? { title: `Use ${saving}`, detail: 'With no sun, more panels will not help' }
    : {
        title: `Add ${formatWithUnit(remedy.additionalWatts, 'W')} of panels`,
        detail: `or use ${saving} to break even`,
      };
}
