import { deleteRows, updateRow, upsertRows } from '../../database/rowQueries';
import { createCommand } from '../../store/createCommand';
import { itemTable } from './inventoryTables';
import type { ItemValues } from './item';
import { addToItemQuantity, setItemsBin } from './itemRepository';

/** Its result is the ids of the new items. */
export const addItems = createCommand(
  'inventory/itemsAdded',
  async ({ transaction, timestamp, createId }, valuesList: readonly ItemValues[]) => {
    const items = valuesList.map((values) => ({
      ...values,
      id: createId(),
      createdAt: timestamp,
      updatedAt: timestamp,
    }));
    await upsertRows(transaction, itemTable, items);
    return items.map((item) => item.id);
  },
);

export const updateItem = createCommand(
  'inventory/itemUpdated',
  ({ transaction, timestamp }, { itemId, changes }: { itemId: string; changes: Partial<ItemValues> }) =>
    updateRow(transaction, itemTable, itemId, { ...changes, updatedAt: timestamp }),
);

export const deleteItem = createCommand('inventory/itemDeleted', ({ transaction }, itemId: string) =>
  deleteRows(transaction, itemTable, [itemId]),
);

/** Its result is the new quantity. */
export const stepItemQuantity = createCommand(
  'inventory/quantityStepped',
  ({ transaction, timestamp }, { itemId, delta }: { itemId: string; delta: 1 | -1 }) =>
    addToItemQuantity(transaction, itemId, delta, timestamp),
);

export const moveItemsToBin = createCommand(
  'inventory/itemsMoved',
  ({ transaction, timestamp }, { itemIds, binId }: { itemIds: string[]; binId: string }) =>
    setItemsBin(transaction, itemIds, binId, timestamp),
);
