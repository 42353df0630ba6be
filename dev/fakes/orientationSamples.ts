import { toRadians } from '../../src/lib/angles';
import { STANDARD_GRAVITY } from '../../src/lib/motionSamples';
import { clampNumber } from '../../src/lib/numbers';
import type { MagnetometerSample, MotionSample } from '../../src/platform/MotionSource';

/** Degrees. Pitch is positive with the top edge high, roll with the right edge high; heading is magnetic. */
export interface Orientation {
  pitch: number;
  roll: number;
  heading: number;
}

/** A mid-latitude field in µT. */
const FIELD_NORTH = 22;
const FIELD_UP = -44;

/** Returns what the sensors of a resting phone report, in the Android convention. */
export function createOrientationSamples(
  orientation: Orientation,
  timestamp: number,
): { accelerometer: MotionSample; magnetometer: MagnetometerSample } {
  const pitch = toRadians(orientation.pitch);
  const heading = toRadians(orientation.heading);
  // Rotation about the phone's y axis that lifts its x axis by `roll` above the horizon.
  const bank = Math.asin(clampNumber(Math.sin(toRadians(orientation.roll)) / Math.cos(pitch), -1, 1));

  function toDeviceAxes(north: number, up: number): MotionSample {
    const right = -north * Math.sin(heading);
    const forward = north * Math.cos(heading);
    const normal = up * Math.cos(pitch) - forward * Math.sin(pitch);
    return {
      x: right * Math.cos(bank) + normal * Math.sin(bank),
      y: forward * Math.cos(pitch) + up * Math.sin(pitch),
      z: normal * Math.cos(bank) - right * Math.sin(bank),
      timestamp,
    };
  }

  return {
    accelerometer: toDeviceAxes(0, STANDARD_GRAVITY),
    magnetometer: { ...toDeviceAxes(FIELD_NORTH, FIELD_UP), accuracy: 'high' },
  };
}
