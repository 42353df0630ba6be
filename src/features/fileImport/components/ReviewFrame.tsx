import type { ReactNode } from 'react';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { useIsCompact } from '../../../ui/useIsCompact';

interface ReviewFrameProps {
  fileName: string;
  /** The result of the review, in large type unless the layout is compact. */
  answer?: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function ReviewFrame({ fileName, answer, footer, children }: ReviewFrameProps): ReactNode {
  const isCompact = useIsCompact();
  const headerContent =
    answer && !isCompact ? (
      <Text variant="answer" color="onHeader">
        {answer}
      </Text>
    ) : null;
  return (
    <Screen title="Review import" subtitle={fileName} headerContent={headerContent} footer={footer}>
      {children}
    </Screen>
  );
}
