import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';

export function TruckIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M54 148v-22h36v-18h26l12 18h10q7 0 7 7v15z" />
      <Path d="M97 115h15l7 11H97z" fill={accent} />
      <Circle cx={74} cy={150} r={9} />
      <Circle cx={125} cy={150} r={9} />
    </Illustration>
  );
}
