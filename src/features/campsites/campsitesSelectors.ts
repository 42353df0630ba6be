import { createSelector } from '@reduxjs/toolkit';
import { selectLastFix } from '../../store/position';
import type { RootState } from '../../store/rootReducer';
import { selectCurrentDate } from '../../store/sessionSlice';
import { createTableSelectors } from '../../store/tableSelectors';
import { campsiteTable, visitTable } from './campsitesTables';
import { countTotalNights, getOpenVisitStatus, type OpenVisitStatus } from './openVisit';
import { compareVisits, groupVisitsByCampsite, type Visit } from './visit';

const NO_VISITS: readonly Visit[] = [];

export const {
  selectAll: selectCampsites,
  selectById: selectCampsiteById,
  selectMap: selectCampsiteMap,
} = createTableSelectors(campsiteTable);

const { selectAll: selectVisits } = createTableSelectors(visitTable);

export const selectVisitsByCampsiteId = createSelector([selectVisits], groupVisitsByCampsite);

/** Newest first. */
export function selectCampsiteVisits(state: RootState, campsiteId: string): readonly Visit[] {
  return selectVisitsByCampsiteId(state).get(campsiteId) ?? NO_VISITS;
}

const selectOpenVisits = createSelector([selectVisits], (visits) =>
  visits.filter((visit) => visit.isOpen).sort(compareVisits),
);

/** The newest open visit. */
export function selectOpenVisit(state: RootState): Visit | undefined {
  return selectOpenVisits(state)[0];
}

/** Newest first. */
export const selectOpenVisitStatuses = createSelector(
  [selectOpenVisits, selectVisits, selectCampsiteMap, selectLastFix, selectCurrentDate],
  (openVisits, visits, campsitesById, lastFix, currentDate) =>
    openVisits.map((visit) =>
      getOpenVisitStatus(visit, {
        campsite: campsitesById.get(visit.campsiteId)!,
        visits,
        lastFix,
        currentDate,
      }),
    ),
);

export function selectOpenVisitStatus(state: RootState, visitId: string): OpenVisitStatus | undefined {
  return selectOpenVisitStatuses(state).find(({ visit }) => visit.id === visitId);
}

export function selectActiveVisitStatus(state: RootState, campsiteId: string): OpenVisitStatus | undefined {
  return selectOpenVisitStatuses(state).find(
    (status) => status.campsite.id === campsiteId && status.state === 'active',
  );
}

export const selectTotalNightCount = createSelector(
  [selectVisits, selectOpenVisitStatuses],
  countTotalNights,
);
