import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { useTheme, type ColorToken } from './theme';

export interface IconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorToken;
  isFilled?: boolean;
}

const NO_SHRINK = { flexShrink: 0 };

/** Decorative: the enclosing control or a neighboring text carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 22,
  color = 'text',
  isFilled,
}: IconProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Glyph
      size={size}
      color={colors[color]}
      fill={isFilled ? colors[color] : 'none'}
      style={NO_SHRINK}
      aria-hidden
    />
  );
});
