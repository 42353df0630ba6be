import type { ReactNode } from 'react';
import { NewerDatabaseError } from '../database/migrate';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { WarningIllustration } from '../ui/illustrations/WarningIllustration';
import { ScrollArea } from '../ui/ScrollArea';

interface DatabaseErrorScreenProps {
  error: unknown;
  /** Runs startup again. */
  onRetry: () => void;
}

export function DatabaseErrorScreen({ error, onRetry }: DatabaseErrorScreenProps): ReactNode {
  const message =
    error instanceof NewerDatabaseError
      ? 'It was saved by a newer version of the app. Update the app to open it. Nothing has been deleted.'
      : 'Nothing has been deleted. Check that the phone has free storage, then try again.';
  return (
    <ScrollArea>
      <EmptyState illustration={<WarningIllustration />} title="Your data did not open" message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </ScrollArea>
  );
}
