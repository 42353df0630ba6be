import { memo, use, useEffect, useId, useLayoutEffect, type ReactNode } from 'react';
import { Animated, Keyboard, Pressable, StyleSheet } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useDependencies } from '../../store/useDependencies';
import { useEntranceProgress } from '../motion';
import { useTheme } from '../theme';
import { OverlayContext } from './OverlayHost';

interface OverlayProps {
  /** Called by a tap on the scrim and by the hardware back button. */
  onDismiss: () => void;
  children: ReactNode;
}

const Scrim = memo(function Scrim({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useTheme();
  const opacity = useEntranceProgress();
  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity }]}>
      <Pressable accessible={false} tabIndex={-1} onPress={onPress} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
});

/**
 * Shows `children` above the whole app while mounted. They render in `OverlayHost`, one commit later and
 * outside the screen's navigation context: keep the state of a text input in a child or in a form.
 */
export function Overlay({ onDismiss, children }: OverlayProps): null {
  const id = useId();
  const setLayer = use(OverlayContext);
  const { backButton } = useDependencies();
  const dismissOverlay = useLatestCallback(onDismiss);

  useLayoutEffect(() => {
    setLayer(
      id,
      <>
        <Scrim onPress={dismissOverlay} />
        {children}
      </>,
    );
  }, [setLayer, id, dismissOverlay, children]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => setLayer(id, null);
  }, [setLayer, id]);

  useEffect(() => backButton.subscribe(() => void dismissOverlay()), [backButton, dismissOverlay]);

  return null;
}
