import { createLowPassFilter, createReadingThrottle } from '../../lib/sensorFilters';
import { calculateMagnitude, type Vector } from '../../lib/vector';
import type { MotionSample } from '../../platform/MotionSource';
import type { Tone } from '../../platform/TonePlayer';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { AppThunk } from '../../store/thunk';
import { CAPTURE_DURATION_MS, evaluateCapture, type CaptureResult } from './calibration';
import { selectOffset, selectToneTarget } from './levelSelectors';
import { selectLevelReading, sensorStopped, sensorTimedOut, tiltMeasured } from './levelSlice';
import { createLevelReading } from './tilt';
import { getToneCue } from './tones';

/** Reduces noise of 0.02 m/s² at 50 Hz to 0.02°, and follows a 3° step to within 0.02° in 1.5 s. */
const FILTER_TIME_CONSTANT_MS = 280;
const TONE_POLL_INTERVAL_MS = 50;

/** Streams the filtered, calibrated tilt into the store. */
export function subscribeToTilt(): AppThunk<Unsubscribe> {
  return (dispatch, getState, { dependencies: { motion } }) => {
    const filterAcceleration = createLowPassFilter(FILTER_TIME_CONSTANT_MS);
    const throttle = createReadingThrottle(() => dispatch(sensorTimedOut()));

    const unsubscribe = motion.subscribeToAccelerometer((sample) => {
      // A faulty sensor reports zeros, which would read as 0°.
      if (calculateMagnitude(sample) === 0) return;
      const acceleration = filterAcceleration(sample);
      if (!throttle.acceptSample(sample.timestamp)) return;
      const state = getState();
      dispatch(
        tiltMeasured(createLevelReading(acceleration, selectOffset(state), selectLevelReading(state))),
      );
    });

    return () => {
      unsubscribe();
      throttle.stop();
      dispatch(sensorStopped());
    };
  };
}

/** Plays the tones for the reading in the store. A change of tone sounds at once. */
export function startTones(): AppThunk<Unsubscribe> {
  return (_dispatch, getState, { dependencies: { tones } }) => {
    let previousTone: Tone | undefined;
    let elapsedMs = 0;

    const timer = setInterval(() => {
      elapsedMs += TONE_POLL_INTERVAL_MS;
      const target = selectToneTarget(getState());
      if (!target) return;
      const { tone, intervalMs } = getToneCue(target, previousTone);
      if (tone === previousTone && elapsedMs < intervalMs) return;
      tones.playTone(tone);
      previousTone = tone;
      elapsedMs = 0;
    }, TONE_POLL_INTERVAL_MS);

    return () => {
      clearInterval(timer);
      tones.release();
    };
  };
}

/** Measures the resting phone and calls `onResult` once, unless the returned function cancels it first. */
export function captureTilt(onResult: (result: CaptureResult) => void): AppThunk<Unsubscribe> {
  return (_dispatch, _getState, { dependencies: { motion } }) => {
    const samples: MotionSample[] = [];
    let magneticField: Vector | null = null;
    const throttle = createReadingThrottle(() => finishCapture({ errorCode: 'NO_READING' }));
    const unsubscribeFromMagnetometer = motion.subscribeToMagnetometer((sample) => {
      magneticField = calculateMagnitude(sample) > 0 ? sample : null;
    });
    const unsubscribeFromAccelerometer = motion.subscribeToAccelerometer((sample) => {
      throttle.acceptSample(sample.timestamp);
      samples.push(sample);
      if (sample.timestamp - samples[0]!.timestamp >= CAPTURE_DURATION_MS)
        finishCapture(evaluateCapture(samples, magneticField));
    });

    function cancelCapture(): void {
      unsubscribeFromAccelerometer();
      unsubscribeFromMagnetometer();
      throttle.stop();
    }

    function finishCapture(result: CaptureResult): void {
      cancelCapture();
      onResult(result);
    }

    return cancelCapture;
  };
}
