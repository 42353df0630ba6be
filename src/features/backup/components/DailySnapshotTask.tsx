import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { useIsInForeground } from '../../../store/useIsInForeground';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { useExclusiveTask } from '../../../ui/useExclusiveTask';
import { selectBackupStatus, selectIsDailySnapshotDue } from '../backupSelectors';
import { saveDailySnapshotIfDue } from '../backupThunks';

/** Serializing blocks the JavaScript thread, so it waits for a pause in the user's changes. */
const IDLE_TIMEOUT_MS = 30_000;

const FAILURE_MESSAGE = 'Today’s snapshot could not be saved. Check that the phone has free storage.';

/** Saves the daily snapshot after a pause in the changes, or when the app leaves the foreground. */
export function DailySnapshotTask(): null {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isInForeground = useIsInForeground();
  const { runTask } = useExclusiveTask();
  const dueRevision = useAppSelector((state) =>
    selectIsDailySnapshotDue(state) ? selectBackupStatus(state).revision : null,
  );

  useEffect(() => {
    if (dueRevision === null) return undefined;

    function saveSnapshot(): void {
      runTask(async () => {
        if (!(await dispatch(saveDailySnapshotIfDue()))) showToast({ message: FAILURE_MESSAGE });
      });
    }

    if (isInForeground) {
      const timer = setTimeout(saveSnapshot, IDLE_TIMEOUT_MS);
      return () => clearTimeout(timer);
    }
    // Timers do not fire in the background.
    saveSnapshot();
    return undefined;
  }, [dispatch, showToast, runTask, dueRevision, isInForeground]);

  return null;
}
