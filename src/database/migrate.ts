import type { Database } from './database';

/** The statements that raise the schema version by one. */
export type Migration = readonly string[];

export class NewerDatabaseError extends RangeError {}

/** Applies each pending migration in one transaction with its `user_version`. */
export async function migrateDatabase(database: Database, migrations: readonly Migration[]): Promise<void> {
  const [versionRow] = await database.runTransaction((transaction) =>
    transaction.execute('PRAGMA user_version'),
  );
  const storedVersion = Number(versionRow?.user_version);
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(
      `user_version ${storedVersion} is greater than supported version ${migrations.length}`,
    );
  }

  for (const [index, statements] of migrations.entries()) {
    if (index < storedVersion) continue;
    await database.runTransaction(async (transaction) => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
