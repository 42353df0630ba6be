import type { Transaction } from '../database/database';
import { findRows } from '../database/rowQueries';
import type { Row, Table } from '../database/table';
import { remainingTablesLoaded, type TablesState } from './tablesReducer';
import type { AppThunk } from './thunk';

export async function loadTables(transaction: Transaction, tables: readonly Table[]): Promise<TablesState> {
  // All queries are sent at once, so that SQLite reads one table while the previous one is indexed.
  const entries = await Promise.all(
    tables.map(async (table) => {
      const rowsById = new Map<string, Row>();
      for (const row of await findRows(transaction, table)) rowsById.set(row.id, row);
      return [table.key, rowsById] as const;
    }),
  );
  return Object.fromEntries(entries);
}

/** Resolves when the store holds every table, with the rows of all commands that were queued before. */
export function loadRemainingTables(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, tables }) => {
    const remainingTables = tables.filter(({ key }) => !(key in getState().tables));
    const tablesState = await database.runTransaction((transaction) =>
      loadTables(transaction, remainingTables),
    );
    if (remainingTables.length > 0) dispatch(remainingTablesLoaded(tablesState));
  };
}
