import type { Transaction } from '../../database/database';
import { MAX_QUANTITY } from './item';

/** Adds `delta` in SQL, so that concurrent steps accumulate, and clamps the result to the valid range. */
export async function addToItemQuantity(
  transaction: Transaction,
  itemId: string,
  delta: number,
  updatedAt: string,
): Promise<void> {
  await transaction.execute(
    'UPDATE items SET quantity = min(?, max(0, round(quantity + ?, 3))), updated_at = ? WHERE id = ?',
    [MAX_QUANTITY, delta, updatedAt, itemId],
  );
}
