import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useTheme } from '../../../ui/theme';

const MIN_REGULAR_HEIGHT = 760;

/** True when a short screen or large text leaves no vertical space for decoration above the content. */
export function useIsCompact(): boolean {
  const { hasLargeText } = useTheme();
  return useSafeAreaFrame().height < MIN_REGULAR_HEIGHT || hasLargeText;
}
