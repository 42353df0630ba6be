import { findRowsById, getRow, updateRow } from '../../database/rowQueries';
import { createCommand } from '../../store/createCommand';
import { itemTable } from '../inventory/inventoryTables';
import { isExpired } from '../inventory/item';
import { addToItemQuantity } from '../inventory/itemRepository';
import type { Purchase } from './restockNeed';

/** Adds `quantity` to the stock. Expired stock is replaced, and its expiry date is cleared. */
export const recordPurchase = createCommand(
  'restock/purchaseRecorded',
  async (
    { transaction, timestamp, currentDate },
    { itemId, quantity }: { itemId: string; quantity: number },
  ): Promise<Purchase> => {
    const item = await getRow(transaction, itemTable, itemId);
    const hasExpired = isExpired(item, currentDate);
    if (hasExpired) await updateRow(transaction, itemTable, itemId, { quantity: 0, expiry: null });
    const newQuantity = await addToItemQuantity(transaction, itemId, quantity, timestamp);
    return { itemId, quantityDelta: newQuantity! - item.quantity, previousExpiry: item.expiry };
  },
);

export const undoPurchase = createCommand(
  'restock/purchaseUndone',
  async ({ transaction, timestamp }, { itemId, quantityDelta, previousExpiry }: Purchase) => {
    const [item] = await findRowsById(transaction, itemTable, [itemId]);
    if (!item) return;
    await addToItemQuantity(transaction, itemId, -quantityDelta, timestamp);
    if (previousExpiry !== null) await updateRow(transaction, itemTable, itemId, { expiry: previousExpiry });
  },
);
