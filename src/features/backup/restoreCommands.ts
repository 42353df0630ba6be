import type { TableChanges } from '../../database/changeLog';
import { groupBy } from '../../lib/collections';
import { commitTransaction, type CommandOutcome } from '../../store/commitTransaction';
import { selectRowsById } from '../../store/tableSelectors';
import type { AppThunk } from '../../store/thunk';
import type { BackupRecords } from './backupFormat';
import type { RestoredFile } from './backupRepository';
import { getReplacedTables, replaceRecords } from './restoreRepository';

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
export function replaceAllData(
  records: BackupRecords,
  sourceFile?: RestoredFile,
): AppThunk<Promise<CommandOutcome<void>>> {
  return (dispatch, getState, { tables }) =>
    dispatch(
      commitTransaction('backup/dataReplaced', async (transaction) => {
        const loggedChanges = await replaceRecords(transaction, tables, records, sourceFile);
        const replacements = getReplacedTables(tables, records).map(({ key }) => ({
          tableKey: key,
          deletedIds: Array.from(selectRowsById(getState(), key).keys()),
          upsertedRows: [...(records[key] ?? [])],
        }));
        return { result: undefined, committedChanges: mergeChanges([...replacements, ...loggedChanges]) };
      }),
    );
}
