import { randomLcg, randomNormal } from 'd3-random';
import { createOrientationSamples } from '../../dev/fakes/orientationSamples';

const SAMPLE_INTERVAL_MS = 20;

/** Returns a function that makes the fake `motion` report an orientation at 50 Hz for `durationMs`. */
export function createMotionDriver(motion, { noiseSigma = 0, seed = 0.5 } = {}) {
  const getNoise = randomNormal.source(randomLcg(seed))(0, noiseSigma);
  let timestamp = 0;

  return function emitOrientation(
    { pitch = 0, roll = 0, heading = 0, magnetometer = {} },
    durationMs = 3000,
  ) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += SAMPLE_INTERVAL_MS) {
      timestamp += SAMPLE_INTERVAL_MS;
      const samples = createOrientationSamples({ pitch, roll, heading }, timestamp);
      const { x, y, z } = samples.accelerometer;
      motion.accelerometer.emit({ x: x + getNoise(), y: y + getNoise(), z: z + getNoise(), timestamp });
      motion.magnetometer.emit({ ...samples.magnetometer, ...magnetometer });
    }
  };
}
