import { drainChangeLog } from '../database/changeLog';
import type { Transaction } from '../database/database';
import type { Table } from '../database/table';
import { toLocalDate, type LocalDate } from '../lib/localDate';
import { commitTransaction, type CommandOutcome } from './commitTransaction';
import type { AppThunk } from './thunk';

export interface CommandContext {
  transaction: Transaction;
  tables: readonly Table[];
  createId: () => string;
  /** ISO 8601 time at which the command was dispatched. */
  timestamp: string;
  currentDate: LocalDate;
}

/**
 * Defines a user command: one thunk, one transaction, and one `eventType` event with the committed rows.
 * `handler` reads through its transaction, because the store lags behind commands that are still queued.
 */
export function createCommand<Argument = void, Result = void>(
  eventType: string,
  handler: (context: CommandContext, argument: Argument) => Promise<Result>,
): (argument: Argument) => AppThunk<Promise<CommandOutcome<Result>>> {
  return (argument) =>
    (dispatch, _getState, { tables, dependencies }) => {
      const now = dependencies.clock.getNow();
      const context = {
        tables,
        createId: dependencies.createId,
        timestamp: now.toISOString(),
        currentDate: toLocalDate(now),
      };

      return dispatch(
        commitTransaction(eventType, async (transaction) => {
          const result = await handler({ ...context, transaction }, argument);
          return { result, committedChanges: await drainChangeLog(transaction, tables) };
        }),
      );
    };
}
