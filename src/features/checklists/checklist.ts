import { z } from 'zod';
import { idSchema, makeOptional, nameSchema, timestampSchema } from '../../lib/fieldSchemas';
import { compareStrings } from '../../lib/text';

export const DEPARTURE_CHECKLIST_ID = 'departure';
const STALE_CHECK_AGE_MS = 12 * 3_600_000;

const checklistIdSchema = idSchema.default(DEPARTURE_CHECKLIST_ID);
const sortOrderSchema = z.int32();

export const checklistSchema = z.object({ id: idSchema, name: nameSchema, sortOrder: sortOrderSchema });

export const checklistItemSchema = z.object({
  id: idSchema,
  checklistId: checklistIdSchema,
  label: nameSchema,
  sortOrder: sortOrderSchema,
  checked: z.boolean(),
  checkedAt: makeOptional(timestampSchema),
});

export const checklistRunSchema = z.object({
  id: idSchema,
  checklistId: checklistIdSchema,
  completedAt: timestampSchema,
});

export type Checklist = z.infer<typeof checklistSchema>;
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
export type ChecklistRun = z.infer<typeof checklistRunSchema>;

/** A recorded run, with the items that were checked before the action that completed it. */
export interface Completion {
  run: ChecklistRun;
  previouslyCheckedItems: ChecklistItem[];
}

export function compareSortOrder(
  left: { id: string; sortOrder: number },
  right: { id: string; sortOrder: number },
): number {
  return left.sortOrder - right.sortOrder || compareStrings(left.id, right.id);
}

export function getNextSortOrder(rows: readonly { sortOrder: number }[]): number {
  return Math.max(-1, ...rows.map((row) => row.sortOrder)) + 1;
}

/** Returns the age of the oldest check if it is above 12 hours, else null. */
export function getStaleCheckAgeMs(items: readonly ChecklistItem[], now: number): number | null {
  const ageMs = Math.max(
    0,
    ...items.map(({ checkedAt }) => (checkedAt === null ? 0 : now - Date.parse(checkedAt))),
  );
  return ageMs > STALE_CHECK_AGE_MS ? ageMs : null;
}

/** Returns the index that a row has after a vertical drag by `offset`: it passes each row at that row's middle. */
export function calculateDropIndex(
  rowHeights: readonly number[],
  startIndex: number,
  offset: number,
): number {
  const direction = offset < 0 ? -1 : 1;
  let remainingDistance = Math.abs(offset);
  let index = startIndex;
  while (remainingDistance > (rowHeights[index + direction] ?? Infinity) / 2) {
    index += direction;
    remainingDistance -= rowHeights[index]!;
  }
  return index;
}
