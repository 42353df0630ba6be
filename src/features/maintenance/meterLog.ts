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

export function listServiceMeterEntries(
  task: MaintenanceTask,
  records: readonly ServiceRecord[],
): ServiceMeterEntry[] {
  const entries: ServiceMeterEntry[] = [];
  const initialOdometer = getInitialOdometer(task);
  if (initialOdometer) {
    const { id, createdAt } = task;
    const date = task.initialDoneAt ?? toLocalDate(createdAt);
    entries.push({ ...initialOdometer, kind: 'lowerBound', id, createdAt, date, task, record: null });
  }
  for (const record of records) {
    const { id, odometer: value, odometerUnit: unit, createdAt, doneAt: date } = record;
    if (value !== null)
      entries.push({ kind: 'lowerBound', id, value, unit, createdAt: createdAt ?? '', date, task, record });
  }
  return entries;
}
