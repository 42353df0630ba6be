import type { ReactNode } from 'react';
import { usePosition } from '../../../navigation/usePosition';
import { useStaleFixAge } from '../../../navigation/useStaleFixAge';
import { Text } from '../../../ui/Text';

/** Refreshes the position whenever its screen becomes active, and shows the age of a stale fix. */
export function FixAgeText(): ReactNode {
  const fixAge = useStaleFixAge(usePosition());
  if (fixAge === undefined) return null;
  return (
    <Text variant="detail" color="textMuted">
      Measured from where you were {fixAge} ago
    </Text>
  );
}
