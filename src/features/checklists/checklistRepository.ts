import type { Transaction } from '../../database/database';
import { DEPARTURE_CHECKLIST_STATEMENTS } from '../../database/migrations/version1/checklists';
import { findRows } from '../../database/rowQueries';
import { compareSortOrder, type ChecklistItem } from './checklist';
import { checklistItemTable } from './checklistsTables';

const CLEAR_CHECKS =
  'UPDATE checklist_items SET checked = 0, checked_at = NULL WHERE (checked = 1 OR checked_at IS NOT NULL)';

export async function findChecklistItems(
  transaction: Transaction,
  checklistId: string,
): Promise<ChecklistItem[]> {
  return (await findRows(transaction, checklistItemTable, 'WHERE checklist_id = ?', [checklistId])).sort(
    compareSortOrder,
  );
}

export async function clearChecks(transaction: Transaction, checklistId: string): Promise<void> {
  await transaction.execute(`${CLEAR_CHECKS} AND checklist_id = ?`, [checklistId]);
}

export async function clearAllChecks(transaction: Transaction): Promise<void> {
  await transaction.execute(CLEAR_CHECKS);
}

/** Restores the checks of the `items` that still exist under the same label. */
export async function restoreChecks(
  transaction: Transaction,
  items: readonly ChecklistItem[],
): Promise<void> {
  for (const { id, label, checkedAt } of items) {
    await transaction.execute(
      'UPDATE checklist_items SET checked = 1, checked_at = ? WHERE id = ? AND label = ?',
      [checkedAt, id, label],
    );
  }
}

export async function insertMissingDepartureChecklist(transaction: Transaction): Promise<void> {
  for (const statement of DEPARTURE_CHECKLIST_STATEMENTS) await transaction.execute(statement);
}
