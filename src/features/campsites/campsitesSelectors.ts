import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/rootReducer';
import { createTableSelectors } from '../../store/tableSelectors';
import { campsiteTable, visitTable } from './campsitesTables';
import { compareVisits, type Visit } from './visit';

export const { selectAll: selectCampsites, selectById: selectCampsiteById } =
  createTableSelectors(campsiteTable);

const { selectAll: selectVisits } = createTableSelectors(visitTable);

const selectOpenVisits = createSelector([selectVisits], (visits) =>
  visits.filter((visit) => visit.isOpen).sort(compareVisits),
);

/** The newest open visit. */
export function selectOpenVisit(state: RootState): Visit | undefined {
  return selectOpenVisits(state)[0];
}
