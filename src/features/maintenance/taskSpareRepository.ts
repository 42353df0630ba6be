import type { Transaction } from '../../database/database';
import { findRows } from '../../database/rowQueries';
import { taskSpareTable } from './maintenanceTables';
import type { TaskSpare } from './task';

export function findTaskSpares(transaction: Transaction, taskId: string): Promise<TaskSpare[]> {
  return findRows(transaction, taskSpareTable, 'WHERE task_id = ?', [taskId]);
}

export async function deleteTaskSpares(transaction: Transaction, taskId: string): Promise<void> {
  await transaction.execute('DELETE FROM task_spares WHERE task_id = ?', [taskId]);
}
