import type { Transaction } from './database';

/**
 * Runs `operation` without the triggers of the change log, so the caller must report its rows to the store.
 * If `operation` rejects, the rollback restores the triggers.
 */
export async function runWithoutChangeLog(
  transaction: Transaction,
  operation: () => Promise<void>,
): Promise<void> {
  const triggers = await transaction.execute(
    "SELECT name, sql FROM sqlite_temp_schema WHERE type = 'trigger'",
  );
  for (const { name } of triggers) await transaction.execute(`DROP TRIGGER temp.${name}`);
  await operation();
  // SQLite stores the statement without its TEMP keyword.
  for (const { sql } of triggers)
    await transaction.execute(String(sql).replace('CREATE TRIGGER', 'CREATE TEMP TRIGGER'));
}
