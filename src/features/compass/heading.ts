import { getCardinalDirection, normalizeBearing, toDegrees } from '../../lib/angles';
import { clampNumber } from '../../lib/numbers';
import {
  calculateCrossProduct,
  calculateDotProduct,
  calculateMagnitude,
  interpolateVectors,
  normalizeVector,
  type Vector,
} from '../../lib/vector';

const TOP_EDGE: Vector = { x: 0, y: 1, z: 0 };
const BACK_CAMERA: Vector = { x: 0, y: 0, z: -1 };

/** Across this range of pitch in degrees, the pointing axis turns from the top edge to the back camera. */
const BLEND_START_PITCH = 60;
const BLEND_END_PITCH = 70;
/** Past upright the pitch falls again, and the top edge points behind the user. */
const MIN_OVERHEAD_PITCH = 20;
/** A weaker horizontal field in µT has no usable direction; iOS reports 0 until it is calibrated. */
const MIN_HORIZONTAL_FIELD = 1;
/** A pointing axis with a shorter horizontal projection is too close to vertical. */
const MIN_HORIZONTAL_PROJECTION = 0.2;

function getPointingAxis(up: Vector): Vector {
  const pitch = toDegrees(Math.atan2(up.y, Math.hypot(up.x, up.z)));
  const isPastUpright = up.z < 0 && pitch > MIN_OVERHEAD_PITCH;
  if (isPastUpright) return BACK_CAMERA;
  const fraction = clampNumber((pitch - BLEND_START_PITCH) / (BLEND_END_PITCH - BLEND_START_PITCH), 0, 1);
  return interpolateVectors(TOP_EDGE, BACK_CAMERA, fraction);
}

/**
 * Returns the tilt-compensated heading in degrees clockwise from magnetic north, or null when the samples
 * define none. Both vectors are in device axes and the Android convention.
 */
export function calculateHeading(acceleration: Vector, magneticField: Vector): number | null {
  if (calculateMagnitude(acceleration) === 0) return null;
  const up = normalizeVector(acceleration);
  const eastwardField = calculateCrossProduct(magneticField, up);
  if (calculateMagnitude(eastwardField) < MIN_HORIZONTAL_FIELD) return null;

  const east = normalizeVector(eastwardField);
  const north = calculateCrossProduct(up, east);
  const axis = getPointingAxis(up);
  const eastComponent = calculateDotProduct(axis, east);
  const northComponent = calculateDotProduct(axis, north);
  if (Math.hypot(eastComponent, northComponent) < MIN_HORIZONTAL_PROJECTION) return null;
  return normalizeBearing(toDegrees(Math.atan2(eastComponent, northComponent)));
}

/** Returns the shortest turn from `startBearing` to `endBearing`: −180 to 180 degrees, positive clockwise. */
export function calculateTurn(startBearing: number, endBearing: number): number {
  return normalizeBearing(endBearing - startBearing + 180) - 180;
}

/** `312° NW`; 359.6 becomes `0° N`. */
export function formatBearing(bearing: number, pointCount: 8 | 16 = 8): string {
  const wholeDegrees = normalizeBearing(Math.round(bearing));
  return `${wholeDegrees}° ${getCardinalDirection(wholeDegrees, pointCount)}`;
}
