import { toDegrees } from '../../lib/angles';
import type { Formatter } from '../../lib/formatter';
import { clampNumber, roundToDecimals } from '../../lib/numbers';
import type { Vector } from '../../lib/vector';

/** Degrees. Pitch is positive with the front high, and roll with the right side high. */
export interface Tilt {
  pitch: number;
  roll: number;
}

export type Axis = keyof Tilt;

/** A calibrated tilt as displayed: rounded to 0.1° and clamped to `MAX_ANGLE`. */
export interface LevelReading extends Tilt {
  isFlat: boolean;
}

export const MAX_ANGLE = 45;
export const LEVEL_TOLERANCE = 0.5;
export const FRIDGE_LIMIT = 3;
/** A displayed angle changes once the measured one is this far from it, so that noise does not flip a digit. */
const DISPLAY_HYSTERESIS = 0.07;

const HIGH_SIDE_LABELS: Record<Axis, { positive: string; negative: string }> = {
  pitch: { positive: 'Front high', negative: 'Rear high' },
  roll: { positive: 'Right high', negative: 'Left high' },
};

/** `acceleration` is in the Android convention, with the top edge of the phone to the front. */
export function calculateTilt({ x, y, z }: Vector): Tilt {
  return {
    pitch: toDegrees(Math.atan2(y, Math.hypot(x, z))),
    roll: toDegrees(Math.atan2(x, Math.hypot(y, z))),
  };
}

export function isWithinLimit({ pitch, roll }: Tilt, limit: number): boolean {
  return Math.abs(pitch) <= limit && Math.abs(roll) <= limit;
}

export function isLyingFlat(acceleration: Vector): boolean {
  return acceleration.z > 0 && isWithinLimit(calculateTilt(acceleration), MAX_ANGLE);
}

export function isLevel(reading: LevelReading): boolean {
  return reading.isFlat && isWithinLimit(reading, LEVEL_TOLERANCE);
}

function toDisplayAngle(angle: number, previousAngle: number | undefined): number {
  if (previousAngle !== undefined && Math.abs(angle - previousAngle) < DISPLAY_HYSTERESIS)
    return previousAngle;
  return roundToDecimals(clampNumber(angle, -MAX_ANGLE, MAX_ANGLE), 1);
}

export function createLevelReading(
  acceleration: Vector,
  offset: Tilt,
  previousReading: LevelReading | null,
): LevelReading {
  const { pitch, roll } = calculateTilt(acceleration);
  return {
    pitch: toDisplayAngle(pitch - offset.pitch, previousReading?.pitch),
    roll: toDisplayAngle(roll - offset.roll, previousReading?.roll),
    isFlat: isLyingFlat(acceleration),
  };
}

export function formatAngle(angle: number, { formatFixed }: Formatter): string {
  return `${formatFixed(angle, 1)}°`;
}

export function describeHighSide(axis: Axis, angle: number): string {
  if (angle === 0) return 'Even';
  return HIGH_SIDE_LABELS[axis][angle > 0 ? 'positive' : 'negative'];
}
