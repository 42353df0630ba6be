import { useCallback, useDeferredValue, useEffect, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useIsMotionReduced } from '../../../ui/motion';
import { unwrapX } from './mercator';
import { interpolateViewport, type Viewport } from './viewport';

const ANIMATION_DURATION_MS = 220;

export interface ViewportController {
  /** What the map shows. It changes on every frame of a gesture or an animation. */
  viewport: Viewport;
  /** What the map was last drawn for. The drawing is transformed to match `viewport`. */
  drawnViewport: Viewport;
  /** False while the map is drawn for the fitted viewport. */
  isMoved: boolean;
  /** Applies one step of a gesture, without a redraw. */
  dragViewport: (update: (viewport: Viewport) => Viewport) => void;
  /** Animates to the result of `update`, and redraws there. */
  moveViewport: (update: (viewport: Viewport) => Viewport) => void;
  resetViewport: () => void;
}

/** The map follows `fittedViewport` until the user moves it. */
export function useViewport(fittedViewport: Viewport): ViewportController {
  const isMotionReduced = useIsMotionReduced();
  const [movedViewport, setMovedViewport] = useState<Viewport>();
  const [targetViewport, setTargetViewport] = useState<Viewport>();
  // Several gesture events can arrive between two renders, and each continues from the previous one.
  const latestRef = useRef<{ viewport?: Viewport; target?: Viewport; frameId: number }>({ frameId: 0 });

  useEffect(() => {
    const latest = latestRef.current;
    return () => cancelAnimationFrame(latest.frameId);
  }, []);

  const showViewport = useCallback((viewport: Viewport | undefined) => {
    latestRef.current.viewport = viewport;
    setMovedViewport(viewport);
  }, []);

  /** A `target` of undefined is the fitted viewport. */
  const animateViewport = useCallback(
    (target: Viewport | undefined) => {
      const latest = latestRef.current;
      const end = target ?? fittedViewport;
      const current = latest.viewport ?? fittedViewport;
      const start = { ...current, x: unwrapX(current.x, end.x) };
      const startTime = performance.now();
      // Each frame restarts the deferred redraw, so a release without a fling is not animated.
      const isAnimated = !isMotionReduced && !shallowEqual(start, end);

      function showFrame(): void {
        const progress = isAnimated ? (performance.now() - startTime) / ANIMATION_DURATION_MS : 1;
        if (progress < 1) {
          showViewport(interpolateViewport(start, end, 1 - (1 - progress) ** 3));
          latest.frameId = requestAnimationFrame(showFrame);
        } else {
          latest.target = undefined;
          showViewport(target);
          setTargetViewport(target);
        }
      }

      cancelAnimationFrame(latest.frameId);
      latest.target = end;
      // The wider of the two views covers the whole animation, so a zoom in is drawn only at its end.
      if (end.zoom <= start.zoom) setTargetViewport(target);
      showFrame();
    },
    [fittedViewport, isMotionReduced, showViewport],
  );

  const moveViewport = useCallback<ViewportController['moveViewport']>(
    (update) => {
      const { target, viewport } = latestRef.current;
      animateViewport(update(target ?? viewport ?? fittedViewport));
    },
    [animateViewport, fittedViewport],
  );

  const resetViewport = useCallback(() => animateViewport(undefined), [animateViewport]);

  const dragViewport = useCallback<ViewportController['dragViewport']>(
    (update) => {
      const latest = latestRef.current;
      cancelAnimationFrame(latest.frameId);
      latest.target = undefined;
      showViewport(update(latest.viewport ?? fittedViewport));
    },
    [fittedViewport, showViewport],
  );

  // The redraw is deferred, so that it does not delay the frame that ends a gesture.
  const drawnTargetViewport = useDeferredValue(targetViewport);

  return {
    viewport: movedViewport ?? fittedViewport,
    drawnViewport: drawnTargetViewport ?? fittedViewport,
    isMoved: drawnTargetViewport !== undefined,
    dragViewport,
    moveViewport,
    resetViewport,
  };
}
