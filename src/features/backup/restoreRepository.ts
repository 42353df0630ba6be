import { drainChangeLog, type TableChanges } from '../../database/changeLog';
import type { Transaction } from '../../database/database';
import { upsertRows } from '../../database/rowQueries';
import type { Table } from '../../database/table';
import { runWithoutChangeLog } from '../../database/runWithoutChangeLog';
import { clearAllChecks, insertMissingDepartureChecklist } from '../checklists/checklistRepository';
import { getRestoredTables, type BackupRecords } from './backupFormat';
import { incrementRevision, recordRestoredFile, type RestoredFile } from './backupRepository';

/** The stored settings stay when `records` has none. */
export function getReplacedTables(tables: readonly Table[], records: BackupRecords): Table[] {
  return getRestoredTables(tables).filter(({ key }) => key !== 'settings' || records.settings?.length);
}

/**
 * Replaces the user's data with `records`, and returns the rows that it wrote in addition to them.
 * `sourceFile` is undefined when `records` come from a snapshot.
 */
export async function replaceRecords(
  transaction: Transaction,
  tables: readonly Table[],
  records: BackupRecords,
  sourceFile?: RestoredFile,
): Promise<TableChanges[]> {
  const replacedTables = getReplacedTables(tables, records);

  // Checklist items can reference a Departure list that is inserted after them.
  await transaction.execute('PRAGMA defer_foreign_keys = ON');
  await runWithoutChangeLog(transaction, async () => {
    for (const table of [...replacedTables].reverse())
      await transaction.execute(`DELETE FROM ${table.sqlName}`);
    for (const table of replacedTables) await upsertRows(transaction, table, records[table.key] ?? []);
  });
  await incrementRevision(transaction);
  await insertMissingDepartureChecklist(transaction);
  await clearAllChecks(transaction);
  if (sourceFile) await recordRestoredFile(transaction, sourceFile);
  return drainChangeLog(transaction, tables);
}
