import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';

export function AlarmClockIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M70 154l6-11 9 6-5 7zM128 154l-6-11-9 6 5 7z" />
      <Circle cx={79} cy={101} r={11} fill={accent} />
      <Circle cx={119} cy={101} r={11} fill={accent} />
      <Circle cx={99} cy={125} r={28} />
      <Path d="M99 107v18H86" fill="none" />
    </Illustration>
  );
}
