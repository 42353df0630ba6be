import { deleteRows, findRowsById, getRow, updateRow, upsertRows } from '../../database/rowQueries';
import { SINGLETON_ID } from '../../lib/fieldSchemas';
import { createCommand, type CommandContext } from '../../store/createCommand';
import { itemTable } from '../inventory/inventoryTables';
import { addToItemQuantity } from '../inventory/itemRepository';
import { reminderSettingsTable, serviceRecordTable, taskSpareTable, taskTable } from './maintenanceTables';
import { deleteTaskSpares, findTaskSpares } from './taskSpareRepository';
import type { RecordValues } from './serviceRecord';
import { hasNewInitialOdometer, type SpareValues, type TaskValues } from './task';

/** Skips spares whose item was deleted while the form was open. */
async function replaceSpares(
  { transaction, createId }: CommandContext,
  taskId: string,
  spares: readonly SpareValues[],
): Promise<void> {
  const items = await findRowsById(
    transaction,
    itemTable,
    spares.map(({ itemId }) => itemId),
  );
  const rows = spares
    .filter(({ itemId }) => items.some((item) => item.id === itemId))
    .map((spare) => ({ ...spare, id: createId(), taskId }));
  await deleteTaskSpares(transaction, taskId);
  await upsertRows(transaction, taskSpareTable, rows);
}

export const addTasks = createCommand(
  'maintenance/tasksAdded',
  async (context, tasks: readonly { values: TaskValues; spares?: readonly SpareValues[] }[]) => {
    for (const { values, spares } of tasks) {
      const id = context.createId();
      const task = { ...values, id, initialOdometerEnteredAt: null, createdAt: context.timestamp };
      await upsertRows(context.transaction, taskTable, [task]);
      if (spares) await replaceSpares(context, id, spares);
    }
  },
);

export const updateTask = createCommand(
  'maintenance/taskUpdated',
  async (context, argument: { taskId: string; values: TaskValues; spares: readonly SpareValues[] }) => {
    const { taskId, values, spares } = argument;
    const task = await getRow(context.transaction, taskTable, taskId);
    // A new reading already includes the increments that were entered since `task.createdAt`.
    const initialOdometerEnteredAt = hasNewInitialOdometer(task, values)
      ? context.timestamp
      : task.initialOdometerEnteredAt;
    await updateRow(context.transaction, taskTable, taskId, { ...values, initialOdometerEnteredAt });
    await replaceSpares(context, taskId, spares);
  },
);

export const deleteTask = createCommand('maintenance/taskDeleted', ({ transaction }, taskId: string) =>
  deleteRows(transaction, taskTable, [taskId]),
);

interface Completion {
  recordId: string;
  /** The quantities that were taken from stock. */
  deductions: SpareValues[];
}

/** Adds a service record, and deducts the lesser of stock and required quantity for each spare. */
export const completeTask = createCommand(
  'maintenance/taskCompleted',
  async (
    { transaction, createId, timestamp },
    { taskId, values }: { taskId: string; values: RecordValues },
  ): Promise<Completion> => {
    const recordId = createId();
    await upsertRows(transaction, serviceRecordTable, [
      { ...values, id: recordId, taskId, createdAt: timestamp },
    ]);

    const deductions: SpareValues[] = [];
    for (const spare of await findTaskSpares(transaction, taskId)) {
      const item = await getRow(transaction, itemTable, spare.itemId);
      const quantity = Math.min(item.quantity, spare.quantity);
      if (quantity === 0) continue;
      await addToItemQuantity(transaction, item.id, -quantity, timestamp);
      deductions.push({ itemId: item.id, quantity });
    }
    return { recordId, deductions };
  },
);

export const undoCompletion = createCommand(
  'maintenance/completionUndone',
  async ({ transaction, timestamp }, { recordId, deductions }: Completion) => {
    await deleteRows(transaction, serviceRecordTable, [recordId]);
    for (const { itemId, quantity } of deductions)
      await addToItemQuantity(transaction, itemId, quantity, timestamp);
  },
);

export const updateRecord = createCommand(
  'maintenance/recordUpdated',
  ({ transaction }, { recordId, values }: { recordId: string; values: RecordValues }) =>
    updateRow(transaction, serviceRecordTable, recordId, values),
);

export const deleteRecord = createCommand('maintenance/recordDeleted', ({ transaction }, recordId: string) =>
  deleteRows(transaction, serviceRecordTable, [recordId]),
);

export const setRemindersEnabled = createCommand(
  'maintenance/remindersToggled',
  ({ transaction }, isEnabled: boolean) =>
    upsertRows(transaction, reminderSettingsTable, [{ id: SINGLETON_ID, isEnabled }]),
);
