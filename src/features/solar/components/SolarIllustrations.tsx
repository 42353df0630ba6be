import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';

export function PanelIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M72 136v14M120 136v14" />
      <Path d="M68 96h70l-12 42H54z" />
      <Path d="M114.7 96H138l-6 21h-23.7z" fill={accent} />
      <Path d="M91.3 96L78 138M114.7 96L102 138M61 117h71" fill="none" />
    </Illustration>
  );
}

export function LanternIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M86 98q0-18 12-18t12 18" fill="none" />
      <Rect x={83} y={104} width={30} height={36} rx={5} fill={accent} />
      <Path d="M78 106l7-11h26l7 11zM78 151v-12h40v12zM98 115v15M68 116l-8-3M68 128l-8 3M128 116l8-3M128 128l8 3" />
    </Illustration>
  );
}

export function BatteryIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d="M72 104v-8h12v8M112 104v-8h12v8" />
      <Rect x={62} y={104} width={72} height={47} rx={6} />
      <Path d="M102 112l-14 18h9l-3 14 14-19h-9z" fill={accent} strokeWidth={2} />
    </Illustration>
  );
}
