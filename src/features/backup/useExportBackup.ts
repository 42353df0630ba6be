import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch } from '../../store/hooks';
import { useConfirm, type Confirmation } from '../../ui/overlays/ConfirmProvider';
import { useToast } from '../../ui/overlays/ToastProvider';
import { useExclusiveTask } from '../../ui/useExclusiveTask';
import { MAX_BACKUP_MEGABYTES } from './backupFormat';
import { exportBackup } from './backupThunks';

const OUTCOME_MESSAGES = {
  saved: 'Backup saved. Keep a copy off this phone.',
  failed: 'The backup was not saved. Check the free storage, or choose another place.',
};

const OVER_LIMIT_CONFIRMATION: Confirmation = {
  title: 'Saved, but too large to import',
  message: `The file holds all your data, but the app imports only up to ${MAX_BACKUP_MEGABYTES}\u00A0MB. For a backup that you can restore, go back to a snapshot from before a large import, or delete what you do not need, and export again.`,
  confirmLabel: 'Snapshots',
  cancelLabel: 'Close',
};

/** Returns a function that exports a backup and reports the outcome. */
export function useExportBackup(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirm();
  const showToast = useToast();
  const { runTask } = useExclusiveTask();

  return () =>
    runTask(async () => {
      const outcome = await dispatch(exportBackup());
      if (outcome === 'savedOverLimit') {
        if (await requestConfirmation(OVER_LIMIT_CONFIRMATION)) navigation.navigate('Backup');
      } else if (outcome !== 'canceled') {
        showToast({ message: OUTCOME_MESSAGES[outcome] });
      }
    });
}
