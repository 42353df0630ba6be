import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';

export function ToolboxIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M84 112v-7q0-5 5-5h20q5 0 5 5v7" fill="none" />
      <Path d="M62 128h74v22q0 5-5 5H67q-5 0-5-5z" />
      <Path d="M62 128v-8l9-8h56l9 8v8z" fill={accent} />
      <Rect x={75} y={123} width={9} height={12} rx={2} />
      <Rect x={114} y={123} width={9} height={12} rx={2} />
    </Illustration>
  );
}
