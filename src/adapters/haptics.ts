import HapticFeedback from 'react-native-haptic-feedback';
import type { Haptics } from '../platform/Haptics';

export const haptics: Haptics = {
  trigger: (feedback) => HapticFeedback.trigger(feedback === 'success' ? 'notificationSuccess' : 'selection'),
};
