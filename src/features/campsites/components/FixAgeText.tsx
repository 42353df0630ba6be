import type { ReactNode } from 'react';
import { Text } from '../../../ui/Text';
import { useStaleFixAge } from '../useStaleFixAge';

export function FixAgeText(): ReactNode {
  const fixAge = useStaleFixAge();
  if (fixAge === undefined) return null;
  return (
    <Text variant="detail" color="textMuted">
      Measured from where you were {fixAge} ago
    </Text>
  );
}
