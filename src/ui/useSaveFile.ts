import type { TextFile } from '../platform/FileTransfer';
import { useDependencies } from '../store/useDependencies';
import { useToast } from './overlays/ToastProvider';
import { useExclusiveTask } from './useExclusiveTask';

/** Returns a function that saves `file` and reports the outcome in a toast. Calls are ignored while one is pending. */
export function useSaveFile(): (file: TextFile, successMessage: string) => Promise<void> {
  const { fileTransfer } = useDependencies();
  const showToast = useToast();
  const { runTask } = useExclusiveTask();

  return (file, successMessage) =>
    runTask(async () => {
      try {
        if ((await fileTransfer.saveFile(file)) === 'saved') showToast({ message: successMessage });
      } catch {
        showToast({ message: 'The file was not saved. Check the free space and try again.' });
      }
    });
}
