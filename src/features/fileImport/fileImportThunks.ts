import type { AppThunk } from '../../store/thunk';
import { savePreImportSnapshot } from '../backup/backupThunks';
import type { ImportCommand, ImportRequest } from './fileImportCommands';

export type ImportOutcome =
  { status: 'imported'; recordCount: number } | { status: 'snapshotFailed' | 'commitFailed' };

/** Runs `command` only after a snapshot of the current data is saved. */
export function runImport<Values>(
  command: ImportCommand<Values>,
  request: ImportRequest<Values>,
): AppThunk<Promise<ImportOutcome>> {
  return async (dispatch) => {
    if (!(await dispatch(savePreImportSnapshot()))) return { status: 'snapshotFailed' };
    const outcome = await dispatch(command(request));
    return outcome.isCommitted
      ? { status: 'imported', recordCount: outcome.result }
      : { status: 'commitFailed' };
  };
}
