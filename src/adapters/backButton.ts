import { BackHandler } from 'react-native';
import type { BackButton } from '../platform/BackButton';

export const backButton: BackButton = {
  subscribe(listener) {
    // BackHandler calls the most recent handler first, and stops at one that returns true.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
