import type { DistanceUnit } from '../../lib/distance';
import { countDaysBetween, type LocalDate } from '../../lib/localDate';
import { compareStrings } from '../../lib/text';
import {
  convertMeterValue,
  roundMeterValue,
  toDisplayValue,
  type MeterUnit,
  type MeterValue,
} from '../vehicles/meter';
import type { Vehicle } from '../vehicles/vehicle';
import { getOdometer, type RecordValues, type ServiceRecord } from './serviceRecord';
import { getMeterInterval, type MaintenanceTask } from './task';
import {
  calculateNextDueDate,
  compareStatuses,
  getLastDoneAt,
  getMeterBaseline,
  getMeterStatus,
  getTaskStatus,
  type MeterBaseline,
  type TaskStatus,
} from './taskStatus';

/** The values are rounded and in `unit`, which is hours or the user's distance unit. */
export interface MeterSchedule {
  unit: MeterUnit;
  /** Negative when the meter is past `dueReading`. */
  remaining: number;
  dueReading: number;
  /** In its stored unit, unlike the other values. */
  baseline: MeterBaseline;
  status: TaskStatus;
  /** The used fraction of the interval. Negative when the baseline is above the current meter. */
  progress: number;
}

export interface TaskSummary {
  task: MaintenanceTask;
  vehicle: Vehicle | null;
  /** The worse of `dateStatus` and `meter.status`. */
  status: TaskStatus;
  dateStatus: TaskStatus;
  lastDoneAt: LocalDate | null;
  dueDate: LocalDate;
  /** Negative when `dueDate` has passed. */
  daysRemaining: number;
  /** Null when the task has no meter interval or no baseline. */
  meter: MeterSchedule | null;
}

export interface TaskInputs {
  task: MaintenanceTask;
  vehicle: Vehicle | null;
  /** Sorted newest first. */
  records: readonly ServiceRecord[];
  currentMeter: MeterValue | null;
}

export interface StatusContext {
  currentDate: LocalDate;
  dueSoonDays: number;
  distanceUnit: DistanceUnit;
}

function calculateMeterSchedule(
  { task, records, currentMeter }: TaskInputs,
  distanceUnit: DistanceUnit,
): MeterSchedule | null {
  const interval = getMeterInterval(task);
  const baseline = getMeterBaseline(task, records);
  if (!interval || !baseline || !currentMeter) return null;

  // The status is computed in the interval's unit, so that it does not depend on `distanceUnit`.
  const { unit } = interval;
  const baselineValue = convertMeterValue(baseline, unit);
  const currentValue = convertMeterValue(currentMeter, unit);
  if (baselineValue === null || currentValue === null) return null;
  const dueValue = baselineValue + interval.value;
  const remaining = roundMeterValue({ value: dueValue - currentValue, unit });

  const dueReading = toDisplayValue({ value: dueValue, unit }, distanceUnit);
  return {
    unit: dueReading.unit,
    remaining: toDisplayValue({ value: remaining, unit }, distanceUnit).value,
    dueReading: dueReading.value,
    baseline,
    status: getMeterStatus(remaining, interval.value),
    progress: 1 - remaining / interval.value,
  };
}

export function summarizeTask(inputs: TaskInputs, context: StatusContext): TaskSummary {
  const { task, vehicle, records } = inputs;
  const lastDoneAt = getLastDoneAt(task, records);
  const dueDate = calculateNextDueDate(task, lastDoneAt);
  const daysRemaining = countDaysBetween(context.currentDate, dueDate);
  const dateStatus = getTaskStatus(daysRemaining, context.dueSoonDays);
  const meter = calculateMeterSchedule(inputs, context.distanceUnit);
  const status = meter && compareStatuses(meter.status, dateStatus) < 0 ? meter.status : dateStatus;
  return { task, vehicle, status, dateStatus, lastDoneAt, dueDate, daysRemaining, meter };
}

/** The summary that the task would have after a completion with `values`. */
export function previewCompletion(
  inputs: TaskInputs,
  values: RecordValues,
  context: StatusContext,
): TaskSummary {
  const record = { ...values, id: '', taskId: inputs.task.id, createdAt: null };
  const records = [record, ...inputs.records].sort((left, right) =>
    compareStrings(right.doneAt, left.doneAt),
  );
  return summarizeTask(
    { ...inputs, records, currentMeter: inputs.currentMeter ?? getOdometer(values) },
    context,
  );
}

/** Worst status first, then by due date. */
export function compareSummaries(left: TaskSummary, right: TaskSummary): number {
  return (
    compareStatuses(left.status, right.status) ||
    left.daysRemaining - right.daysRemaining ||
    compareStrings(left.task.name, right.task.name) ||
    compareStrings(left.task.id, right.task.id)
  );
}

/** The used fraction of the interval in days. */
export function calculateDateProgress({ task, daysRemaining }: TaskSummary): number {
  return 1 - daysRemaining / task.intervalDays;
}

/** Returns the meter schedule when it is more urgent than the date, else null. */
export function getLimitingMeter(summary: TaskSummary): MeterSchedule | null {
  const { meter, dateStatus } = summary;
  if (!meter || dateStatus === 'overdue') return null;
  const urgencyOrder =
    compareStatuses(meter.status, dateStatus) || calculateDateProgress(summary) - meter.progress;
  return urgencyOrder < 0 ? meter : null;
}
