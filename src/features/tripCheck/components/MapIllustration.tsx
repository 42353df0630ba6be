import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';

export function MapIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M56 104l28-8 28 8 28-8v48l-28 8-28-8-28 8z" />
      <Path d="M84 96v48M112 104v48" strokeWidth={1.5} />
      <Path d="M66 138q8-20 24-12t34-6" fill="none" strokeDasharray="1 6" />
      <Path d="M126 117q-12-14-12-22a12 12 0 0 1 24 0q0 8-12 22z" fill={accent} />
      <Circle cx={126} cy={95} r={3.5} strokeWidth={2} />
    </Illustration>
  );
}
