import type { TableChanges } from '../database/changeLog';
import type { Transaction } from '../database/database';
import { commandFailed } from './sessionSlice';
import type { CommitEvent } from './tablesReducer';
import type { AppThunk } from './thunk';

export type CommandOutcome<Result> = { isCommitted: true; result: Result } | { isCommitted: false };

/**
 * Runs `operation` in a transaction, then dispatches its `committedChanges` as an `eventType` event.
 * The thunk never rejects: a failure rolls back and dispatches `commandFailed`, which shows a toast.
 */
export function commitTransaction<Result>(
  eventType: string,
  operation: (transaction: Transaction) => Promise<{ result: Result; committedChanges: TableChanges[] }>,
): AppThunk<Promise<CommandOutcome<Result>>> {
  return (dispatch, _getState, { database }) =>
    database.runTransaction(operation).then(
      ({ result, committedChanges }): CommandOutcome<Result> => {
        dispatch({ type: eventType, committedChanges } satisfies CommitEvent);
        return { isCommitted: true, result };
      },
      (error: unknown): CommandOutcome<Result> => {
        dispatch(commandFailed({ eventType, message: String(error) }));
        return { isCommitted: false };
      },
    );
}
