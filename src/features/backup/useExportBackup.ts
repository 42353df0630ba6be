import { useAppDispatch } from '../../store/hooks';
import { useToast } from '../../ui/overlays/ToastProvider';
import { useExclusiveTask } from '../../ui/useExclusiveTask';
import { exportBackup } from './backupThunks';

const OUTCOME_MESSAGES = {
  saved: 'Backup saved. Keep a copy off this phone.',
  failed: 'The backup was not saved. Check the free storage, or choose another place.',
};

/** Returns a function that exports a backup and reports the outcome. */
export function useExportBackup(): () => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { runTask } = useExclusiveTask();

  return () =>
    runTask(async () => {
      const outcome = await dispatch(exportBackup());
      if (outcome !== 'canceled') showToast({ message: OUTCOME_MESSAGES[outcome] });
    });
}
