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

const TOO_LARGE_CONFIRMATION: Confirmation = {
  title: 'No backup was saved',
  message: `Your data is over ${MAX_BACKUP_MEGABYTES} MB, so the app could not import this backup again. Delete what you do not need, or go back to a snapshot from before a large import.`,
  confirmLabel: 'Snapshots',
  cancelLabel: 'Close',
};

/** Returns a function that exports a backup and reports the outcome. */
export function useExportBackup(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { runTask } = useExclusiveTask();

  return () =>
    runTask(async () => {
      const outcome = await dispatch(exportBackup());
      if (outcome === 'tooLarge') {
        if (await confirm(TOO_LARGE_CONFIRMATION)) navigation.navigate('Backup');
      } else if (outcome !== 'canceled') {
        showToast({ message: OUTCOME_MESSAGES[outcome] });
      }
    });
}
