import type { Row, Table } from '../../database/table';
import { describeFieldIssue, describeRecord, InvalidBackupError, quoteValue } from './backupMessages';
import type { Reference } from './backupReferences';

export type JsonObject = Record<string, unknown>;

interface EntityContext {
  /** The references of the table, each with the ids that the file holds for its parent. */
  references: readonly (Reference & { parentIds: ReadonlySet<string> })[];
  /** The file's `settings.distanceUnit`. */
  distanceUnit: unknown;
  /** The file's service records, not yet validated. */
  serviceRecordsByTaskId: ReadonlyMap<unknown, readonly JsonObject[]>;
}

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listRecords(table: Table, entity: unknown): unknown[] {
  if (table.isSingleton) return entity === undefined || entity === null ? [] : [entity];
  if (entity === undefined) return [];
  if (Array.isArray(entity)) return entity;
  throw new InvalidBackupError(`“${table.key}” is ${quoteValue(entity)}, but must be a list of records.`);
}

/** A `lastDoneAt` that comes from a service record must not remain after that record is deleted. */
function deriveInitialDoneAt({ id, lastDoneAt }: JsonObject, context: EntityContext): unknown {
  const isRecordDate = context.serviceRecordsByTaskId.get(id)?.some(({ doneAt }) => doneAt === lastDoneAt);
  return isRecordDate ? null : lastDoneAt;
}

/** Derives the optional fields whose schema default would change the meaning of `record`. */
function deriveMissingFields(table: Table, record: JsonObject, context: EntityContext): JsonObject {
  if (table.key === 'maintenanceTasks' && record.initialDoneAt === undefined)
    return { ...record, initialDoneAt: deriveInitialDoneAt(record, context) };
  if (table.key === 'serviceRecords' && record.odometerUnit === undefined)
    return { ...record, odometerUnit: context.distanceUnit };
  return record;
}

function parseRecord(
  table: Table,
  record: JsonObject,
  context: EntityContext,
  createError: (problem: string) => Error,
): Row {
  const result = table.schema.safeParse(deriveMissingFields(table, record, context));
  if (result.success) return result.data;

  const issue = result.error.issues[0]!;
  const schemaFieldName = String(issue.path[0]);
  const isDerived = schemaFieldName === 'initialDoneAt' && record.initialDoneAt === undefined;
  const fieldName = isDerived ? 'lastDoneAt' : schemaFieldName;
  throw createError(describeFieldIssue(fieldName, record[fieldName], issue));
}

/** Validates the JSON value of one table. Throws `InvalidBackupError` for the first invalid record. */
export function parseEntity(table: Table, entity: unknown, context: EntityContext): Row[] {
  const indexById = new Map<string, number>();

  return listRecords(table, entity).map((record, index) => {
    if (!isJsonObject(record)) {
      throw new InvalidBackupError(
        `${describeRecord(table.key, index, {})} is ${quoteValue(record)}, but must be a record with fields.`,
      );
    }
    const createError = (problem: string): Error =>
      new InvalidBackupError(`${describeRecord(table.key, index, record)}: ${problem}.`);

    const row = parseRecord(table, record, context, createError);

    const earlierIndex = indexById.get(row.id);
    if (earlierIndex !== undefined)
      throw createError(`“id” is ${quoteValue(row.id)}, the same as in record ${earlierIndex + 1}`);
    indexById.set(row.id, index);

    for (const { fieldName, parentKey, parentIds } of context.references) {
      const parentId = record[fieldName];
      if (typeof parentId === 'string' && !parentIds.has(parentId))
        throw createError(`“${fieldName}” is ${quoteValue(parentId)}, which is not in “${parentKey}”`);
    }
    return row;
  });
}
