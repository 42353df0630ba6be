import type { Row } from '../../database/table';

interface TaskRow extends Row {
  initialDoneAt: string | null;
}

interface ServiceRecordRow extends Row {
  taskId: string;
  doneAt: string;
}

type RowsByTableKey = Readonly<Record<string, readonly Row[]>>;

/** Adds the derived field `lastDoneAt` to each task, for programs that read a backup. */
export function addLastDoneAt(records: RowsByTableKey): RowsByTableKey {
  const tasks = (records.maintenanceTasks ?? []) as readonly TaskRow[];
  const lastDoneAtByTaskId = new Map(tasks.map((task) => [task.id, task.initialDoneAt]));
  for (const { taskId, doneAt } of (records.serviceRecords ?? []) as readonly ServiceRecordRow[]) {
    if (doneAt > (lastDoneAtByTaskId.get(taskId) ?? '')) lastDoneAtByTaskId.set(taskId, doneAt);
  }
  return {
    ...records,
    maintenanceTasks: tasks.map((task) => ({ ...task, lastDoneAt: lastDoneAtByTaskId.get(task.id) })),
  };
}
