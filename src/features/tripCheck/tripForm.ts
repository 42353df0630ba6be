import { z } from 'zod';
import { convertDistance, type DistanceUnit } from '../../lib/distance';
import type { Formatter } from '../../lib/formatter';
import { createNumberFieldSchema } from '../../lib/formSchemas';
import type { LocalDate } from '../../lib/localDate';
import { roundToDecimals } from '../../lib/numbers';
import { hasTripEnded, tripSchema, type Trip, type TripValues } from './trip';

export type TripFormOutput = Omit<TripValues, 'distanceUnit'>;

export interface TripFormInput extends Pick<Trip, 'departureDate' | 'campsiteId' | 'hasShorePower'> {
  nightCount: string;
  distance: string;
}

export function createTripFormSchema(
  decimalSeparator: string,
  currentDate: LocalDate,
): z.ZodType<TripFormOutput, TripFormInput> {
  const { shape } = tripSchema;
  return z
    .object({
      departureDate: shape.departureDate,
      nightCount: createNumberFieldSchema(shape.nightCount, decimalSeparator),
      distance: createNumberFieldSchema(shape.distance, decimalSeparator),
      campsiteId: shape.campsiteId.unwrap(),
      hasShorePower: shape.hasShorePower.unwrap(),
    })
    .refine((trip) => !hasTripEnded(trip, currentDate), {
      path: ['departureDate'],
      message: 'This trip would already be over',
      when: ({ issues }) => issues.length === 0,
    });
}

export function createNewTripFormInput(currentDate: LocalDate): TripFormInput {
  return { departureDate: currentDate, nightCount: '', distance: '', campsiteId: null, hasShorePower: false };
}

/** The trip's distance in `targetUnit`, to one decimal. */
export function convertTripDistance(
  { distance, distanceUnit }: Trip,
  targetUnit: DistanceUnit,
): number | null {
  return distance === null ? null : roundToDecimals(convertDistance(distance, distanceUnit, targetUnit), 1);
}

export function toTripFormInput(
  trip: Trip,
  distanceUnit: DistanceUnit,
  { formatInput }: Formatter,
): TripFormInput {
  return {
    departureDate: trip.departureDate,
    nightCount: formatInput(trip.nightCount),
    distance: formatInput(convertTripDistance(trip, distanceUnit)),
    campsiteId: trip.campsiteId,
    hasShorePower: trip.hasShorePower,
  };
}
