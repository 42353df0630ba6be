import type { ReactNode } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';

export function TrailerIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M58 149v-20q0-20 20-20h36q20 0 20 20v20z" />
      <Rect x={69} y={120} width={24} height={13} rx={4} fill={accent} />
      <Path d="M104 149v-26h14v26M134 144h12" />
      <Circle cx={83} cy={151} r={8} />
    </Illustration>
  );
}
