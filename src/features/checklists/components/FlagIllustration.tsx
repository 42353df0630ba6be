import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';

export function FlagIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M76 80h58l-10 21 10 21H76z" fill={accent} />
      <Path d="M70 74h7v82h-7z" />
      <Path d="M89 101l8 8 15-16" fill="none" strokeWidth={4.5} />
    </Illustration>
  );
}
