import { z } from 'zod';
import { idSchema, localDateSchema, makeOptional, notesSchema } from '../../lib/fieldSchemas';
import { compareStrings } from '../../lib/text';
import { MAX_NIGHT_COUNT, ratingSchema } from './campsite';

export const MAX_VISIT_COST = 1_000_000;

export const visitSchema = z.object({
  id: idSchema,
  campsiteId: idSchema,
  /** The arrival date. */
  date: localDateSchema,
  /** Null while the visit is open, and when the count is unknown. */
  nights: makeOptional(z.int().min(0).max(MAX_NIGHT_COUNT)),
  /** Only an explicit user action opens a visit, so a visit with only a date counts no nights. */
  isOpen: z.boolean().default(false),
  /** The last date on which the user confirmed an open visit. Null stands for `date`. */
  confirmedDate: makeOptional(localDateSchema),
  siteNumber: makeOptional(z.string().trim().max(40)),
  /** The total for the visit, in the phone's currency. */
  cost: makeOptional(z.number().min(0).max(MAX_VISIT_COST)),
  rating: ratingSchema,
  notes: notesSchema,
});

export type Visit = z.infer<typeof visitSchema>;

/** Newest first. On the same date, an open visit is the newer one. */
export function compareVisits(left: Visit, right: Visit): number {
  return compareStrings(right.date, left.date) || Number(right.isOpen) - Number(left.isOpen);
}
