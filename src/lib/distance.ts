export const DISTANCE_UNITS = ['mi', 'km'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

export const METERS_PER_UNIT: Record<DistanceUnit, number> = { mi: 1609.344, km: 1000 };
export const METERS_PER_FOOT = 0.3048;

export function convertDistance(value: number, sourceUnit: DistanceUnit, targetUnit: DistanceUnit): number {
  if (sourceUnit === targetUnit) return value;
  return (value * METERS_PER_UNIT[sourceUnit]) / METERS_PER_UNIT[targetUnit];
}
