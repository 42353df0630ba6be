import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';

export function CrateIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M72 122v-18l5-7v-9h7v9l5 7v18z" />
      <Rect x={93} y={100} width={17} height={24} rx={3} fill={accent} />
      <Rect x={113} y={107} width={15} height={17} rx={3} />
      <Rect x={63} y={120} width={72} height={36} rx={4} />
      <Path d="M88 138l7 7 14-14" fill="none" strokeWidth={4.5} />
    </Illustration>
  );
}
