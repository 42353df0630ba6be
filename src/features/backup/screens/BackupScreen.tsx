import type { ReactNode } from 'react';
import { useAppSelector } from '../../../store/hooks';
import { Screen } from '../../../ui/Screen';
import { ScrollArea } from '../../../ui/ScrollArea';
import { Section } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { selectBackupStatus } from '../backupSelectors';
import { BackupFileCard } from '../components/BackupFileCard';
import { SnapshotList } from '../components/SnapshotList';
import { useRestoreFlow } from '../components/useRestoreFlow';
import { useSnapshots } from '../useSnapshots';

export function BackupScreen(): ReactNode {
  const { isBusy, openBackupFile, openSnapshot, overlay } = useRestoreFlow();
  // The status changes after each daily snapshot, import and restore.
  const listing = useSnapshots(useAppSelector(selectBackupStatus));

  return (
    <Screen title="Backup">
      <ScrollArea>
        <Section title="Backup file">
          <BackupFileCard isBusy={isBusy} onImport={openBackupFile} />
        </Section>
        <Section title="Snapshots">
          <SnapshotList
            listing={listing}
            emptyMessage="The app saves one on each day that your data changes, and before each import."
            onSelect={openSnapshot}
          />
          <Text variant="detail" color="textMuted">
            The last 7 daily snapshots are kept, and the last 3 from before an import. If you lose this phone
            you lose them too, so export a backup as well.
          </Text>
        </Section>
      </ScrollArea>
      {overlay}
    </Screen>
  );
}
