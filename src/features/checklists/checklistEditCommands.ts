import { deleteRows, findRows, getRow, updateRow, upsertRows } from '../../database/rowQueries';
import { normalizeText } from '../../lib/text';
import { createCommand, type CommandContext } from '../../store/createCommand';
import { DEPARTURE_CHECKLIST_ID, getNextSortOrder } from './checklist';
import { findChecklistItems } from './checklistRepository';
import { checklistItemTable, checklistTable } from './checklistsTables';

/** Appends the `labels` that the list does not have yet, and resolves with their count. */
async function appendItems(
  { transaction, createId }: CommandContext,
  checklistId: string,
  labels: readonly string[],
): Promise<number> {
  const items = await findChecklistItems(transaction, checklistId);
  const existingLabels = new Set(items.map((item) => normalizeText(item.label)));
  const firstSortOrder = getNextSortOrder(items);
  const newItems = labels
    .filter((label) => !existingLabels.has(normalizeText(label)))
    .map((label, index) => ({
      id: createId(),
      checklistId,
      label,
      sortOrder: firstSortOrder + index,
      checked: false,
      checkedAt: null,
    }));
  await upsertRows(transaction, checklistItemTable, newItems);
  return newItems.length;
}

/** Its result is the id of the new list. `labels` must not be empty. */
export const addChecklist = createCommand(
  'checklists/checklistAdded',
  async (context, { name, labels }: { name: string; labels: readonly string[] }) => {
    const id = context.createId();
    const sortOrder = getNextSortOrder(await findRows(context.transaction, checklistTable));
    await upsertRows(context.transaction, checklistTable, [{ id, name, sortOrder }]);
    await appendItems(context, id, labels);
    return id;
  },
);

export const renameChecklist = createCommand(
  'checklists/checklistRenamed',
  ({ transaction }, { checklistId, name }: { checklistId: string; name: string }) =>
    updateRow(transaction, checklistTable, checklistId, { name }),
);

export const deleteChecklist = createCommand(
  'checklists/checklistDeleted',
  ({ transaction }, checklistId: string) => {
    if (checklistId === DEPARTURE_CHECKLIST_ID)
      throw new RangeError(`checklistId ${checklistId} is the default list and cannot be deleted`);
    return deleteRows(transaction, checklistTable, [checklistId]);
  },
);

/** Its result is the number of items added. */
export const addChecklistItems = createCommand(
  'checklists/itemsAdded',
  (context, { checklistId, labels }: { checklistId: string; labels: readonly string[] }) =>
    appendItems(context, checklistId, labels),
);

export const renameChecklistItem = createCommand(
  'checklists/itemRenamed',
  ({ transaction }, { itemId, label }: { itemId: string; label: string }) =>
    updateRow(transaction, checklistItemTable, itemId, { label, checked: false, checkedAt: null }),
);

export const moveChecklistItem = createCommand(
  'checklists/itemMoved',
  async ({ transaction }, { itemId, targetIndex }: { itemId: string; targetIndex: number }) => {
    const movedItem = await getRow(transaction, checklistItemTable, itemId);
    const items = (await findChecklistItems(transaction, movedItem.checklistId)).filter(
      (item) => item.id !== itemId,
    );
    items.splice(targetIndex, 0, movedItem);
    await upsertRows(
      transaction,
      checklistItemTable,
      items.flatMap((item, sortOrder) => (item.sortOrder === sortOrder ? [] : [{ ...item, sortOrder }])),
    );
  },
);

export const deleteChecklistItem = createCommand(
  'checklists/itemDeleted',
  async ({ transaction }, itemId: string) => {
    const { checklistId } = await getRow(transaction, checklistItemTable, itemId);
    const items = await findChecklistItems(transaction, checklistId);
    if (items.length === 1)
      throw new RangeError(`itemId ${itemId} is the only item of checklist ${checklistId}`);
    await deleteRows(transaction, checklistItemTable, [itemId]);
  },
);
