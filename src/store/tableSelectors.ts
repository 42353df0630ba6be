import { createSelector } from '@reduxjs/toolkit';
import type { Row, Table } from '../database/table';
import { SINGLETON_ID } from '../lib/fieldSchemas';
import type { RootState } from './rootReducer';

interface TableSelectors<TableRow> {
  selectMap: (state: RootState) => ReadonlyMap<string, TableRow>;
  /** The order of the rows is unspecified. */
  selectAll: (state: RootState) => readonly TableRow[];
  selectById: (state: RootState, id: string) => TableRow | undefined;
}

/** Throws a RangeError if `tableKey` is not loaded, so that no caller reads such a table as empty. */
export function selectRowsById(state: RootState, tableKey: string): ReadonlyMap<string, Row> {
  const rowsById = state.tables[tableKey];
  if (!rowsById) throw new RangeError(`Table ${tableKey} is not loaded; check selectHasAllTables first`);
  return rowsById;
}

export function createTableSelectors<TableRow extends Row>(table: Table<TableRow>): TableSelectors<TableRow> {
  function selectMap(state: RootState): ReadonlyMap<string, TableRow> {
    return selectRowsById(state, table.key) as ReadonlyMap<string, TableRow>;
  }

  return {
    selectMap,
    selectAll: createSelector([selectMap], (rowsById) => Array.from(rowsById.values())),
    selectById: (state, id) => selectMap(state).get(id),
  };
}

export function createSingletonSelector<TableRow extends Row>(
  table: Table<TableRow>,
): (state: RootState) => TableRow | undefined {
  const { selectById } = createTableSelectors(table);
  return (state) => selectById(state, SINGLETON_ID);
}
