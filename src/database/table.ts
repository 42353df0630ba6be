import type { z } from 'zod';

export interface Row {
  id: string;
}

interface Column {
  fieldName: string;
  sqlName: string;
  isBoolean: boolean;
}

interface TableOptions<Key extends string, Schema> {
  /** camelCase name in the store and in backups. The SQL name is its snake_case form. */
  key: Key;
  schema: Schema;
  /** The table holds at most one row, whose id is `SINGLETON_ID`. */
  isSingleton?: boolean;
  /** The rows describe this phone, so a restore does not replace them. */
  isDeviceLocal?: boolean;
}

export interface Table<TableRow extends Row = Row, Key extends string = string> extends TableOptions<
  Key,
  z.ZodType<TableRow>
> {
  sqlName: string;
  columns: readonly Column[];
}

function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Maps each field of `options.schema` to the snake_case column of the same name. */
export function defineTable<Key extends string, TableRow extends Row>(
  options: TableOptions<Key, z.ZodType<TableRow> & { shape: Record<string, z.ZodType> }>,
): Table<TableRow, Key> {
  const columns = Object.entries(options.schema.shape).map(([fieldName, fieldSchema]) => ({
    fieldName,
    sqlName: toSnakeCase(fieldName),
    isBoolean: fieldSchema.safeParse(true).success,
  }));
  return { ...options, sqlName: toSnakeCase(options.key), columns };
}
