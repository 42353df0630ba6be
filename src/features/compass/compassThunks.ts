import { createLowPassFilter, createReadingThrottle } from '../../lib/sensorFilters';
import type { Vector } from '../../lib/vector';
import type { Unsubscribe } from '../../platform/Unsubscribe';
import type { AppThunk } from '../../store/thunk';
import { headingMeasured, sensorsStopped, sensorsTimedOut } from './compassSlice';
import { calculateHeading } from './heading';

const FILTER_TIME_CONSTANT_MS = 150;

/** Streams the heading into the store. It filters the vectors, which unlike the angle do not wrap at north. */
export function subscribeToHeading(): AppThunk<Unsubscribe> {
  return (dispatch, _getState, { dependencies: { motion } }) => {
    const filterAcceleration = createLowPassFilter(FILTER_TIME_CONSTANT_MS);
    const filterMagneticField = createLowPassFilter(FILTER_TIME_CONSTANT_MS);
    const throttle = createReadingThrottle(() => dispatch(sensorsTimedOut()));
    // Each reading consumes it, so that the throttle also times out when only the accelerometer stops.
    let acceleration: Vector | undefined;

    const unsubscribeFromAccelerometer = motion.subscribeToAccelerometer((sample) => {
      acceleration = filterAcceleration(sample);
    });
    const unsubscribeFromMagnetometer = motion.subscribeToMagnetometer((sample) => {
      const magneticField = filterMagneticField(sample);
      if (!acceleration || !throttle.acceptSample(sample.timestamp)) return;
      const isAccuracyLow = sample.accuracy === 'unreliable' || sample.accuracy === 'low';
      dispatch(headingMeasured({ heading: calculateHeading(acceleration, magneticField), isAccuracyLow }));
      acceleration = undefined;
    });

    return () => {
      unsubscribeFromAccelerometer();
      unsubscribeFromMagnetometer();
      throttle.stop();
      dispatch(sensorsStopped());
    };
  };
}
