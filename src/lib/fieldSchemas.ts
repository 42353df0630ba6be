import { z } from 'zod';

export const MAX_NAME_LENGTH = 200;
export const MAX_NOTES_LENGTH = 10_000;
export const SINGLETON_ID = 'singleton';

export const idSchema = z.string().min(1).max(64);
export const singletonIdSchema = z.literal(SINGLETON_ID).default(SINGLETON_ID);
export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const localDateSchema = z.iso.date();
export const timestampSchema = z.iso.datetime({ offset: true });

/** An absent value is null in the store, in SQLite and in backups. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema): z.ZodDefault<z.ZodNullable<Schema>> {
  return schema.nullable().default(null);
}

export const notesSchema = makeOptional(z.string().max(MAX_NOTES_LENGTH));
