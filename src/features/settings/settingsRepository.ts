import type { Transaction } from '../../database/database';
import { findRows, upsertRows } from '../../database/rowQueries';
import type { DistanceUnit } from '../../lib/distance';
import { createDefaultSettings } from './settings';
import { settingsTable } from './settingsTables';

/** Not part of the migration, because the default `distanceUnit` comes from the phone. */
export async function insertMissingSettings(
  transaction: Transaction,
  distanceUnit: DistanceUnit,
): Promise<void> {
  const storedRows = await findRows(transaction, settingsTable);
  if (storedRows.length === 0)
    await upsertRows(transaction, settingsTable, [createDefaultSettings(distanceUnit)]);
}
