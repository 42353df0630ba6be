import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/rootReducer';
import { selectDistanceUnit } from '../settings/settingsSelectors';
import { calculateCurrentMeter, getMeterUnit, type MeterValue } from '../vehicles/meter';
import { selectReadingsByVehicleId, selectVehicles } from '../vehicles/vehiclesSelectors';
import { listServiceMeterEntries, type MeterLogEntry } from './meterLog';
import type { MaintenanceTask } from './task';
import { selectRecordsByTaskId, selectTasks } from './taskSelectors';

const NO_ENTRIES: readonly MeterLogEntry[] = [];

/** Every input of each vehicle's meter, by vehicle id, unsorted. */
export const selectMeterLogs = createSelector(
  [selectVehicles, selectReadingsByVehicleId, selectTasks, selectRecordsByTaskId],
  (vehicles, readingsByVehicleId, tasks, recordsByTaskId) =>
    new Map<string, readonly MeterLogEntry[]>(
      vehicles.map(({ id }) => {
        const serviceEntries = tasks
          .filter((task) => task.vehicleId === id)
          .flatMap((task) => listServiceMeterEntries(task, recordsByTaskId.get(task.id) ?? []));
        return [id, [...(readingsByVehicleId.get(id) ?? []), ...serviceEntries]];
      }),
    ),
);

export function selectMeterLog(state: RootState, vehicleId: string): readonly MeterLogEntry[] {
  return selectMeterLogs(state).get(vehicleId) ?? NO_ENTRIES;
}

/** The log of the task's vehicle, or the task's own readings when it has no vehicle. */
export const selectTaskMeterLog = createSelector(
  [selectMeterLogs, selectRecordsByTaskId, (_state: RootState, task: MaintenanceTask) => task],
  (meterLogs, recordsByTaskId, task): readonly MeterLogEntry[] =>
    task.vehicleId === null
      ? listServiceMeterEntries(task, recordsByTaskId.get(task.id) ?? [])
      : (meterLogs.get(task.vehicleId) ?? []),
);

/** By vehicle id, in hours or the user's distance unit; null for a vehicle without a reading. */
export const selectCurrentMeters = createSelector(
  [selectVehicles, selectMeterLogs, selectDistanceUnit],
  (vehicles, meterLogs, distanceUnit) =>
    new Map(
      vehicles.map(({ id, meterType }) => [
        id,
        calculateCurrentMeter(meterLogs.get(id) ?? [], getMeterUnit(meterType, distanceUnit)),
      ]),
    ),
);

export function selectCurrentMeter(state: RootState, vehicleId: string | null): MeterValue | null {
  return vehicleId === null ? null : (selectCurrentMeters(state).get(vehicleId) ?? null);
}

/** True when a reading or a task's meter interval is stored for the vehicle. */
export function selectIsMeterInUse(state: RootState, vehicleId: string): boolean {
  return (
    selectMeterLog(state, vehicleId).length > 0 ||
    selectTasks(state).some((task) => task.vehicleId === vehicleId && task.meterInterval !== null)
  );
}
