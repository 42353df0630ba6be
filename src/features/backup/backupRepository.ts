import type { Transaction } from '../../database/database';
import { findRows, getRow, updateRow, upsertRows } from '../../database/rowQueries';
import type { Table } from '../../database/table';
import { SINGLETON_ID } from '../../lib/fieldSchemas';
import type { LocalDate } from '../../lib/localDate';
import { createExportedFields, createInitialBackupStatus, isBeforeLastExport } from './backupStatus';
import { backupStatusTable } from './backupTables';

export async function insertMissingBackupStatus(
  transaction: Transaction,
  currentDate: LocalDate,
): Promise<void> {
  const storedRows = await findRows(transaction, backupStatusTable);
  if (storedRows.length === 0)
    await upsertRows(transaction, backupStatusTable, [createInitialBackupStatus(currentDate)]);
}

/**
 * Increments `revision` inside each command that writes the user's data. The increment is itself logged in
 * `change_log`, which limits it to once per command.
 */
export async function createRevisionTrigger(
  transaction: Transaction,
  tables: readonly Table[],
): Promise<void> {
  const deviceLocalKeys = tables.filter((table) => table.isDeviceLocal).map((table) => `'${table.key}'`);
  await transaction.execute(
    `CREATE TEMP TRIGGER increment_revision AFTER INSERT ON change_log
     WHEN NEW.table_key NOT IN (${deviceLocalKeys.join(', ')})
       AND NOT EXISTS (SELECT 1 FROM change_log WHERE table_key = '${backupStatusTable.key}')
     BEGIN UPDATE backup_status SET revision = revision + 1; END`,
  );
}

/** Call it after `runWithoutChangeLog`, whose writes the revision trigger does not see. */
export async function incrementRevision(transaction: Transaction): Promise<void> {
  await transaction.execute('UPDATE backup_status SET revision = revision + 1');
}

export interface RestoredFile {
  exportedAt: string;
  restoreDate: LocalDate;
}

/** Records a restored file as the last export, unless this installation has exported a later one. */
export async function recordRestoredFile(
  transaction: Transaction,
  { exportedAt, restoreDate }: RestoredFile,
): Promise<void> {
  const status = await getRow(transaction, backupStatusTable, SINGLETON_ID);
  if (isBeforeLastExport(status, exportedAt)) return;
  const fields = createExportedFields(status.revision, exportedAt, restoreDate);
  await updateRow(transaction, backupStatusTable, SINGLETON_ID, fields);
}
