import type { MagnetometerAccuracy, MagnetometerSample, MotionSample } from '../platform/MotionSource';
import type { PhoneOs } from '../platform/PhoneOs';

export interface RawMagnetometerSample extends MotionSample {
  /** `SensorManager.SENSOR_STATUS_*` on Android, `CMMagneticFieldCalibrationAccuracy` on iOS. */
  accuracy: number;
}

export const STANDARD_GRAVITY = 9.80665;

const ACCURACY_LEVELS: readonly MagnetometerAccuracy[] = ['unreliable', 'low', 'medium', 'high'];
const UNRELIABLE_ACCURACY_CODE: Record<PhoneOs, number> = { android: 0, ios: -1 };

/** iOS reports acceleration in g with the opposite sign. */
export function normalizeAccelerometerSample(sample: MotionSample, os: PhoneOs): MotionSample {
  const scale = os === 'ios' ? -STANDARD_GRAVITY : 1;
  return { x: sample.x * scale, y: sample.y * scale, z: sample.z * scale, timestamp: sample.timestamp };
}

export function normalizeMagnetometerSample(sample: RawMagnetometerSample, os: PhoneOs): MagnetometerSample {
  const accuracy = ACCURACY_LEVELS[sample.accuracy - UNRELIABLE_ACCURACY_CODE[os]] ?? 'unreliable';
  return { ...sample, accuracy };
}
