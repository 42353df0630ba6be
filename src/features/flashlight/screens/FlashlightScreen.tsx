import Smartphone from 'lucide-react-native/icons/smartphone';
import { useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useDependencies } from '../../../store/useDependencies';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { useDialSize } from '../../../ui/Dial';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Section } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { useTheme } from '../../../ui/theme';
import { useScreenSize } from '../../../ui/useScreenSize';
import { ScreenLight } from '../components/ScreenLight';
import { ScreenLightControls } from '../components/ScreenLightControls';
import { TorchToggle } from '../components/TorchToggle';
import { useIsTorchOn } from '../useIsTorchOn';

/** The height in dp of everything on the screen except the toggle. */
const RESERVED_HEIGHT = 520;
/** On a short screen the day controls do not fit in any case, so the toggle takes their space. */
const SHORT_RESERVED_HEIGHT = 370;

function useHiddenSystemBars(isHidden: boolean): void {
  const navigation = useAppNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      statusBarHidden: isHidden,
      navigationBarHidden: isHidden,
      autoHideHomeIndicator: isHidden,
    });
  }, [navigation, isHidden]);
}

export function FlashlightScreen(): ReactNode {
  const { torch } = useDependencies();
  const { isNight } = useTheme();
  const showToast = useToast();
  const isTorchOn = useIsTorchOn();
  const [screenLightMode, setScreenLightMode] = useState<'off' | 'requested' | 'fallback'>('off');
  const toggleSize = useDialSize(
    useScreenSize().isShort && !isNight ? SHORT_RESERVED_HEIGHT : RESERVED_HEIGHT,
  );
  useHiddenSystemBars(isNight || screenLightMode !== 'off');

  async function toggleTorch(): Promise<void> {
    try {
      await torch.setTorch(!isTorchOn);
    } catch {
      if (isTorchOn)
        showToast({ message: 'The flashlight did not turn off. Use your phone’s quick controls.' });
      else setScreenLightMode('fallback');
    }
  }

  const offHint = isNight ? 'This light is white. Screen light stays red.' : 'Tap to turn it on';
  return (
    <Screen
      title="Flashlight"
      footer={
        <Button label="Screen light" icon={Smartphone} onPress={() => setScreenLightMode('requested')} />
      }
    >
      <ScrollArea>
        <View style={styles.torch}>
          <View>
            <Text variant="answer" isCentered>
              {isTorchOn ? 'Light on' : 'Light off'}
            </Text>
            <Text variant="detail" color="textMuted" isCentered>
              {isTorchOn ? 'It stays on in other tabs' : offHint}
            </Text>
          </View>
          <TorchToggle size={toggleSize} isOn={isTorchOn} onPress={toggleTorch} />
        </View>
        <Section title="Screen light settings">
          <Card style={styles.controls}>
            <ScreenLightControls />
          </Card>
        </Section>
      </ScrollArea>
      {screenLightMode !== 'off' && (
        <ScreenLight isFallback={screenLightMode === 'fallback'} onClose={() => setScreenLightMode('off')} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  torch: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 16 },
  controls: { paddingTop: 12, paddingBottom: 6 },
});
