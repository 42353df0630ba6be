import { toLocalDate, type LocalDate } from '../../lib/localDate';
import { compareStrings } from '../../lib/text';
import { compareByCreation, type MeterEntry, type MeterReading } from '../vehicles/meter';
import type { ServiceRecord } from './serviceRecord';
import { getInitialOdometer, type MaintenanceTask } from './task';

/** A reading that was entered with `task` itself, or with one of its service records. */
interface ServiceMeterEntry extends MeterEntry {
  kind: 'lowerBound';
  date: LocalDate;
  task: MaintenanceTask;
  record: ServiceRecord | null;
}

export type MeterLogEntry = MeterReading | ServiceMeterEntry;

/** Newest first by date, then by the time of entry. */
export function compareLogEntries(left: MeterLogEntry, right: MeterLogEntry): number {
  return compareStrings(right.date, left.date) || compareByCreation(right, left);
}

/** The readings of `task` and its `records` that were entered at `startTime` or later. */
export function listServiceMeterEntries(
  task: MaintenanceTask,
  records: readonly ServiceRecord[],
  startTime = '',
): ServiceMeterEntry[] {
  const entries: ServiceMeterEntry[] = [];
  const initialOdometer = getInitialOdometer(task);
  const enteredAt = task.initialOdometerEnteredAt ?? task.createdAt;
  if (initialOdometer && enteredAt >= startTime) {
    const { id } = task;
    const date = task.initialDoneAt ?? toLocalDate(enteredAt);
    entries.push({
      ...initialOdometer,
      kind: 'lowerBound',
      id,
      createdAt: enteredAt,
      date,
      task,
      record: null,
    });
  }
  for (const record of records) {
    const createdAt = record.createdAt ?? '';
    if (record.odometer === null || createdAt < startTime) continue;
    const { id, odometer: value, odometerUnit: unit, doneAt: date } = record;
    entries.push({ kind: 'lowerBound', id, value, unit, createdAt, date, task, record });
  }
  return entries;
}

export interface MeterSources {
  readingsByVehicleId: ReadonlyMap<string, readonly MeterReading[]>;
  tasksByVehicleId: ReadonlyMap<string | null, readonly MaintenanceTask[]>;
  recordsByTaskId: ReadonlyMap<string, readonly ServiceRecord[]>;
}

/** The inputs of the vehicle's meter that were entered at `startTime` or later, unsorted. */
export function listMeterEntries(
  { readingsByVehicleId, tasksByVehicleId, recordsByTaskId }: MeterSources,
  vehicleId: string,
  startTime = '',
): MeterLogEntry[] {
  const readings = (readingsByVehicleId.get(vehicleId) ?? []).filter(
    ({ createdAt }) => createdAt >= startTime,
  );
  const serviceEntries = (tasksByVehicleId.get(vehicleId) ?? []).flatMap((task) =>
    listServiceMeterEntries(task, recordsByTaskId.get(task.id) ?? [], startTime),
  );
  return [...readings, ...serviceEntries];
}
