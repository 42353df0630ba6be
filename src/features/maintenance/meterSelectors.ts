import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '../../lib/collections';
import type { RootState } from '../../store/rootReducer';
import { selectDistanceUnit } from '../settings/settingsSelectors';
import { calculateCurrentMeter, findMeterStartTime, getMeterUnit, type MeterValue } from '../vehicles/meter';
import { selectReadingsByVehicleId, selectVehicles } from '../vehicles/vehiclesSelectors';
import { listMeterEntries, listServiceMeterEntries, type MeterLogEntry, type MeterSources } from './meterLog';
import type { MaintenanceTask } from './task';
import { selectRecordsByTaskId, selectTaskRecords, selectTasks } from './taskSelectors';

const selectTasksByVehicleId = createSelector([selectTasks], (tasks) =>
  groupBy(tasks, (task) => task.vehicleId),
);

export const selectMeterSources = createSelector(
  [selectReadingsByVehicleId, selectTasksByVehicleId, selectRecordsByTaskId],
  (readingsByVehicleId, tasksByVehicleId, recordsByTaskId): MeterSources => ({
    readingsByVehicleId,
    tasksByVehicleId,
    recordsByTaskId,
  }),
);

/** Every input of the vehicle's meter, unsorted. */
export const selectMeterLog = createSelector(
  [selectMeterSources, (_state: RootState, vehicleId: string) => vehicleId],
  (sources, vehicleId): readonly MeterLogEntry[] => listMeterEntries(sources, vehicleId),
);

/** The log of the task's vehicle, or the task's own readings when it has no vehicle. Not memoized. */
export function selectTaskMeterLog(state: RootState, task: MaintenanceTask): readonly MeterLogEntry[] {
  return task.vehicleId === null
    ? listServiceMeterEntries(task, selectTaskRecords(state, task.id))
    : selectMeterLog(state, task.vehicleId);
}

/** By vehicle id, the newest absolute reading and the entries after it, unsorted. */
export const selectEffectiveMeterEntries = createSelector(
  [selectVehicles, selectMeterSources],
  (vehicles, sources) =>
    new Map(
      vehicles.map(({ id }) => {
        const startTime = findMeterStartTime(sources.readingsByVehicleId.get(id) ?? []);
        return [id, listMeterEntries(sources, id, startTime)];
      }),
    ),
);

/** By vehicle id, in hours or the user's distance unit; null for a vehicle without a reading. */
export const selectCurrentMeters = createSelector(
  [selectVehicles, selectEffectiveMeterEntries, selectDistanceUnit],
  (vehicles, entriesByVehicleId, distanceUnit) =>
    new Map(
      vehicles.map(({ id, meterType }) => [
        id,
        calculateCurrentMeter(entriesByVehicleId.get(id) ?? [], getMeterUnit(meterType, distanceUnit)),
      ]),
    ),
);

export function selectCurrentMeter(state: RootState, vehicleId: string | null): MeterValue | null {
  return vehicleId === null ? null : (selectCurrentMeters(state).get(vehicleId) ?? null);
}

/** True when a reading or a task's meter interval is stored for the vehicle. */
export function selectIsMeterInUse(state: RootState, vehicleId: string): boolean {
  return (
    Boolean(selectEffectiveMeterEntries(state).get(vehicleId)?.length) ||
    selectTasks(state).some((task) => task.vehicleId === vehicleId && task.meterInterval !== null)
  );
}
