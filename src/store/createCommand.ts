import { drainChangeLog } from '../database/changeLog';
import type { Transaction } from '../database/database';
import type { Table } from '../database/table';
import { toLocalDate, type LocalDate } from '../lib/localDate';
import { commandFailed } from './sessionSlice';
import type { CommitEvent } from './tablesReducer';
import type { AppThunk } from './thunk';

export interface CommandContext {
  transaction: Transaction;
  tables: readonly Table[];
  createId: () => string;
  /** ISO 8601 time at which the command was dispatched. */
  timestamp: string;
  currentDate: LocalDate;
}

export type CommandOutcome<Result> = { isCommitted: true; result: Result } | { isCommitted: false };

/**
 * Defines a user command: one thunk, one transaction, and one `eventType` event with the committed rows.
 * `handler` reads through its transaction, because the store lags behind commands that are still queued.
 * The thunk never rejects: a failure rolls back and dispatches `commandFailed`, which shows a toast.
 */
export function createCommand<Argument = void, Result = void>(
  eventType: string,
  handler: (context: CommandContext, argument: Argument) => Promise<Result>,
): (argument: Argument) => AppThunk<Promise<CommandOutcome<Result>>> {
  return (argument) =>
    (dispatch, _getState, { database, tables, dependencies }) => {
      const now = dependencies.clock.getNow();
      const context = {
        tables,
        createId: dependencies.createId,
        timestamp: now.toISOString(),
        currentDate: toLocalDate(now),
      };

      return database
        .runTransaction(async (transaction) => {
          const result = await handler({ ...context, transaction }, argument);
          return { result, committedChanges: await drainChangeLog(transaction, tables) };
        })
        .then(
          ({ result, committedChanges }): CommandOutcome<Result> => {
            dispatch({ type: eventType, committedChanges } satisfies CommitEvent);
            return { isCommitted: true, result };
          },
          (error: unknown): CommandOutcome<Result> => {
            dispatch(commandFailed({ eventType, message: String(error) }));
            return { isCommitted: false };
          },
        );
    };
}
