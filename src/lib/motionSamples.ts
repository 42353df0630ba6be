import type { MagnetometerAccuracy, MagnetometerSample, MotionSample } from '../platform/MotionSource';

export type SensorPlatform = 'android' | 'ios';

export interface RawMagnetometerSample extends MotionSample {
  /** `SensorManager.SENSOR_STATUS_*` on Android, `CMMagneticFieldCalibrationAccuracy` on iOS. */
  accuracy: number;
}

export const STANDARD_GRAVITY = 9.80665;

const ACCURACY_LEVELS: readonly MagnetometerAccuracy[] = ['unreliable', 'low', 'medium', 'high'];
const UNRELIABLE_ACCURACY_CODE: Record<SensorPlatform, number> = { android: 0, ios: -1 };

/** iOS reports acceleration in g with the opposite sign. */
export function normalizeAccelerometerSample(sample: MotionSample, platform: SensorPlatform): MotionSample {
  const scale = platform === 'ios' ? -STANDARD_GRAVITY : 1;
  return { x: sample.x * scale, y: sample.y * scale, z: sample.z * scale, timestamp: sample.timestamp };
}

export function normalizeMagnetometerSample(
  sample: RawMagnetometerSample,
  platform: SensorPlatform,
): MagnetometerSample {
  const accuracy = ACCURACY_LEVELS[sample.accuracy - UNRELIABLE_ACCURACY_CODE[platform]] ?? 'unreliable';
  return { ...sample, accuracy };
}
