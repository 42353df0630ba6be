import type { ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { Card } from '../../../ui/Card';
import { EmptyState } from '../../../ui/EmptyState';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/useIsCompact';
import { FileIllustration } from './illustrations';
import type { ImportTarget } from './importTargets';

export function ImportIntroduction<Values>({ target }: { target: ImportTarget<Values> }): ReactNode {
  const isCompact = useIsCompact();
  const hasRecords = useAppSelector((state) => target.selectStoredRecords(state).length > 0);
  const message = `${target.sourcesText} You review it first, and nothing is replaced.`;

  // The illustration would push the export options out of view.
  if (isCompact && hasRecords) {
    return (
      <Card>
        <Text role="heading" variant="heading">
          {target.heading}
        </Text>
        <Text variant="detail" color="textMuted">
          {message}
        </Text>
      </Card>
    );
  }
  return (
    <EmptyState
      illustration={<FileIllustration kind={target.format.kind} />}
      title={target.heading}
      message={message}
    />
  );
}
