import type { ReactNode } from 'react';
import { G } from 'react-native-svg';
import { useTheme } from '../../../ui/theme';
import { BubbleShape, LevelVial } from './LevelVial';

/** A static picture of the level; it reads no sensor. */
export function LevelThumbnail({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <LevelVial size={size}>
      <G transform="translate(26 -15)">
        <BubbleShape color={colors.accent} />
      </G>
    </LevelVial>
  );
}
