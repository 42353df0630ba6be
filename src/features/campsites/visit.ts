import { z } from 'zod';
import { groupBy } from '../../lib/collections';
import { idSchema, localDateSchema, makeOptional, notesSchema } from '../../lib/fieldSchemas';
import type { LocalDate } from '../../lib/localDate';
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
  campsiteNumber: makeOptional(z.string().trim().max(40)),
  /** The total for the visit, in the phone's currency. */
  cost: makeOptional(z.number().min(0).max(MAX_VISIT_COST)),
  rating: ratingSchema,
  notes: notesSchema,
});

export type Visit = z.infer<typeof visitSchema>;
/** The fields that the user edits. */
export type VisitValues = Omit<Visit, 'id' | 'campsiteId' | 'confirmedDate'>;

/** Newest first. On the same date, an open visit is the newer one. */
export function compareVisits(left: Visit, right: Visit): number {
  return compareStrings(right.date, left.date) || Number(right.isOpen) - Number(left.isOpen);
}

export function createVisitValues(date: LocalDate): VisitValues {
  return { date, nights: null, isOpen: false, campsiteNumber: null, cost: null, rating: null, notes: null };
}

/** Each list is newest first and has at least one visit. */
export type VisitsByCampsiteId = ReadonlyMap<string, readonly Visit[]>;

export function groupVisitsByCampsite(visits: readonly Visit[]): VisitsByCampsiteId {
  const visitsByCampsiteId = groupBy(visits, (visit) => visit.campsiteId);
  for (const campsiteVisits of visitsByCampsiteId.values()) campsiteVisits.sort(compareVisits);
  return visitsByCampsiteId;
}
