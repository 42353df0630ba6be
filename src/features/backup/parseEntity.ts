import type { Row, Table } from '../../database/table';
import { describeFieldIssue, describeRecord, InvalidBackupError, quoteValue } from './backupMessages';
import type { Reference } from './backupReferences';

export type JsonObject = Record<string, unknown>;

/** The references of one table, each with the ids that the file holds for its parent. */
export type ResolvedReference = Reference & { parentIds: ReadonlySet<string> };

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listRecords(table: Table, entity: unknown): unknown[] {
  if (table.isSingleton) return entity === undefined || entity === null ? [] : [entity];
  if (entity === undefined) return [];
  if (Array.isArray(entity)) return entity;
  throw new InvalidBackupError(`“${table.key}” is ${quoteValue(entity)}, but must be a list of records.`);
}

function parseRecord(table: Table, record: JsonObject, createError: (problem: string) => Error): Row {
  const usesLastDoneAt = table.key === 'maintenanceTasks' && record.initialDoneAt === undefined;
  const result = table.schema.safeParse(
    usesLastDoneAt ? { ...record, initialDoneAt: record.lastDoneAt } : record,
  );
  if (result.success) return result.data;

  const issue = result.error.issues[0]!;
  if (issue.path.length === 0) throw createError('its fields contradict each other');
  const schemaFieldName = String(issue.path[0]);
  const fieldName = usesLastDoneAt && schemaFieldName === 'initialDoneAt' ? 'lastDoneAt' : schemaFieldName;
  throw createError(describeFieldIssue(fieldName, record[fieldName], issue));
}

/** Validates the JSON value of one table. Throws `InvalidBackupError` for the first invalid record. */
export function parseEntity(table: Table, entity: unknown, references: readonly ResolvedReference[]): Row[] {
  const indexById = new Map<string, number>();

  return listRecords(table, entity).map((record, index) => {
    if (!isJsonObject(record)) {
      throw new InvalidBackupError(
        `${describeRecord(table.key, index, {})} is ${quoteValue(record)}, but must be a record with fields.`,
      );
    }
    const createError = (problem: string): Error =>
      new InvalidBackupError(`${describeRecord(table.key, index, record)}: ${problem}.`);

    const row = parseRecord(table, record, createError);

    const earlierIndex = indexById.get(row.id);
    if (earlierIndex !== undefined)
      throw createError(`“id” is ${quoteValue(row.id)}, the same as in record ${earlierIndex + 1}`);
    indexById.set(row.id, index);

    for (const { fieldName, parentKey, parentIds } of references) {
      const parentId = record[fieldName];
      if (typeof parentId === 'string' && !parentIds.has(parentId))
        throw createError(`“${fieldName}” is ${quoteValue(parentId)}, which is not in “${parentKey}”`);
    }
    return row;
  });
}
