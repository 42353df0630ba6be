import type { ReactNode } from 'react';
import { Circle, Path } from 'react-native-svg';
import { Illustration, useIllustrationColors } from '../../../ui/Illustration';
import type { ImportKind } from '../importFormat';

const PAGE_PATH = 'M68 76h44l18 18v60H68z';
const PAGE_CORNER_PATH = 'M112 76v18h18';

/** A file that holds a map pin or a table. */
export function FileIllustration({ kind }: { kind: ImportKind }): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d={PAGE_PATH} />
      <Path d={PAGE_CORNER_PATH} />
      {kind === 'campsites' ? (
        <>
          <Path d="M99 143c-9-10-15-17-15-26a15 15 0 0 1 30 0c0 9-6 16-15 26z" fill={accent} />
          <Circle cx={99} cy={117} r={5} />
        </>
      ) : (
        <>
          <Path d="M79 106h40v12H79z" fill={accent} />
          <Path d="M79 118h40v24H79zM79 130h40M94 106v36" />
        </>
      )}
    </Illustration>
  );
}

export function ImportedIllustration(): ReactNode {
  const { accent } = useIllustrationColors();
  return (
    <Illustration>
      <Path d={PAGE_PATH} />
      <Path d={PAGE_CORNER_PATH} />
      <Circle cx={99} cy={122} r={18} fill={accent} />
      <Path d="M91 122l6 6 10-12" fill="none" />
    </Illustration>
  );
}
