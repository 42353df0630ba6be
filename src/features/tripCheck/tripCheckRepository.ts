import type { Transaction } from '../../database/database';

export async function deleteAllDismissals(transaction: Transaction): Promise<void> {
  await transaction.execute('DELETE FROM trip_dismissals');
}
