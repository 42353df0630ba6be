import { createDataset } from '../../../dev/datasets/createDataset';
import { buildServiceRecord, buildTask } from '../../../test/builders/buildTask';
import { CURRENT_DATE } from '../../../test/fakes/createTestDependencies';
import { exportDocument } from '../../../test/support/backups';
import { createTestStore } from '../../../test/support/createTestStore';
import { TABLES } from '../../app/tables';
import { findReferences } from './backupReferences';
import { MAX_BACKUP_BYTE_COUNT, parseBackupText } from './parseBackup';

const UNEXPORTED_SQL_NAMES = ['backup_status', 'last_fix'];

async function exportDataset(name) {
  return JSON.stringify(await exportDocument(await createTestStore(createDataset(name, CURRENT_DATE))));
}

test('exports every table of the database', async () => {
  const app = await createTestStore();

  const document = await exportDocument(app);

  const exportedSqlNames = TABLES.filter(({ key }) => key in document).map(({ sqlName }) => sqlName);
  const sqlTables = app.dependencies.databaseFile.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  expect([...exportedSqlNames, ...UNEXPORTED_SQL_NAMES].sort()).toEqual(
    sqlTables.map(({ name }) => name).sort(),
  );
});

test('defines every column of the database', async () => {
  const { dependencies } = await createTestStore();

  for (const { sqlName, columns } of TABLES) {
    const sqlColumns = dependencies.databaseFile.query(`PRAGMA table_info(${sqlName})`);
    expect(columns.map((column) => column.sqlName).sort()).toEqual(sqlColumns.map(({ name }) => name).sort());
  }
});

test('validates the same references as the foreign keys of the database', async () => {
  const { dependencies } = await createTestStore();

  for (const table of TABLES) {
    const foreignKeys = dependencies.databaseFile.query(`PRAGMA foreign_key_list(${table.sqlName})`);
    const expectedReferences = foreignKeys.map((foreignKey) => ({
      fieldName: table.columns.find(({ sqlName }) => sqlName === foreignKey.from).fieldName,
      parentKey: TABLES.find(({ sqlName }) => sqlName === foreignKey.table).key,
    }));
    expect(new Set(findReferences(table, TABLES))).toEqual(new Set(expectedReferences));
  }
});

test.each([
  ['2027-01-05', '2027-05-01'],
  ['2027-05-09', '2027-05-09'],
])(
  'exports initialDoneAt %s and a record of 2027-05-01 as lastDoneAt %s',
  async (initialDoneAt, expectedDate) => {
    const app = await createTestStore({
      maintenanceTasks: [buildTask({ initialDoneAt })],
      serviceRecords: [buildServiceRecord({ doneAt: '2027-05-01' })],
    });

    expect((await exportDocument(app)).maintenanceTasks[0].lastDoneAt).toBe(expectedDate);
  },
);

test('exports the settings as one object', async () => {
  const { settings } = await exportDocument(await createTestStore());

  expect(settings).toEqual({ dueSoonDays: 7, distanceUnit: 'mi', nightModeDefault: false });
});

test.each(['sample', 'extreme', 'large'])('accepts a backup of the %s dataset', async (name) => {
  expect(parseBackupText(await exportDataset(name), TABLES).errorMessage).toBeUndefined();
});

test('has a size limit above ten times the backup of the large dataset', async () => {
  expect(Buffer.byteLength(await exportDataset('large')) * 10).toBeLessThan(MAX_BACKUP_BYTE_COUNT);
});
