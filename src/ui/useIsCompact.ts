import { useTheme } from './theme';
import { useScreenSize } from './useScreenSize';

/** True when a short screen or large text leaves no vertical space for decoration above the content. */
export function useIsCompact(): boolean {
  const { hasLargeText } = useTheme();
  return useScreenSize().isShort || hasLargeText;
}
