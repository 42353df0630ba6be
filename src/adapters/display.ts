import { Appearance, useWindowDimensions } from 'react-native';
import NativeDisplay from '../../modules/device/src/NativeDisplay';
import type { Display } from '../platform/Display';

export const display: Display = {
  hasNativeAnimationDriver: true,
  useFontScale: () => useWindowDimensions().fontScale,
  setBrightness: (level) => NativeDisplay.setBrightness(level),
  restoreBrightness: () => NativeDisplay.restoreBrightness(),
  setKeepAwake: (isEnabled) => NativeDisplay.setKeepAwake(isEnabled),
  setSystemAppearance: (appearance) => Appearance.setColorScheme(appearance),
};
