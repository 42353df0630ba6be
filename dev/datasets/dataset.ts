import { TABLES } from '../../src/app/tables';
import { createDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate';
import { MIGRATIONS } from '../../src/database/migrations/migrations';
import { upsertRows } from '../../src/database/rowQueries';
import type { Row, Table } from '../../src/database/table';
import type { LocalDate } from '../../src/lib/localDate';
import type { DatabaseFile } from '../../src/platform/SqlConnection';

/** Rows by table key. */
export type Dataset = {
  [AppTable in (typeof TABLES)[number] as AppTable['key']]?: AppTable extends Table<infer TableRow>
    ? TableRow[]
    : never;
};

/** The rows that one feature contributes to the preview's datasets. */
export interface DatasetSource {
  /** A believable rig, with dates relative to `currentDate`. */
  createSample(currentDate: LocalDate): Dataset;
  /** Seeded rows: `scale` 1 is the usual amount of data and 10 is ten times that. */
  createGenerated(currentDate: LocalDate, scale: number): Dataset;
  /** A few rows with the longest names and largest numbers that the schemas accept. */
  createExtreme(currentDate: LocalDate): Dataset;
}

/** Migrates the database in `databaseFile` and upserts the rows of `dataset`. */
export async function seedDatabase(databaseFile: DatabaseFile, dataset: Dataset): Promise<void> {
  const connection = await databaseFile.open();
  const database = await createDatabase(connection);
  await migrateDatabase(database, MIGRATIONS);
  await database.runTransaction(async (transaction) => {
    for (const table of TABLES) await upsertRows<Row>(transaction, table, dataset[table.key] ?? []);
  });
  await connection.close();
}
