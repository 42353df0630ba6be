import type { ReactNode } from 'react';
import { NewerDatabaseError } from '../database/migrate';
import type { BackupRecords } from '../features/backup/backupFormat';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { WarningIllustration } from '../ui/illustrations/WarningIllustration';
import { ScrollArea } from '../ui/ScrollArea';
import { RecoveryOptions } from './RecoveryOptions';

interface DatabaseErrorScreenProps {
  error: unknown;
  /** Runs startup again. */
  onRetry: () => void;
  /** Archives the database and starts on a new one that holds `records`, if given. */
  onRecover: (records?: BackupRecords) => void;
}

export function DatabaseErrorScreen({ error, onRetry, onRecover }: DatabaseErrorScreenProps): ReactNode {
  // A newer database is intact, and an update opens it, so replacing it would only lose data.
  const isNewerDatabase = error instanceof NewerDatabaseError;
  const message = isNewerDatabase
    ? 'It was saved by a newer version of the app. Update the app to open it. Nothing has been deleted.'
    : 'Nothing has been deleted. Check that the phone has free storage, then try again.';
  return (
    <ScrollArea>
      <EmptyState illustration={<WarningIllustration />} title="Your data did not open" message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
      {!isNewerDatabase && <RecoveryOptions onRecover={onRecover} />}
    </ScrollArea>
  );
}
