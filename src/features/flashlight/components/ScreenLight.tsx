import { useIsFocused } from '@react-navigation/native';
import Power from 'lucide-react-native/icons/power';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsScreenActive } from '../../../navigation/useIsScreenActive';
import { useKeepAwake } from '../../../navigation/useKeepAwake';
import { useAppSelector } from '../../../store/hooks';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Overlay } from '../../../ui/overlays/Overlay';
import { Text } from '../../../ui/Text';
import { createTheme, SCREEN_MARGIN, ThemeContext, useTheme } from '../../../ui/theme';
import { useAnnouncement } from '../../../ui/useAnnouncement';
import { selectBrightnessPercent, selectDayColor } from '../flashlightSlice';
import { ScreenLightControls } from './ScreenLightControls';

/** Not theme tokens: each drives its subpixels fully, for the most light. */
const LIGHT_COLORS = { white: '#FFFFFF', red: '#FF0000' };

interface ScreenLightProps {
  /** True when the light replaces a torch that failed. */
  isFallback: boolean;
  onClose: () => void;
}

function ScreenLightSurface({ isFallback, onClose }: ScreenLightProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { isNight, fontScale } = useTheme();
  const dayColor = useAppSelector(selectDayColor);
  const color = isNight ? 'red' : dayColor;
  // Day-colored controls would mix white into a red light.
  const controlTheme = useMemo(() => createTheme(color === 'red', fontScale), [color, fontScale]);
  useAnnouncement('Screen light on');

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Screen light"
      onAccessibilityEscape={onClose}
      style={[
        styles.surface,
        { backgroundColor: LIGHT_COLORS[color], paddingBottom: insets.bottom + SCREEN_MARGIN },
      ]}
    >
      <ThemeContext value={controlTheme}>
        <Card>
          {isFallback && <Text variant="detail">The flashlight is not available. Use this instead.</Text>}
          <ScreenLightControls />
          <Button label="Turn off" icon={Power} onPress={onClose} />
        </Card>
      </ThemeContext>
    </View>
  );
}

function useBrightnessOverride(): void {
  const { display } = useDependencies();
  const isScreenActive = useIsScreenActive();
  const brightnessPercent = useAppSelector(selectBrightnessPercent);

  useEffect(() => {
    if (isScreenActive) display.setBrightness(brightnessPercent / 100);
  }, [display, isScreenActive, brightnessPercent]);

  // A separate effect, so that moving the slider does not flicker through the system's brightness.
  useEffect(
    () => (isScreenActive ? () => display.restoreBrightness() : undefined),
    [display, isScreenActive],
  );
}

/** Fills the whole display, the tab bar included, while mounted on the focused screen. */
export function ScreenLight(props: ScreenLightProps): ReactNode {
  const isFocused = useIsFocused();
  useKeepAwake();
  useBrightnessOverride();
  if (!isFocused) return null;
  return (
    <Overlay onDismiss={props.onClose}>
      <ScreenLightSurface {...props} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, justifyContent: 'flex-end', paddingHorizontal: SCREEN_MARGIN },
});
