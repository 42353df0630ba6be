import type { SqlValue } from '../platform/SqlConnection';
import type { Transaction } from './database';
import type { Row, Table } from './table';

/** Below SQLITE_MAX_VARIABLE_NUMBER, which is 32,766. */
const MAX_PARAMETER_COUNT = 8000;

/** Its one parameter is a JSON array of ids. */
export const ID_LIST_CONDITION = 'id IN (SELECT value FROM json_each(?))';

function getSqlValue(row: object, fieldName: string): SqlValue {
  const value = (row as Record<string, SqlValue | boolean>)[fieldName];
  if (value === undefined) throw new TypeError(`Row has no value for field ${fieldName}`);
  return typeof value === 'boolean' ? Number(value) : value;
}

/** `clauses` is the SQL after the table name, with `?` for each value: `WHERE task_id = ? LIMIT 1`. */
export async function findRows<TableRow extends Row>(
  transaction: Transaction,
  table: Table<TableRow>,
  clauses = '',
  parameters: SqlValue[] = [],
): Promise<TableRow[]> {
  const fieldList = table.columns.map(({ sqlName, fieldName }) => `'${fieldName}', ${sqlName}`).join(', ');
  // One JSON text crosses from SQLite to JavaScript faster than a value for each cell.
  const [result] = await transaction.execute(
    `SELECT json_group_array(json_object(${fieldList})) AS json FROM (SELECT * FROM ${table.sqlName} ${clauses})`,
    parameters,
  );
  const rows: Record<string, unknown>[] = JSON.parse(String(result!.json));
  for (const { fieldName } of table.columns.filter((column) => column.isBoolean)) {
    for (const row of rows) row[fieldName] = row[fieldName] === 1;
  }
  // STRICT tables and CHECK constraints guarantee the types, so rows are not parsed again.
  return rows as unknown as TableRow[];
}

export function findRowsById<TableRow extends Row>(
  transaction: Transaction,
  table: Table<TableRow>,
  ids: readonly string[],
): Promise<TableRow[]> {
  return findRows(transaction, table, `WHERE ${ID_LIST_CONDITION}`, [JSON.stringify(ids)]);
}

export async function getRow<TableRow extends Row>(
  transaction: Transaction,
  table: Table<TableRow>,
  id: string,
): Promise<TableRow> {
  const [row] = await findRows(transaction, table, 'WHERE id = ?', [id]);
  if (!row) throw new RangeError(`Table ${table.sqlName} has no row with id ${id}`);
  return row;
}

/** Inserts `rows`, updating in place those whose id exists. Child rows are kept. */
export async function upsertRows<TableRow extends Row>(
  transaction: Transaction,
  table: Table<TableRow>,
  rows: readonly NoInfer<TableRow>[],
): Promise<void> {
  const columnNames = table.columns.map((column) => column.sqlName);
  const placeholders = `(${columnNames.map(() => '?').join(', ')})`;
  const assignments = columnNames.filter((name) => name !== 'id').map((name) => `${name} = excluded.${name}`);
  const batchSize = Math.floor(MAX_PARAMETER_COUNT / columnNames.length);

  for (let startIndex = 0; startIndex < rows.length; startIndex += batchSize) {
    const batch = rows.slice(startIndex, startIndex + batchSize);
    await transaction.execute(
      `INSERT INTO ${table.sqlName} (${columnNames.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}
       ON CONFLICT (id) DO UPDATE SET ${assignments.join(', ')}`,
      batch.flatMap((row) => table.columns.map((column) => getSqlValue(row, column.fieldName))),
    );
  }
}

/** Sets the fields that `changes` holds, at least one, and leaves the others. */
export async function updateRow<TableRow extends Row>(
  transaction: Transaction,
  table: Table<TableRow>,
  id: string,
  changes: Partial<Omit<NoInfer<TableRow>, 'id'>>,
): Promise<void> {
  const columns = table.columns.filter((column) => column.fieldName in changes);
  const updatedRows = await transaction.execute(
    `UPDATE ${table.sqlName} SET ${columns.map((column) => `${column.sqlName} = ?`).join(', ')} WHERE id = ? RETURNING id`,
    [...columns.map((column) => getSqlValue(changes, column.fieldName)), id],
  );
  if (updatedRows.length === 0) throw new RangeError(`Table ${table.sqlName} has no row with id ${id}`);
}

export async function deleteRows(
  transaction: Transaction,
  table: Table,
  ids: readonly string[],
): Promise<void> {
  await transaction.execute(`DELETE FROM ${table.sqlName} WHERE ${ID_LIST_CONDITION}`, [JSON.stringify(ids)]);
}
