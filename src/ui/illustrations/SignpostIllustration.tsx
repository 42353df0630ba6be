import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../Illustration';

/** For a search or filter without results. */
export function SignpostIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M94 76h8v80h-8z" />
      <Path d="M76 84h46l11 10-11 10H76z" fill={accent} />
      <Path d="M120 112H74l-11 10 11 10h46z" />
    </Illustration>
  );
}
