import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '../../lib/collections';
import type { RootState } from '../../store/rootReducer';
import { selectCurrentDate } from '../../store/sessionSlice';
import { createTableSelectors } from '../../store/tableSelectors';
import { selectDistanceUnit, selectDueSoonDays } from '../settings/settingsSelectors';
import { calculateCurrentMeter, getMeterUnit } from '../vehicles/meter';
import { selectReadingsByVehicleId, selectVehicleMap, selectVehicles } from '../vehicles/vehiclesSelectors';
import { serviceRecordTable, taskSpareTable, taskTable } from './maintenanceTables';
import { listServiceMeterEntries } from './meterLog';
import { compareRecords } from './serviceRecord';
import { compareSummaries, summarizeTask } from './taskSummary';

const { selectAll: selectTasks } = createTableSelectors(taskTable);
const { selectAll: selectRecords } = createTableSelectors(serviceRecordTable);

export const { selectAll: selectTaskSpares } = createTableSelectors(taskSpareTable);

/** Each list is sorted newest first. */
const selectRecordsByTaskId = createSelector([selectRecords], (records) => {
  const recordsByTaskId = groupBy(records, (record) => record.taskId);
  for (const taskRecords of recordsByTaskId.values()) taskRecords.sort(compareRecords);
  return recordsByTaskId;
});

const selectServiceEntriesByVehicleId = createSelector(
  [selectTasks, selectRecordsByTaskId],
  (tasks, recordsByTaskId) =>
    groupBy(
      tasks.flatMap((task) => listServiceMeterEntries(task, recordsByTaskId.get(task.id) ?? [])),
      (entry) => entry.task.vehicleId,
    ),
);

/** The current meter by vehicle id, in hours or the user's distance unit; null without a reading. */
const selectCurrentMeters = createSelector(
  [selectVehicles, selectReadingsByVehicleId, selectServiceEntriesByVehicleId, selectDistanceUnit],
  (vehicles, readingsByVehicleId, entriesByVehicleId, distanceUnit) =>
    new Map(
      vehicles.map(({ id, meterType }) => {
        const entries = [...(readingsByVehicleId.get(id) ?? []), ...(entriesByVehicleId.get(id) ?? [])];
        return [id, calculateCurrentMeter(entries, getMeterUnit(meterType, distanceUnit))];
      }),
    ),
);

const selectStatusContext = createSelector(
  [selectCurrentDate, selectDueSoonDays, selectDistanceUnit],
  (currentDate, dueSoonDays, distanceUnit) => ({ currentDate, dueSoonDays, distanceUnit }),
);

/** Includes the tasks of archived vehicles. */
const selectAllTaskSummaries = createSelector(
  [selectTasks, selectVehicleMap, selectRecordsByTaskId, selectCurrentMeters, selectStatusContext],
  (tasks, vehiclesById, recordsByTaskId, currentMeters, context) =>
    tasks
      .map((task) => {
        const vehicle = task.vehicleId === null ? null : (vehiclesById.get(task.vehicleId) ?? null);
        const currentMeter = vehicle && (currentMeters.get(vehicle.id) ?? null);
        const records = recordsByTaskId.get(task.id) ?? [];
        return summarizeTask({ task, vehicle, records, currentMeter }, context);
      })
      .sort(compareSummaries),
);

/** Worst status first, then by due date. Excludes the tasks of archived vehicles. */
export const selectTaskSummaries = createSelector([selectAllTaskSummaries], (summaries) =>
  summaries.filter(({ vehicle }) => !vehicle?.isArchived),
);

export const selectOverdueTaskCount = createSelector(
  [selectTaskSummaries],
  (summaries) => summaries.filter(({ status }) => status === 'overdue').length,
);

/** The number of tasks that list the item as a spare. */
export function selectSpareTaskCount(state: RootState, itemId: string): number {
  return selectTaskSpares(state).filter((spare) => spare.itemId === itemId).length;
}
