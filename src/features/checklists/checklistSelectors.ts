import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/rootReducer';
import { createTableSelectors } from '../../store/tableSelectors';
import { compareSortOrder } from './checklist';
import { checklistItemTable, checklistRunTable, checklistTable } from './checklistsTables';

const checklistSelectors = createTableSelectors(checklistTable);
const selectChecklistIdArgument = (_state: RootState, checklistId: string): string => checklistId;

export const selectChecklistById = checklistSelectors.selectById;
export const selectChecklists = createSelector([checklistSelectors.selectAll], (checklists) =>
  [...checklists].sort(compareSortOrder),
);

export const selectChecklistItems = createSelector(
  [createTableSelectors(checklistItemTable).selectAll, selectChecklistIdArgument],
  (items, checklistId) => items.filter((item) => item.checklistId === checklistId).sort(compareSortOrder),
);

/** Newest first. */
export const selectChecklistRuns = createSelector(
  [createTableSelectors(checklistRunTable).selectAll, selectChecklistIdArgument],
  (runs, checklistId) =>
    runs
      .filter((run) => run.checklistId === checklistId)
      .map((run) => ({ run, time: Date.parse(run.completedAt) }))
      .sort((left, right) => right.time - left.time)
      .map(({ run }) => run),
);
