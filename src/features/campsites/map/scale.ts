import { toRadians } from '../../../lib/angles';
import { METERS_PER_UNIT, type DistanceUnit } from '../../../lib/distance';
import { getWorldSize, unprojectPoint } from './mercator';
import type { Viewport } from './viewport';

const EQUATOR_LENGTH_M = 40_075_017;
const ROUND_FACTORS = [5, 2, 1];

/** Returns the longest round distance in `unit` that fits in `maxWidth` dp at the viewport's center. */
export function calculateScale(
  viewport: Viewport,
  unit: DistanceUnit,
  maxWidth: number,
): { distance: number; width: number } {
  const parallelLength =
    (EQUATOR_LENGTH_M * Math.cos(toRadians(unprojectPoint(viewport).lat))) / METERS_PER_UNIT[unit];
  const distancePerDp = parallelLength / getWorldSize(viewport.zoom);
  const maxDistance = distancePerDp * maxWidth;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const distance = magnitude * (ROUND_FACTORS.find((factor) => factor * magnitude <= maxDistance) ?? 1);
  return { distance, width: distance / distancePerDp };
}
