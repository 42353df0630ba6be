import { useState, type ReactNode } from 'react';
import { useAppDispatch } from '../../../store/hooks';
import { useToast } from '../../../ui/overlays/ToastProvider';
import { useExclusiveTask } from '../../../ui/useExclusiveTask';
import type { Backup } from '../backupFormat';
import { loadSnapshot, pickBackup, restoreBackup } from '../backupThunks';
import type { ParseBackupResult } from '../parseBackup';
import type { Snapshot } from '../snapshot';
import { RestoreErrorDialog } from './RestoreErrorDialog';
import { RestoreSheet } from './RestoreSheet';

const SNAPSHOT_FAILED_MESSAGE =
  'A snapshot of your current data could not be saved, so the restore did not start. Free some storage and try again.';

type RestoreStep =
  | { name: 'idle' }
  | { name: 'confirm'; backup: Backup; snapshot?: Snapshot }
  | { name: 'error'; message: string };

interface RestoreFlow {
  /** True while a file is picked, read or restored. */
  isBusy: boolean;
  openBackupFile: () => Promise<void>;
  openSnapshot: (snapshot: Snapshot) => Promise<void>;
  /** The sheet or dialog of the current step, which the caller renders. */
  overlay: ReactNode;
}

/** Reads a backup, asks for confirmation and restores it. */
export function useRestoreFlow(): RestoreFlow {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { isRunning, runTask } = useExclusiveTask();
  const [step, setStep] = useState<RestoreStep>({ name: 'idle' });

  function showResult(result: ParseBackupResult | null, snapshot?: Snapshot): void {
    if (result?.records) setStep({ name: 'confirm', backup: result, snapshot });
    else if (result) setStep({ name: 'error', message: result.errorMessage });
  }

  async function applyBackup(backup: Backup, snapshot?: Snapshot): Promise<void> {
    const outcome = await dispatch(restoreBackup(backup, snapshot));
    setStep(
      outcome === 'snapshotFailed' ? { name: 'error', message: SNAPSHOT_FAILED_MESSAGE } : { name: 'idle' },
    );
    if (outcome === 'restored') showToast({ message: snapshot ? 'Snapshot restored' : 'Backup restored' });
  }

  function closeOverlay(): void {
    if (!isRunning) setStep({ name: 'idle' });
  }

  return {
    isBusy: isRunning,
    openBackupFile: () => runTask(async () => showResult(await dispatch(pickBackup()))),
    openSnapshot: (snapshot) =>
      runTask(async () => showResult(await dispatch(loadSnapshot(snapshot)), snapshot)),
    overlay: (
      <>
        {step.name === 'confirm' && (
          <RestoreSheet
            backup={step.backup}
            sourceName={step.snapshot ? 'Snapshot' : 'Backup'}
            isRestoring={isRunning}
            onConfirm={() => runTask(() => applyBackup(step.backup, step.snapshot))}
            onClose={closeOverlay}
          />
        )}
        {step.name === 'error' && <RestoreErrorDialog message={step.message} onClose={closeOverlay} />}
      </>
    ),
  };
}
