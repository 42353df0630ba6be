import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { TableChanges } from '../database/changeLog';
import type { Row } from '../database/table';

/** Rows by id, by table key. A Map copies faster than an object with thousands of keys. */
export type TablesState = Readonly<Record<string, ReadonlyMap<string, Row>>>;

/** The event that a command dispatches after its transaction has committed. */
export interface CommitEvent extends UnknownAction {
  committedChanges: TableChanges[];
}

export const remainingTablesLoaded = createAction<TablesState>('tables/remainingTablesLoaded');

function isCommitEvent(action: UnknownAction): action is CommitEvent {
  return 'committedChanges' in action;
}

/** Mirrors SQLite. Unchanged rows and tables keep their identity. */
export function tablesReducer(state: TablesState = {}, action: UnknownAction): TablesState {
  if (remainingTablesLoaded.match(action)) return { ...state, ...action.payload };
  if (!isCommitEvent(action)) return state;

  const nextState = { ...state };
  for (const { tableKey, upsertedRows, deletedIds } of action.committedChanges) {
    // A table that loads later includes these changes.
    if (!(tableKey in state)) continue;
    const rowsById = new Map(state[tableKey]);
    for (const id of deletedIds) rowsById.delete(id);
    for (const row of upsertedRows) rowsById.set(row.id, row);
    nextState[tableKey] = rowsById;
  }
  return nextState;
}
