import { findRows, upsertRows } from '../../database/rowQueries';
import type { Row, Table } from '../../database/table';
import { createCommand, type CommandOutcome } from '../../store/createCommand';
import type { AppThunk } from '../../store/thunk';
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

function createImportCommand<Values, TableRow extends Row & Values>(
  format: ImportFormat<Values>,
  table: Table<TableRow>,
  createRow: (values: Values, id: string, timestamp: string) => NoInfer<TableRow>,
): ImportCommand<Values> {
  return createCommand(
    `fileImport/${format.kind}Imported`,
    async ({ transaction, createId, timestamp }, { records, onProgress }: ImportRequest<Values>) => {
      // The review can be stale: another import may have committed since it was shown.
      const isDuplicate = createDuplicatePredicate(format, await findRows(transaction, table));
      const newRecords = records.filter((record) => !isDuplicate(record));
      for (let startIndex = 0; startIndex < newRecords.length; startIndex += BATCH_SIZE) {
        const batch = newRecords.slice(startIndex, startIndex + BATCH_SIZE);
        await upsertRows(
          transaction,
          table,
          batch.map((values) => createRow(values, createId(), timestamp)),
        );
        onProgress((startIndex + batch.length) / newRecords.length);
      }
      return newRecords.length;
    },
  );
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
