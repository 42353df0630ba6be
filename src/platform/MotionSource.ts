import type { Unsubscribe } from './Unsubscribe';

/** Device axes: x to the right edge, y to the top edge, z out of the screen. */
export interface MotionSample {
  x: number;
  y: number;
  z: number;
  /** Milliseconds on a monotonic clock; only differences are meaningful. */
  timestamp: number;
}

export type MagnetometerAccuracy = 'unreliable' | 'low' | 'medium' | 'high';

export interface MagnetometerSample extends MotionSample {
  accuracy: MagnetometerAccuracy;
}

export interface MotionSource {
  hasAccelerometer(): boolean;
  hasMagnetometer(): boolean;
  /** About 50 Hz, in m/s² and the Android convention: z is +9.81 when the phone lies face up. */
  subscribeToAccelerometer(listener: (sample: MotionSample) => void): Unsubscribe;
  /** About 50 Hz, in µT. On iOS the vector is zero until the system has calibrated the sensor. */
  subscribeToMagnetometer(listener: (sample: MagnetometerSample) => void): Unsubscribe;
}
