import type { TableChanges } from '../../database/changeLog';
import { groupBy } from '../../lib/collections';
import type { CommandOutcome } from '../../store/createCommand';
import { commandFailed } from '../../store/sessionSlice';
import type { CommitEvent } from '../../store/tablesReducer';
import type { AppThunk } from '../../store/thunk';
import type { BackupRecords } from './backupFormat';
import { getReplacedTables, replaceRecords } from './restoreRepository';

const EVENT_TYPE = 'backup/dataReplaced';

/** A commit event has one entry per table, in which a later row overrides an earlier one. */
function mergeChanges(changes: TableChanges[]): TableChanges[] {
  return Array.from(
    groupBy(changes, (change) => change.tableKey),
    ([tableKey, tableChanges]) => ({
      tableKey,
      deletedIds: tableChanges.flatMap((change) => change.deletedIds),
      upsertedRows: tableChanges.flatMap((change) => change.upsertedRows),
    }),
  );
}

/**
 * Dispatch it through `restoreBackup`, which saves a snapshot first. It passes `records` to the store
 * directly: `createCommand` would log each row and read it back, which triples the duration.
 */
export function replaceAllData(records: BackupRecords): AppThunk<Promise<CommandOutcome<void>>> {
  return (dispatch, getState, { database, tables }) =>
    database
      .runTransaction((transaction) => replaceRecords(transaction, tables, records))
      .then(
        (loggedChanges): CommandOutcome<void> => {
          const replacements = getReplacedTables(tables, records).map(({ key }) => ({
            tableKey: key,
            deletedIds: Array.from(getState().tables[key]?.keys() ?? []),
            upsertedRows: [...(records[key] ?? [])],
          }));
          const committedChanges = mergeChanges([...replacements, ...loggedChanges]);
          dispatch({ type: EVENT_TYPE, committedChanges } satisfies CommitEvent);
          return { isCommitted: true, result: undefined };
        },
        (error: unknown): CommandOutcome<void> => {
          dispatch(commandFailed({ eventType: EVENT_TYPE, message: String(error) }));
          return { isCommitted: false };
        },
      );
}
