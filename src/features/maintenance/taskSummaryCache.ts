import type { MaintenanceTask } from './task';
import { summarizeTask, type StatusContext, type TaskInputs, type TaskSummary } from './taskSummary';

interface CacheEntry {
  inputs: TaskInputs;
  context: StatusContext;
  summary: TaskSummary;
}

/** Rows are immutable, so an edited task is a new key. */
const entryCache = new WeakMap<MaintenanceTask, CacheEntry>();

function haveEqualInputs(left: TaskInputs, right: TaskInputs): boolean {
  return (
    left.vehicle === right.vehicle &&
    left.records.length === right.records.length &&
    left.records.every((record, index) => record === right.records[index]) &&
    // The meter's unit follows `vehicle` and `context`.
    (left.task.meterInterval === null || left.currentMeter?.value === right.currentMeter?.value)
  );
}

/** `summarizeTask`, which returns the same object for unchanged arguments, so that the task's row does not render. */
export function getCachedSummary(inputs: TaskInputs, context: StatusContext): TaskSummary {
  const entry = entryCache.get(inputs.task);
  if (entry?.context === context && haveEqualInputs(entry.inputs, inputs)) return entry.summary;

  const summary = summarizeTask(inputs, context);
  entryCache.set(inputs.task, { inputs, context, summary });
  return summary;
}
