import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileDown from 'lucide-react-native/icons/file-down';
import FileUp from 'lucide-react-native/icons/file-up';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { toLocalDate } from '../../../lib/localDate';
import { useAppSelector } from '../../../store/hooks';
import { RowCard } from '../../../ui/Card';
import { ListRow } from '../../../ui/ListRow';
import { useFormatter } from '../../../ui/useFormatter';
import { MAX_BACKUP_MEGABYTES } from '../backupFormat';
import { selectExportedAt, selectHasUnexportedChanges } from '../backupSelectors';
import { useExportBackup } from '../useExportBackup';

const NO_CLOUD_MESSAGE = 'Your data is only on this phone. It is in no cloud backup.';

function ExportStatusRow(): ReactNode {
  const { formatFullDate } = useFormatter();
  const exportedAt = useAppSelector(selectExportedAt);
  const hasChanges = useAppSelector(selectHasUnexportedChanges);

  if (exportedAt === null)
    return <ListRow icon={CloudOff} tone="warning" title="Never exported" detail={NO_CLOUD_MESSAGE} />;
  return (
    <ListRow
      icon={hasChanges ? CloudOff : ShieldCheck}
      tone={hasChanges ? 'warning' : 'success'}
      title={`Last export: ${formatFullDate(toLocalDate(exportedAt))}`}
      detail={`${hasChanges ? 'Changed since then.' : 'No changes since then.'} Your data is in no cloud backup.`}
    />
  );
}

interface BackupFileCardProps {
  isBusy: boolean;
  onImport: () => void;
  /** A further row. */
  children?: ReactNode;
}

export function BackupFileCard({ isBusy, onImport, children }: BackupFileCardProps): ReactNode {
  const exportBackup = useExportBackup();
  return (
    <RowCard>
      <ExportStatusRow />
      <ListRow
        icon={FileUp}
        title="Export backup"
        detail="Save everything as one JSON file"
        onPress={exportBackup}
      />
      <ListRow
        icon={FileDown}
        title="Import backup"
        detail={isBusy ? 'Working…' : `Restore from a file of up to ${MAX_BACKUP_MEGABYTES}\u00A0MB`}
        onPress={onImport}
      />
      {children}
    </RowCard>
  );
}
