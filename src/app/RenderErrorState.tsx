import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { WarningIllustration } from '../ui/illustrations/WarningIllustration';
import { ScrollArea } from '../ui/ScrollArea';
import { Text } from '../ui/Text';

export function RenderErrorState({ error, resetErrorBoundary }: FallbackProps): ReactNode {
  return (
    <ScrollArea>
      <EmptyState
        illustration={<WarningIllustration />}
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is still on this phone."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
        <Text variant="caption" color="textMuted" isCentered numberOfLines={4}>
          {String(error)}
        </Text>
      </EmptyState>
    </ScrollArea>
  );
}
