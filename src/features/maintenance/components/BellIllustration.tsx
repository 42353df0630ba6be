import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';

export function BellIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M66 82h8v74h-8z" />
      <Path d="M60 86h62v8H60zM106 94v8" />
      <Circle cx={106} cy={135} r={5} />
      <Path d="M86 133q6-6 6-17a14 14 0 0 1 28 0q0 11 6 17z" fill={accent} />
    </Illustration>
  );
}
