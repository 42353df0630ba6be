import { groupBy } from '../lib/collections';
import type { Transaction } from './database';
import { findRowsById } from './rowQueries';
import type { Row, Table } from './table';

export interface TableChanges {
  tableKey: string;
  upsertedRows: Row[];
  deletedIds: string[];
}

const LOGGED_ROW_BY_OPERATION = { INSERT: 'NEW', UPDATE: 'NEW', DELETE: 'OLD' };

/**
 * Logs the id of every written row through temporary triggers, which last as long as the connection.
 * Triggers also see foreign key actions, so the store needs no copy of the cascade rules.
 */
export async function createChangeLog(transaction: Transaction, tables: readonly Table[]): Promise<void> {
  await transaction.execute('CREATE TEMP TABLE change_log (table_key TEXT NOT NULL, row_id TEXT NOT NULL)');
  for (const table of tables) {
    for (const [operation, loggedRow] of Object.entries(LOGGED_ROW_BY_OPERATION)) {
      await transaction.execute(
        `CREATE TEMP TRIGGER log_${table.sqlName}_${operation} AFTER ${operation} ON main.${table.sqlName}
         BEGIN INSERT INTO change_log VALUES ('${table.key}', ${loggedRow}.id); END`,
      );
    }
  }
}

/** Returns the current content of the logged rows and empties the log. */
export async function drainChangeLog(
  transaction: Transaction,
  tables: readonly Table[],
): Promise<TableChanges[]> {
  const entries = await transaction.execute('DELETE FROM change_log RETURNING table_key, row_id');
  const entriesByTableKey = groupBy(entries, (entry) => entry.table_key);
  const changes: TableChanges[] = [];

  for (const table of tables) {
    const tableEntries = entriesByTableKey.get(table.key);
    if (!tableEntries) continue;
    const loggedIds = new Set(tableEntries.map((entry) => String(entry.row_id)));
    const upsertedRows = await findRowsById(transaction, table, [...loggedIds]);
    for (const row of upsertedRows) loggedIds.delete(row.id);
    changes.push({ tableKey: table.key, upsertedRows, deletedIds: [...loggedIds] });
  }
  return changes;
}
