import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { READING_INTERVAL_MS } from '../lib/sensorFilters';
import { useDependencies } from '../store/useDependencies';
import { useIsMotionReduced } from './motion';

/** Returns a value that moves to each new `target` within one sensor reading interval, without rendering. */
export function useSmoothedValue(target: number): Animated.Value {
  const { display } = useDependencies();
  const isMotionReduced = useIsMotionReduced();
  const [value] = useState(() => new Animated.Value(target));

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: isMotionReduced ? 0 : READING_INTERVAL_MS,
      easing: Easing.linear,
      useNativeDriver: display.hasNativeAnimationDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [value, target, display, isMotionReduced]);

  return value;
}
