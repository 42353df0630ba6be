import type { ReactNode } from 'react';
import { Notice } from '../../../ui/Notice';
import { isInaccurate } from '../campsiteLocation';
import { useDistanceFormat } from '../useDistanceText';

/** Renders nothing for an accurate fix, or for coordinates that came from no fix. */
export function AccuracyNotice({ accuracyM }: { accuracyM: number | null }): ReactNode {
  const formatMeters = useDistanceFormat();
  if (accuracyM === null || !isInaccurate(accuracyM)) return null;
  return (
    <Notice
      tone="warning"
      title="Weak GPS fix"
      message={`This position may be off by ${formatMeters(accuracyM)}.`}
    />
  );
}
