import { z } from 'zod';
import { convertDistance, DISTANCE_UNITS, type DistanceUnit } from '../../lib/distance';
import { idSchema, localDateSchema, timestampSchema } from '../../lib/fieldSchemas';
import type { Formatter } from '../../lib/formatter';
import { roundToDecimals } from '../../lib/numbers';
import { compareStrings } from '../../lib/text';

export const METER_TYPES = ['distance', 'hours'] as const;
export const MAX_METER_VALUE = 9_999_999;

export const meterUnitSchema = z.enum([...DISTANCE_UNITS, 'h']);
export const meterValueSchema = z.number().min(0).max(MAX_METER_VALUE);

export const meterReadingSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  /** An `absolute` value is what the meter shows. An `increment` is a trip's distance or running time. */
  kind: z.enum(['absolute', 'increment']),
  value: meterValueSchema,
  unit: meterUnitSchema,
  date: localDateSchema,
  createdAt: timestampSchema,
});

export type MeterType = (typeof METER_TYPES)[number];
export type MeterUnit = z.infer<typeof meterUnitSchema>;
export type MeterReading = z.infer<typeof meterReadingSchema>;

export interface MeterValue {
  value: number;
  unit: MeterUnit;
}

/** An input of the current meter. A `lowerBound` raises the meter and never lowers it. */
export interface MeterEntry extends MeterValue {
  id: string;
  kind: MeterReading['kind'] | 'lowerBound';
  createdAt: string;
}

export function getMeterUnit(meterType: MeterType, distanceUnit: DistanceUnit): MeterUnit {
  return meterType === 'hours' ? 'h' : distanceUnit;
}

export function getDisplayUnit(unit: MeterUnit, distanceUnit: DistanceUnit): MeterUnit {
  return unit === 'h' ? 'h' : distanceUnit;
}

/** Hours have one decimal and distances have none. */
export function roundMeterValue({ value, unit }: MeterValue): number {
  return roundToDecimals(value, unit === 'h' ? 1 : 0);
}

/** Returns null when one unit is a distance and the other is hours. */
export function convertMeterValue({ value, unit }: MeterValue, targetUnit: MeterUnit): number | null {
  if (unit === 'h' || targetUnit === 'h') return unit === targetUnit ? value : null;
  return convertDistance(value, unit, targetUnit);
}

/** Converts a distance to `distanceUnit` and rounds the result. */
export function toDisplayValue({ value, unit }: MeterValue, distanceUnit: DistanceUnit): MeterValue {
  const converted: MeterValue =
    unit === 'h'
      ? { value, unit }
      : { value: convertDistance(value, unit, distanceUnit), unit: distanceUnit };
  return { value: roundMeterValue(converted), unit: converted.unit };
}

export function formatMeterValue(meterValue: MeterValue, { formatWithUnit }: Formatter): string {
  return formatWithUnit(roundMeterValue(meterValue), meterValue.unit);
}

/** Oldest first. */
export function compareByCreation(
  left: Pick<MeterEntry, 'id' | 'createdAt'>,
  right: Pick<MeterEntry, 'id' | 'createdAt'>,
): number {
  return compareStrings(left.createdAt, right.createdAt) || compareStrings(left.id, right.id);
}

/** The `createdAt` of the newest absolute reading, or '' without one. Earlier entries have no effect. */
export function findMeterStartTime(entries: readonly MeterEntry[]): string {
  let startTime = '';
  for (const { kind, createdAt } of entries) {
    if (kind === 'absolute' && createdAt > startTime) startTime = createdAt;
  }
  return startTime;
}

/** Applies `entries` in the order of their creation. The result is unrounded, or null without entries. */
export function calculateCurrentMeter(entries: readonly MeterEntry[], unit: MeterUnit): MeterValue | null {
  const startTime = findMeterStartTime(entries);
  const effectiveEntries = entries.filter(({ createdAt }) => createdAt >= startTime).sort(compareByCreation);
  let currentValue: number | null = null;
  for (const entry of effectiveEntries) {
    const value = convertMeterValue(entry, unit);
    if (value === null) continue;
    if (entry.kind === 'absolute' || currentValue === null) currentValue = value;
    else if (entry.kind === 'increment') currentValue += value;
    else currentValue = Math.max(currentValue, value);
  }
  return currentValue === null ? null : { value: currentValue, unit };
}
