import type { Table } from '../../database/table';

export interface Reference {
  fieldName: string;
  parentKey: string;
}

/**
 * Derives the foreign keys of `table` from its field names, so that a backup is validated without SQLite:
 * `campsiteId` references `campsites`, and `taskId` references `maintenanceTasks`.
 * A test compares the result with the foreign keys of the database.
 */
export function findReferences(table: Table, tables: readonly Table[]): Reference[] {
  return table.columns.flatMap(({ fieldName, sqlName }) => {
    if (!sqlName.endsWith('_id')) return [];
    const pluralNoun = sqlName.replace(/_id$/, 's');
    const parent =
      tables.find((candidate) => candidate.sqlName === pluralNoun) ??
      tables.find((candidate) => candidate.sqlName.endsWith(`_${pluralNoun}`));
    return parent ? [{ fieldName, parentKey: parent.key }] : [];
  });
}
