import type { ReactNode } from 'react';
import { Path } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';

export function TentIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M98 98V80l15 5-15 6" fill={accent} />
      <Path d="M56 154l42-58 42 58z" />
      <Path d="M82 154l16-31 16 31z" fill={accent} />
    </Illustration>
  );
}
