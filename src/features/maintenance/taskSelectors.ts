import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '../../lib/collections';
import type { RootState } from '../../store/rootReducer';
import { createTableSelectors } from '../../store/tableSelectors';
import { serviceRecordTable, taskTable } from './maintenanceTables';
import { compareRecords, type ServiceRecord } from './serviceRecord';

export const { selectAll: selectTasks, selectById: selectTaskById } = createTableSelectors(taskTable);
const { selectAll: selectRecords } = createTableSelectors(serviceRecordTable);

const NO_RECORDS: readonly ServiceRecord[] = [];

/** Each list is sorted newest first. */
export const selectRecordsByTaskId = createSelector([selectRecords], (records) => {
  const recordsByTaskId = groupBy(records, (record) => record.taskId);
  for (const taskRecords of recordsByTaskId.values()) taskRecords.sort(compareRecords);
  return recordsByTaskId;
});

/** Sorted newest first. */
export function selectTaskRecords(state: RootState, taskId: string): readonly ServiceRecord[] {
  return selectRecordsByTaskId(state).get(taskId) ?? NO_RECORDS;
}

/** The service records of the vehicle's tasks, newest first. */
export const selectServiceHistory = createSelector(
  [selectTasks, selectRecordsByTaskId, (_state: RootState, vehicleId: string) => vehicleId],
  (tasks, recordsByTaskId, vehicleId) =>
    tasks
      .filter((task) => task.vehicleId === vehicleId)
      .flatMap((task) => (recordsByTaskId.get(task.id) ?? []).map((record) => ({ task, record })))
      .sort((left, right) => compareRecords(left.record, right.record)),
);
