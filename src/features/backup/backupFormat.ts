import type { Row, Table } from '../../database/table';
import { compareStrings } from '../../lib/text';
import { addLastDoneAt } from './lastDoneAt';

export const BACKUP_SCHEMA_VERSION = 1;
/** Limits an import, whose peak memory is 5 to 6 times the file size. */
export const MAX_BACKUP_MEGABYTES = 50;

/** The state of this installation, which is not the user's data. */
const UNEXPORTED_KEYS = ['backupStatus', 'lastFix'];

/** Rows by table key. */
export type BackupRecords = Readonly<Record<string, readonly Row[]>>;

export interface Backup {
  /** ISO 8601 timestamp. */
  exportedAt: string;
  records: BackupRecords;
}

/** The tables that a restore replaces. */
export function getRestoredTables(tables: readonly Table[]): Table[] {
  return tables.filter((table) => !table.isDeviceLocal);
}

/** Includes the device-local tables that the user fills, such as the level calibration. */
export function getExportedTables(tables: readonly Table[]): Table[] {
  return tables.filter((table) => !UNEXPORTED_KEYS.includes(table.key));
}

function formatEntity(table: Table, rows: readonly Row[]): unknown {
  if (!table.isSingleton) return [...rows].sort((left, right) => compareStrings(left.id, right.id));
  if (!rows[0]) return null;
  const { id, ...fields } = rows[0];
  return fields;
}

/** Returns the JSON value of each table in `records`: an array sorted by id, or one object for a singleton. */
export function formatEntities(records: BackupRecords, tables: readonly Table[]): Record<string, unknown> {
  const exportedRecords = addLastDoneAt(records);
  return Object.fromEntries(
    tables.flatMap((table) => {
      const rows = exportedRecords[table.key];
      return rows ? [[table.key, formatEntity(table, rows)]] : [];
    }),
  );
}

export function serializeBackup({ exportedAt, records }: Backup, tables: readonly Table[]): string {
  const json = JSON.stringify({
    schemaVersion: BACKUP_SCHEMA_VERSION,
    exportedAt,
    ...formatEntities(records, tables),
  });
  // `parseBackup` takes an unescaped U+FFFD for a decoding error.
  return json.replace(/\ufffd/g, '\\ufffd');
}
