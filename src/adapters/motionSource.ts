import type { Spec as MotionModule } from '../../modules/device/src/NativeMotion';
import { normalizeAccelerometerSample, normalizeMagnetometerSample } from '../lib/motionSamples';
import type { MotionSource } from '../platform/MotionSource';
import type { PhoneOs } from '../platform/PhoneOs';
import { shareNativeEvent } from './sharedSubscription';

export function createMotionSource(motionModule: MotionModule, os: PhoneOs): MotionSource {
  return {
    hasAccelerometer: () => motionModule.hasAccelerometer(),
    hasMagnetometer: () => motionModule.hasMagnetometer(),
    subscribeToAccelerometer: shareNativeEvent(
      (listener) =>
        motionModule.onAccelerometerSample((sample) => listener(normalizeAccelerometerSample(sample, os))),
      (isEnabled) => motionModule.setAccelerometerEnabled(isEnabled),
    ),
    subscribeToMagnetometer: shareNativeEvent(
      (listener) =>
        motionModule.onMagnetometerSample((sample) => listener(normalizeMagnetometerSample(sample, os))),
      (isEnabled) => motionModule.setMagnetometerEnabled(isEnabled),
    ),
  };
}
