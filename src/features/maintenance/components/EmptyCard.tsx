import type { ReactNode } from 'react';
import { Card } from '../../../ui/Card';
import { Text } from '../../../ui/Text';

/** The empty state of a list that has other content above it. */
export function EmptyCard({ message }: { message: string }): ReactNode {
  return (
    <Card>
      <Text color="textMuted">{message}</Text>
    </Card>
  );
}
