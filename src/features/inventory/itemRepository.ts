import type { Transaction } from '../../database/database';
import { ID_LIST_CONDITION } from '../../database/rowQueries';
import { MAX_QUANTITY } from './item';

/**
 * Adds `delta` in SQL, so that concurrent steps accumulate, and clamps the result to the valid range.
 * Resolves with the new quantity, or with undefined when the item does not exist.
 */
export async function addToItemQuantity(
  transaction: Transaction,
  itemId: string,
  delta: number,
  updatedAt: string,
): Promise<number | undefined> {
  const [row] = await transaction.execute(
    'UPDATE items SET quantity = min(?, max(0, round(quantity + ?, 3))), updated_at = ? WHERE id = ? RETURNING quantity',
    [MAX_QUANTITY, delta, updatedAt, itemId],
  );
  return row && Number(row.quantity);
}

export async function setItemsBin(
  transaction: Transaction,
  itemIds: string[],
  binId: string,
  updatedAt: string,
): Promise<void> {
  await transaction.execute(`UPDATE items SET bin_id = ?, updated_at = ? WHERE ${ID_LIST_CONDITION}`, [
    binId,
    updatedAt,
    JSON.stringify(itemIds),
  ]);
}
