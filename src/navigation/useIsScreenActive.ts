import { useIsFocused } from '@react-navigation/native';
import { useIsInForeground } from '../store/useIsInForeground';

/** True while the screen is focused and the app is in the foreground. Blurred screens stay mounted. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useIsInForeground() && isFocused;
}
