import { drainChangeLog } from '../../database/changeLog';
import { upsertRows } from '../../database/rowQueries';
import { runWithoutChangeLog } from '../../database/runWithoutChangeLog';
import type { Row, Table } from '../../database/table';
import { commitTransaction, type CommandOutcome } from '../../store/commitTransaction';
import { createTableSelectors } from '../../store/tableSelectors';
import type { AppThunk } from '../../store/thunk';
import { incrementRevision } from '../backup/backupRepository';
import { campsiteTable } from '../campsites/campsitesTables';
import { itemTable } from '../inventory/inventoryTables';
import { createDuplicatePredicate } from './duplicates';
import type { ImportFormat } from './importFormat';
import { ITEM_FORMAT } from './itemFormat';
import { CAMPSITE_FORMAT } from './campsiteFormat';

const BATCH_SIZE = 500;

export interface ImportRequest<Values> {
  records: readonly Values[];
  onProgress: (fraction: number) => void;
}

/** Its result is the number of added records. */
export type ImportCommand<Values> = (
  request: ImportRequest<Values>,
) => AppThunk<Promise<CommandOutcome<number>>>;

/** The command passes its rows to the store directly: `createCommand` would log each row and read it back. */
function createImportCommand<Values, TableRow extends Row & Values>(
  format: ImportFormat<Values>,
  table: Table<TableRow>,
  createRow: (values: Values, id: string, timestamp: string) => NoInfer<TableRow>,
): ImportCommand<Values> {
  const { selectAll } = createTableSelectors(table);
  return ({ records, onProgress }) =>
    (dispatch, getState, { dependencies, tables }) => {
      const timestamp = dependencies.clock.getNow().toISOString();
      return dispatch(
        commitTransaction(`fileImport/${format.kind}Imported`, async (transaction) => {
          // The review can be stale. Here, the store has the rows of every command queued earlier.
          const isDuplicate = createDuplicatePredicate(format, selectAll(getState()));
          const rows = records
            .filter((record) => !isDuplicate(record))
            .map((values) => createRow(values, dependencies.createId(), timestamp));
          await runWithoutChangeLog(transaction, async () => {
            for (let startIndex = 0; startIndex < rows.length; startIndex += BATCH_SIZE) {
              const batch = rows.slice(startIndex, startIndex + BATCH_SIZE);
              await upsertRows(transaction, table, batch);
              onProgress((startIndex + batch.length) / rows.length);
            }
          });
          await incrementRevision(transaction);
          const loggedChanges = await drainChangeLog(transaction, tables);
          return {
            result: rows.length,
            committedChanges: [{ tableKey: table.key, upsertedRows: rows, deletedIds: [] }, ...loggedChanges],
          };
        }),
      );
    };
}

export const importCampsites = createImportCommand(
  CAMPSITE_FORMAT,
  campsiteTable,
  (values, id, timestamp) => ({
    ...values,
    id,
    createdAt: timestamp,
  }),
);

export const importItems = createImportCommand(ITEM_FORMAT, itemTable, (values, id, timestamp) => ({
  ...values,
  id,
  createdAt: timestamp,
  updatedAt: timestamp,
}));
