import type { ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { ReadoutCard, ReadoutRow } from '../../../ui/ReadoutCard';
import { useFormatter } from '../../../ui/useFormatter';
import { selectLevelReading } from '../levelSlice';
import { describeHighSide, formatAngle, type Axis } from '../tilt';

interface AngleReadoutProps {
  axis: Axis;
  label: string;
  /** Shown in place of the high side while there is no reading. */
  axisDescription: string;
}

function AngleReadout({ axis, label, axisDescription }: AngleReadoutProps): ReactNode {
  const formatter = useFormatter();
  const angle = useAppSelector((state) => selectLevelReading(state)?.[axis]);
  if (angle === undefined) return <ReadoutCard label={label} value={null} detail={axisDescription} />;
  return (
    <ReadoutCard label={label} value={formatAngle(angle, formatter)} detail={describeHighSide(axis, angle)} />
  );
}

export function AngleReadouts(): ReactNode {
  return (
    <ReadoutRow>
      <AngleReadout axis="pitch" label="Pitch" axisDescription="Front to back" />
      <AngleReadout axis="roll" label="Roll" axisDescription="Side to side" />
    </ReadoutRow>
  );
}
