import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { useDependencies } from '../store/useDependencies';

const ENTRANCE_DURATION_MS = 200;

export const ReduceMotionContext = createContext(false);

export function useIsMotionReduced(): boolean {
  return use(ReduceMotionContext);
}

/** Reads the system setting for `ReduceMotionContext`. */
export function useSystemReduceMotion(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsEnabled);
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

/** Returns a value that runs from 0 to 1 after mount, or starts at 1 under Reduce Motion. */
export function useEntranceProgress(): Animated.Value {
  const { display } = useDependencies();
  const isMotionReduced = useIsMotionReduced();
  const [progress] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));

  useEffect(() => {
    if (isMotionReduced) {
      progress.setValue(1);
      return undefined;
    }
    const animation = Animated.timing(progress, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: display.hasNativeAnimationDriver,
    });
    animation.start();
    return () => animation.stop();
  }, [progress, display, isMotionReduced]);

  return progress;
}
