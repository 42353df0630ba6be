import { sumNumbers } from '../../lib/numbers';
import { createLowPassFilter } from '../../lib/sensorFilters';
import type { Vector } from '../../lib/vector';
import type { MotionSample } from '../../platform/MotionSource';
import { calculateTilt, isLyingFlat, type Tilt } from './tilt';

/** The uncalibrated tilt of a resting phone. */
export interface Measurement extends Tilt {
  /** Null without a working magnetometer. */
  magneticField: Vector | null;
}

export type CaptureErrorCode = 'UNSTEADY' | 'NOT_FLAT' | 'NOT_TURNED' | 'NO_READING';
export type CaptureResult =
  { measurement: Measurement; errorCode?: never } | { errorCode: CaptureErrorCode; measurement?: never };

export const CAPTURE_DURATION_MS = 2000;
/** The start of a capture is ignored, because the tap that began it moves the phone. */
const SETTLE_DURATION_MS = 800;
const FILTER_TIME_CONSTANT_MS = 150;
/** The largest range of a filtered angle, in degrees, that counts as steady. */
const MAX_STEADY_RANGE = 0.3;
/** In µT. A half turn changes the field by twice its horizontal strength, about 40 µT at mid-latitudes. */
const MIN_TURN_FIELD_CHANGE = 5;

function calculateMeanTilt(tilts: readonly Tilt[]): Tilt {
  return {
    pitch: sumNumbers(tilts.map((tilt) => tilt.pitch)) / tilts.length,
    roll: sumNumbers(tilts.map((tilt) => tilt.roll)) / tilts.length,
  };
}

function isSteady(angles: readonly number[]): boolean {
  return Math.max(...angles) - Math.min(...angles) <= MAX_STEADY_RANGE;
}

/** Averages the accelerometer `samples`, which span `CAPTURE_DURATION_MS`. */
export function evaluateCapture(
  samples: readonly MotionSample[],
  magneticField: Vector | null,
): CaptureResult {
  const settledTimestamp = (samples[0]?.timestamp ?? 0) + SETTLE_DURATION_MS;
  const settledIndex = samples.findIndex((sample) => sample.timestamp >= settledTimestamp);
  if (settledIndex < 0) return { errorCode: 'NO_READING' };

  const accelerations = samples.map(createLowPassFilter(FILTER_TIME_CONSTANT_MS)).slice(settledIndex);
  if (!accelerations.every(isLyingFlat)) return { errorCode: 'NOT_FLAT' };
  const tilts = accelerations.map(calculateTilt);
  if (!isSteady(tilts.map((tilt) => tilt.pitch)) || !isSteady(tilts.map((tilt) => tilt.roll)))
    return { errorCode: 'UNSTEADY' };
  return { measurement: { ...calculateMeanTilt(tilts), magneticField } };
}

/** Equal tilts alone prove nothing, because a turn on a level surface does not change them. */
export function isUnturned(first: Measurement, second: Measurement): boolean {
  if (!first.magneticField || !second.magneticField) return false;
  const fieldChange = Math.hypot(
    first.magneticField.x - second.magneticField.x,
    first.magneticField.y - second.magneticField.y,
  );
  return (
    fieldChange < MIN_TURN_FIELD_CHANGE &&
    isSteady([first.pitch, second.pitch]) &&
    isSteady([first.roll, second.roll])
  );
}

/** Turning the phone 180° reverses the surface's slope and keeps the phone's bias, so the mean is the bias. */
export function calculateTwoPositionOffset(firstTilt: Tilt, turnedTilt: Tilt): Tilt {
  return calculateMeanTilt([firstTilt, turnedTilt]);
}
