import type { MotionSample } from '../platform/MotionSource';
import { interpolateVectors, type Vector } from './vector';

export const READING_INTERVAL_MS = 100;
/** A sensor that delivers no usable sample for this long has stopped. */
const SAMPLE_TIMEOUT_MS = 1500;
/** Before this, the filter has averaged too few samples to suppress the noise. */
const WARM_UP_MS = 300;

/** Returns an exponential low-pass filter. It weights by timestamp, so any sample rate has the same lag. */
export function createLowPassFilter(timeConstantMs: number): (sample: MotionSample) => Vector {
  let output: Vector = { x: 0, y: 0, z: 0 };
  let previousTimestamp = -Infinity;
  let sampleCount = 0;

  return (sample) => {
    sampleCount += 1;
    const decayWeight = 1 - Math.exp((previousTimestamp - sample.timestamp) / timeConstantMs);
    // The first samples form a plain mean, so that the noise of the very first one does not persist.
    output = interpolateVectors(output, sample, Math.max(decayWeight, 1 / sampleCount));
    previousTimestamp = sample.timestamp;
    return output;
  };
}

interface ReadingThrottle {
  /** Call it for each usable sample. Returns true when a reading is due. */
  acceptSample(timestamp: number): boolean;
  stop(): void;
}

/** Limits readings to one per `READING_INTERVAL_MS`, and calls `onTimeout` whenever they stop. */
export function createReadingThrottle(onTimeout: () => void): ReadingThrottle {
  let dueTimestamp: number | undefined;
  let timer = setTimeout(onTimeout, SAMPLE_TIMEOUT_MS);

  return {
    acceptSample(timestamp) {
      dueTimestamp ??= timestamp + WARM_UP_MS;
      if (timestamp < dueTimestamp) return false;
      dueTimestamp = timestamp + READING_INTERVAL_MS;
      clearTimeout(timer);
      timer = setTimeout(onTimeout, SAMPLE_TIMEOUT_MS);
      return true;
    },
    stop: () => clearTimeout(timer),
  };
}
