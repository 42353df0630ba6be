import type { MagnetometerSample, MotionSample, MotionSource } from '../../src/platform/MotionSource';
import { createEmitter, type Emitter } from './emitter';

export interface FakeMotionSource extends MotionSource {
  isAvailable: boolean;
  accelerometer: Emitter<MotionSample>;
  magnetometer: Emitter<MagnetometerSample>;
}

export function createFakeMotionSource(): FakeMotionSource {
  const accelerometer = createEmitter<MotionSample>();
  const magnetometer = createEmitter<MagnetometerSample>();
  const source: FakeMotionSource = {
    isAvailable: true,
    accelerometer,
    magnetometer,
    hasAccelerometer: () => source.isAvailable,
    hasMagnetometer: () => source.isAvailable,
    subscribeToAccelerometer: accelerometer.subscribe,
    subscribeToMagnetometer: magnetometer.subscribe,
  };
  return source;
}
