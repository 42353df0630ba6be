import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { Button, ButtonRow } from '../../../ui/Button';
import { Notice } from '../../../ui/Notice';
import { dismissExportReminder } from '../backupCommands';
import { selectIsExportReminderDue } from '../backupSelectors';
import { useExportBackup } from '../useExportBackup';

export function ExportReminder(): ReactNode {
  const dispatch = useAppDispatch();
  const exportBackup = useExportBackup();
  if (!useAppSelector(selectIsExportReminderDue)) return null;

  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      message="No backup in 30 days. Your changes are only on this phone."
    >
      <ButtonRow>
        <Button label="Not now" variant="text" onPress={() => dispatch(dismissExportReminder())} />
        <Button label="Export backup" variant="secondary" onPress={exportBackup} />
      </ButtonRow>
    </Notice>
  );
}
