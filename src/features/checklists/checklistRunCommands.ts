import { deleteRows, getRow, updateRow, upsertRows } from '../../database/rowQueries';
import { createCommand, type CommandContext } from '../../store/createCommand';
import type { ChecklistItem, Completion } from './checklist';
import { clearChecks, findChecklistItems, restoreChecks } from './checklistRepository';
import { checklistItemTable, checklistRunTable } from './checklistsTables';

async function recordRun(
  { transaction, createId, timestamp }: CommandContext,
  checklistId: string,
  previouslyCheckedItems: ChecklistItem[],
): Promise<Completion> {
  const run = { id: createId(), checklistId, completedAt: timestamp };
  await upsertRows(transaction, checklistRunTable, [run]);
  await clearChecks(transaction, checklistId);
  return { run, previouslyCheckedItems };
}

/** Checking the last unchecked item records a run and clears the checks. The result is null otherwise. */
export const setItemChecked = createCommand(
  'checklists/itemChecked',
  async (context, { itemId, checked }: { itemId: string; checked: boolean }): Promise<Completion | null> => {
    const { transaction, timestamp } = context;
    const { checklistId } = await getRow(transaction, checklistItemTable, itemId);
    const otherItems = (await findChecklistItems(transaction, checklistId)).filter(
      (item) => item.id !== itemId,
    );
    if (checked && otherItems.every((item) => item.checked))
      return recordRun(context, checklistId, otherItems);
    await updateRow(transaction, checklistItemTable, itemId, {
      checked,
      checkedAt: checked ? timestamp : null,
    });
    return null;
  },
);

/** Records a run if every item is checked, as after deleting the last unchecked one. The result is null otherwise. */
export const finishChecklist = createCommand(
  'checklists/checklistFinished',
  async (context, checklistId: string): Promise<Completion | null> => {
    const items = await findChecklistItems(context.transaction, checklistId);
    return items.length > 0 && items.every((item) => item.checked)
      ? recordRun(context, checklistId, items)
      : null;
  },
);

export const undoCompletion = createCommand(
  'checklists/completionUndone',
  async ({ transaction }, { run, previouslyCheckedItems }: Completion) => {
    await deleteRows(transaction, checklistRunTable, [run.id]);
    await restoreChecks(transaction, previouslyCheckedItems);
  },
);

export const resetChecklist = createCommand(
  'checklists/checksCleared',
  ({ transaction }, checklistId: string) => clearChecks(transaction, checklistId),
);

export const undoReset = createCommand(
  'checklists/checksRestored',
  ({ transaction }, checkedItems: ChecklistItem[]) => restoreChecks(transaction, checkedItems),
);
