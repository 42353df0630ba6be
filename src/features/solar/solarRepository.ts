import type { Transaction } from '../../database/database';
import { findRows } from '../../database/rowQueries';
import type { LoadValues } from './solarSetup';
import { loadTable } from './solarTables';

export function findProfileLoads(transaction: Transaction, profileId: string): Promise<LoadValues[]> {
  return findRows(transaction, loadTable, 'WHERE profile_id = ?', [profileId]);
}

export async function deleteProfileLoads(transaction: Transaction, profileId: string): Promise<void> {
  await transaction.execute('DELETE FROM loads WHERE profile_id = ?', [profileId]);
}

export async function deleteDraftLoads(transaction: Transaction): Promise<void> {
  await transaction.execute('DELETE FROM draft_loads');
}
