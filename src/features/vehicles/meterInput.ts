import type { z } from 'zod';
import type { DistanceUnit } from '../../lib/distance';
import { createNumberFieldSchema } from '../../lib/formSchemas';
import type { Formatter } from '../../lib/formatter';
import { roundMeterValue, toDisplayValue, type MeterUnit, type MeterValue } from './meter';

export function getMeterLabel(unit: MeterUnit): string {
  return unit === 'h' ? 'Hour meter' : 'Odometer';
}

export function getIncrementLabel(unit: MeterUnit): string {
  return unit === 'h' ? 'Running time' : 'Trip distance';
}

/** The user's message when `value` has more decimals than `unit` allows, else undefined. */
export function getPrecisionError(value: number | null, unit: MeterUnit): string | undefined {
  if (value === null || roundMeterValue({ value, unit }) === value) return undefined;
  return unit === 'h' ? 'Use one decimal at most' : 'Enter a whole number';
}

export function createMeterFieldSchema<Output extends number | null>(
  schema: z.ZodType<Output>,
  unit: MeterUnit,
  decimalSeparator: string,
): z.ZodType<Output, string> {
  return createNumberFieldSchema(schema, decimalSeparator).superRefine((value, context) => {
    const message = getPrecisionError(value, unit);
    if (message) context.addIssue({ code: 'custom', message });
  });
}

export function formatMeterInput(
  meterValue: MeterValue | null,
  distanceUnit: DistanceUnit,
  { formatNumber }: Formatter,
): string {
  return meterValue ? formatNumber(toDisplayValue(meterValue, distanceUnit).value) : '';
}

/** Returns `stored` when `entered` is only its converted display, so that saving again causes no drift. */
export function resolveMeterInput(entered: MeterValue, stored: MeterValue | null): MeterValue {
  if (!stored || entered.unit === 'h') return entered;
  const displayed = toDisplayValue(stored, entered.unit);
  const isUnchanged = displayed.unit === entered.unit && displayed.value === entered.value;
  return isUnchanged ? { value: stored.value, unit: stored.unit } : entered;
}
