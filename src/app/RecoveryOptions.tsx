import { useState, type ReactNode } from 'react';
import type { BackupRecords } from '../features/backup/backupFormat';
import { RestoreErrorDialog } from '../features/backup/components/RestoreErrorDialog';
import { SnapshotList } from '../features/backup/components/SnapshotList';
import type { Snapshot } from '../features/backup/snapshot';
import { readSnapshot } from '../features/backup/snapshotFiles';
import { useSnapshots } from '../features/backup/useSnapshots';
import { useDependencies } from '../store/useDependencies';
import { Button } from '../ui/Button';
import { useConfirm } from '../ui/overlays/ConfirmProvider';
import { Section } from '../ui/SectionHeader';
import { useFormatter } from '../ui/useFormatter';
import { TABLES } from './tables';

const ARCHIVE_MESSAGE = 'The data that did not open is set aside on this phone, not deleted.';

export function RecoveryOptions({ onRecover }: { onRecover: (records?: BackupRecords) => void }): ReactNode {
  const { snapshotDirectory } = useDependencies();
  const { formatDateTime } = useFormatter();
  const requestConfirmation = useConfirm();
  const listing = useSnapshots();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function restoreSnapshot(snapshot: Snapshot): Promise<void> {
    const result = await readSnapshot(snapshotDirectory, snapshot, TABLES);
    if (!result.records) return setErrorMessage(result.errorMessage);
    const isConfirmed = await requestConfirmation({
      title: 'Restore this snapshot?',
      message: `The app goes back to ${formatDateTime(snapshot.timestamp)}, without any later changes. ${ARCHIVE_MESSAGE}`,
      confirmLabel: 'Restore',
    });
    if (isConfirmed) onRecover(result.records);
  }

  async function startEmpty(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Start with an empty app?',
      message: `${ARCHIVE_MESSAGE} You can then import a backup file with “Restore a backup”.`,
      confirmLabel: 'Start empty',
    });
    if (isConfirmed) onRecover();
  }

  return (
    <Section title="Or restore a snapshot">
      <SnapshotList
        listing={listing}
        emptyMessage="If you have an exported backup, start with an empty app and import it."
        onSelect={restoreSnapshot}
      />
      <Button label="Start with an empty app" variant="secondary" onPress={startEmpty} />
      {errorMessage && (
        <RestoreErrorDialog message={errorMessage} onClose={() => setErrorMessage(undefined)} />
      )}
    </Section>
  );
}
