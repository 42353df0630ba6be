import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { z } from 'zod';
import type { Row, Table } from '../../database/table';
import { groupBy } from '../../lib/collections';
import { timestampSchema } from '../../lib/fieldSchemas';
import { isGarbled } from '../../lib/isGarbled';
import {
  BACKUP_SCHEMA_VERSION,
  getRestoredTables,
  MAX_BACKUP_MEGABYTES,
  type Backup,
  type BackupRecords,
} from './backupFormat';
import { describeFieldIssue, InvalidBackupError } from './backupMessages';
import { findReferences } from './backupReferences';
import { isJsonObject, parseEntity, type JsonObject } from './parseEntity';

export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1_000_000;
export const BACKUP_TOO_LARGE_MESSAGE = `This file is larger than ${MAX_BACKUP_MEGABYTES} MB, the limit for a backup.`;
const WRONG_ENCODING_MESSAGE =
  'This file is not saved as UTF-8 text, so some letters would come out wrong. Use the original backup, or save it again as UTF-8.';

/** A file without one of these is incomplete, and restoring it would erase that entity. */
const REQUIRED_KEYS = [
  'items',
  'maintenanceTasks',
  'serviceRecords',
  'campsites',
  'visits',
  'solarProfiles',
  'loads',
  'checklistItems',
  'checklistRuns',
];

const headerSchema = z.object({ schemaVersion: z.int().min(1), exportedAt: timestampSchema });

export type ParseBackupResult =
  (Backup & { errorMessage?: never }) | { errorMessage: string; records?: never };

function startsAsJsonObject(text: string): boolean {
  return text.trimStart().startsWith('{');
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new InvalidBackupError('This file is empty.');
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidBackupError(
      startsAsJsonObject(text)
        ? 'This file is damaged or cut short: its JSON cannot be read.'
        : 'This file is not a backup. A backup is the JSON file that “Export backup” saves.',
    );
  }
}

function parseHeader(document: JsonObject): z.infer<typeof headerSchema> {
  const { schemaVersion } = document;
  if (typeof schemaVersion === 'number' && schemaVersion > BACKUP_SCHEMA_VERSION) {
    throw new InvalidBackupError(
      `This backup was made by a newer version of the app (backup version ${schemaVersion}). Update the app and try again.`,
    );
  }
  const result = headerSchema.safeParse(document);
  if (result.success) return result.data;
  const issue = result.error.issues[0]!;
  const fieldName = String(issue.path[0]);
  throw new InvalidBackupError(`In this file, ${describeFieldIssue(fieldName, document[fieldName], issue)}.`);
}

function parseRecords(document: JsonObject, tables: readonly Table[]): BackupRecords {
  const missingKey = REQUIRED_KEYS.find((key) => document[key] === undefined);
  if (missingKey) throw new InvalidBackupError(`This backup is incomplete: “${missingKey}” is missing.`);

  const distanceUnit = isJsonObject(document.settings) ? document.settings.distanceUnit : undefined;
  const serviceRecords = Array.isArray(document.serviceRecords) ? document.serviceRecords : [];
  const serviceRecordsByTaskId = groupBy(serviceRecords.filter(isJsonObject), ({ taskId }) => taskId);
  const records: Record<string, Row[]> = {};
  for (const table of getRestoredTables(tables)) {
    const references = findReferences(table, tables).map((reference) => ({
      ...reference,
      parentIds: new Set(records[reference.parentKey]?.map((row) => row.id)),
    }));
    records[table.key] = parseEntity(table, document[table.key], {
      references,
      distanceUnit,
      serviceRecordsByTaskId,
    });
  }
  return records;
}

/** Validates a whole backup against `tables`, which lists parents before their children. */
export function parseBackupText(text: string, tables: readonly Table[]): ParseBackupResult {
  try {
    const document = parseJson(text);
    if (!isJsonObject(document) || document.schemaVersion === undefined)
      throw new InvalidBackupError('This file is not a backup of this app: it has no “schemaVersion”.');
    return { exportedAt: parseHeader(document).exportedAt, records: parseRecords(document, tables) };
  } catch (error) {
    if (error instanceof InvalidBackupError) return { errorMessage: error.message };
    throw error;
  }
}

/** `encoding` applies to a file without a byte order mark. */
export function parseBackup(
  bytes: Uint8Array,
  tables: readonly Table[],
  encoding = 'utf-8',
): ParseBackupResult {
  if (bytes.length > MAX_BACKUP_BYTE_COUNT) return { errorMessage: BACKUP_TOO_LARGE_MESSAGE };
  const text = legacyHookDecode(bytes, encoding);
  if (startsAsJsonObject(text) && isGarbled(text)) return { errorMessage: WRONG_ENCODING_MESSAGE };
  return parseBackupText(text, tables);
}
