import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../Illustration';

/** For an error or an unsupported feature. */
export function WarningIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M94 126h8v32h-8z" />
      <Path d="M98 70l33 33-33 33-33-33z" fill={accent} />
      <Path d="M98 88v17M98 115v1" strokeWidth={5} />
    </Illustration>
  );
}
