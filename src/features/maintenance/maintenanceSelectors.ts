import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/rootReducer';
import { selectCurrentDate } from '../../store/sessionSlice';
import { createTableSelectors } from '../../store/tableSelectors';
import { selectItemMap } from '../inventory/inventorySelectors';
import { selectDistanceUnit, selectDueSoonDays } from '../settings/settingsSelectors';
import { selectVehicleMap } from '../vehicles/vehiclesSelectors';
import { taskSpareTable } from './maintenanceTables';
import { selectCurrentMeters } from './meterSelectors';
import { selectRecordsByTaskId, selectTasks } from './taskSelectors';
import { compareSummaries, type TaskSummary } from './taskSummary';
import { getCachedSummary } from './taskSummaryCache';

export const { selectAll: selectTaskSpares } = createTableSelectors(taskSpareTable);

export const selectStatusContext = createSelector(
  [selectCurrentDate, selectDueSoonDays, selectDistanceUnit],
  (currentDate, dueSoonDays, distanceUnit) => ({ currentDate, dueSoonDays, distanceUnit }),
);

/** Unsorted. Includes the tasks of archived vehicles. */
const selectAllSummaries = createSelector(
  [selectTasks, selectVehicleMap, selectRecordsByTaskId, selectCurrentMeters, selectStatusContext],
  (tasks, vehiclesById, recordsByTaskId, currentMeters, context) =>
    tasks.map((task) => {
      const vehicle = task.vehicleId === null ? null : (vehiclesById.get(task.vehicleId) ?? null);
      const currentMeter = vehicle && (currentMeters.get(vehicle.id) ?? null);
      const records = recordsByTaskId.get(task.id) ?? [];
      return getCachedSummary({ task, vehicle, records, currentMeter }, context);
    }),
);

/** Unsorted, since the tab badge and the restock chip read it at startup and need no order. */
export const selectActiveSummaries = createSelector([selectAllSummaries], (summaries) =>
  summaries.filter(({ vehicle }) => !vehicle?.isArchived),
);

/** Worst status first, then by due date. Excludes the tasks of archived vehicles. */
export const selectTaskSummaries = createSelector([selectActiveSummaries], (summaries) =>
  [...summaries].sort(compareSummaries),
);

/** Worst status first, then by due date. */
export const selectVehicleTaskSummaries = createSelector(
  [selectAllSummaries, (_state: RootState, vehicleId: string) => vehicleId],
  (summaries, vehicleId) =>
    summaries.filter(({ task }) => task.vehicleId === vehicleId).sort(compareSummaries),
);

export function selectTaskSummary(state: RootState, taskId: string): TaskSummary | undefined {
  return selectAllSummaries(state).find(({ task }) => task.id === taskId);
}

export const selectOverdueTaskCount = createSelector(
  [selectActiveSummaries],
  (summaries) => summaries.filter(({ status }) => status === 'overdue').length,
);

/** The number of tasks that list the item as a spare. */
export function selectSpareTaskCount(state: RootState, itemId: string): number {
  return selectTaskSpares(state).filter((spare) => spare.itemId === itemId).length;
}

/** The items that the task uses, each with its required quantity. */
export const selectRequiredSpares = createSelector(
  [selectTaskSpares, selectItemMap, (_state: RootState, taskId: string | undefined) => taskId],
  (spares, itemsById, taskId) =>
    spares
      .filter((spare) => spare.taskId === taskId)
      .map(({ itemId, quantity }) => ({ item: itemsById.get(itemId)!, quantity })),
);
