import type { ReactNode } from 'react';
import { Button, ButtonRow } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { Sheet } from '../../../ui/overlays/Sheet';
import { useFormatter } from '../../../ui/useFormatter';
import type { Backup } from '../backupFormat';
import { CountComparison } from './CountComparison';

interface RestoreSheetProps {
  backup: Backup;
  sourceName: 'Backup' | 'Snapshot';
  isRestoring: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

export function RestoreSheet({
  backup,
  sourceName,
  isRestoring,
  onConfirm,
  onClose,
}: RestoreSheetProps): ReactNode {
  const { formatDateTime } = useFormatter();
  return (
    <Sheet
      title="Replace your data?"
      subtitle={`${sourceName} from ${formatDateTime(backup.exportedAt)}`}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label="Cancel" variant="secondary" isDisabled={isRestoring} onPress={onClose} />
          <Button
            label={isRestoring ? 'Replacing…' : 'Replace'}
            variant="danger"
            isDisabled={isRestoring}
            onPress={onConfirm}
          />
        </ButtonRow>
      }
    >
      <CountComparison records={backup.records} sourceName={sourceName} />
      <Notice message="What you have now is saved as a snapshot first, so you can go back. Checklist ticks are cleared, and the level keeps this phone’s calibration." />
    </Sheet>
  );
}
