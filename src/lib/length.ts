import type { DistanceUnit } from './distance';

export type LengthUnit = 'in' | 'cm';

export const CM_PER_LENGTH_UNIT: Record<LengthUnit, number> = { in: 2.54, cm: 1 };

export function getLengthUnit(distanceUnit: DistanceUnit): LengthUnit {
  return distanceUnit === 'mi' ? 'in' : 'cm';
}
