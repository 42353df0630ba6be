import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import type { Point } from './mercator';
import type { ViewportController } from './useViewport';
import { panViewport, scaleViewport, type Size } from './viewport';

/** After a flick, the map continues as far as it would move in this time at the release velocity. */
const FLING_DURATION_S = 0.08;
const MAX_FLING_DISTANCE = 140;

interface MapGesturesProps {
  controller: ViewportController;
  size: Size;
  children: ReactNode;
}

function getFlingOffset(velocityX: number, velocityY: number): Point {
  const duration = Math.min(FLING_DURATION_S, MAX_FLING_DISTANCE / Math.hypot(velocityX, velocityY));
  return { x: velocityX * duration, y: velocityY * duration };
}

export function MapGestures({ controller, size, children }: MapGesturesProps): ReactNode {
  const { dragViewport, moveViewport } = controller;
  const activeGestureCountRef = useRef(0);

  function startGesture(): void {
    activeGestureCountRef.current += 1;
  }

  function endGesture(flingOffset: Point): void {
    activeGestureCountRef.current -= 1;
    if (activeGestureCountRef.current === 0)
      moveViewport((viewport) => panViewport(viewport, flingOffset, size));
  }

  const pan = usePanGesture({
    averageTouches: true,
    onActivate: startGesture,
    onUpdate: ({ changeX, changeY }) =>
      dragViewport((viewport) => panViewport(viewport, { x: changeX, y: changeY }, size)),
    onDeactivate: ({ velocityX, velocityY }) => endGesture(getFlingOffset(velocityX, velocityY)),
  });
  const pinch = usePinchGesture({
    onActivate: startGesture,
    onUpdate: ({ scaleChange, focalX, focalY }) =>
      dragViewport((viewport) => scaleViewport(viewport, scaleChange, { x: focalX, y: focalY }, size)),
    onDeactivate: () => endGesture({ x: 0, y: 0 }),
  });

  return (
    <GestureDetector gesture={useSimultaneousGestures(pan, pinch)}>
      <View collapsable={false} style={styles.surface}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ surface: { flex: 1, overflow: 'hidden' } });
