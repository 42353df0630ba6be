import { z } from 'zod';
import { DISTANCE_UNITS } from '../../lib/distance';
import { idSchema, localDateSchema, makeOptional, singletonIdSchema } from '../../lib/fieldSchemas';
import { addDays, type LocalDate } from '../../lib/localDate';

export const MAX_NIGHT_COUNT = 180;
export const MAX_TRIP_DISTANCE = 100_000;

export const tripSchema = z.object({
  id: singletonIdSchema,
  departureDate: localDateSchema,
  nightCount: z.int().min(1).max(MAX_NIGHT_COUNT),
  /** Round trip, in `distanceUnit`. */
  distance: makeOptional(z.number().positive().max(MAX_TRIP_DISTANCE)),
  distanceUnit: z.enum(DISTANCE_UNITS),
  campsiteId: makeOptional(idSchema),
  hasShorePower: z.boolean().default(false),
});

/** Hides the finding with `findingKey` for the current trip. */
export const tripDismissalSchema = z.object({ id: idSchema, findingKey: z.string().min(1).max(100) });

export type Trip = z.infer<typeof tripSchema>;
export type TripValues = Omit<Trip, 'id'>;

export function calculateReturnDate(trip: Pick<Trip, 'departureDate' | 'nightCount'>): LocalDate {
  return addDays(trip.departureDate, trip.nightCount);
}

/** A trip is current through its return date. */
export function hasTripEnded(
  trip: Pick<Trip, 'departureDate' | 'nightCount'>,
  currentDate: LocalDate,
): boolean {
  return calculateReturnDate(trip) < currentDate;
}
