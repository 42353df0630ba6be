import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
  type PanGestureConfig,
  type PinchGestureConfig,
  type TapGestureConfig,
} from 'react-native-gesture-handler';
import type { Point } from './mercator';
import type { ViewportController } from './useViewport';
import { panViewport, scaleViewport, type Size } from './viewport';

/** After a flick, the map continues as far as it would move in this time at the release velocity. */
const FLING_DURATION_S = 0.08;
const MAX_FLING_DISTANCE = 140;
/** In dp per second. */
const MIN_FLING_SPEED = 100;
const MAX_TAP_DISTANCE = 16;

interface MapGesturesProps extends Pick<ViewportController, 'dragViewport' | 'moveViewport'> {
  size: Size;
  children: ReactNode;
}

interface GestureConfigs {
  pan: PanGestureConfig;
  pinch: PinchGestureConfig;
  doubleTap: TapGestureConfig;
}

function getFlingOffset(velocityX: number, velocityY: number): Point {
  const speed = Math.hypot(velocityX, velocityY);
  const duration = speed < MIN_FLING_SPEED ? 0 : Math.min(FLING_DURATION_S, MAX_FLING_DISTANCE / speed);
  return { x: velocityX * duration, y: velocityY * duration };
}

function createGestureConfigs({
  dragViewport,
  moveViewport,
  size,
}: Omit<MapGesturesProps, 'children'>): GestureConfigs {
  return {
    pan: {
      averageTouches: true,
      onUpdate: ({ changeX, changeY }) =>
        dragViewport((viewport) => panViewport(viewport, { x: changeX, y: changeY }, size)),
      onDeactivate: ({ velocityX, velocityY }) =>
        moveViewport((viewport) => panViewport(viewport, getFlingOffset(velocityX, velocityY), size)),
    },
    pinch: {
      onUpdate: ({ scaleChange, focalX, focalY }) =>
        dragViewport((viewport) => scaleViewport(viewport, scaleChange, { x: focalX, y: focalY }, size)),
      onDeactivate: () => moveViewport((viewport) => viewport),
    },
    doubleTap: {
      numberOfTaps: 2,
      maxDistance: MAX_TAP_DISTANCE,
      onActivate: ({ x, y }) => moveViewport((viewport) => scaleViewport(viewport, 2, { x, y }, size)),
    },
  };
}

export function MapGestures({ dragViewport, moveViewport, size, children }: MapGesturesProps): ReactNode {
  // This renders on every frame of a gesture, and each new config object is sent to the native handler.
  const { pan, pinch, doubleTap } = useMemo(
    () => createGestureConfigs({ dragViewport, moveViewport, size }),
    [dragViewport, moveViewport, size],
  );
  const gesture = useSimultaneousGestures(
    usePanGesture(pan),
    usePinchGesture(pinch),
    useTapGesture(doubleTap),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
