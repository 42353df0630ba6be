import { isValidLatitude, isValidLongitude } from 'geolib';
import { z } from 'zod';
import { idSchema, makeOptional, nameSchema, notesSchema, timestampSchema } from '../../lib/fieldSchemas';

export const AMENITIES = ['water', 'electricity', 'dumpStation', 'cellSignal'] as const;
export type Amenity = (typeof AMENITIES)[number];

export const AMENITY_LABELS: Record<Amenity, string> = {
  water: 'Water',
  electricity: 'Electricity',
  dumpStation: 'Dump station',
  cellSignal: 'Cell signal',
};

export const MAX_RATING = 5;
export const MAX_NIGHT_COUNT = 3650;

export const COORDINATE_RANGE_MESSAGES = {
  lat: 'Latitude must be between −90 and 90',
  lon: 'Longitude must be between −180 and 180',
};

export const ratingSchema = makeOptional(z.int().min(1).max(MAX_RATING));

export const campsiteSchema = z.object({
  id: idSchema,
  name: nameSchema,
  lat: z.number().refine(isValidLatitude, COORDINATE_RANGE_MESSAGES.lat),
  lon: z.number().refine(isValidLongitude, COORDINATE_RANGE_MESSAGES.lon),
  accuracyM: makeOptional(z.number().min(0)),
  rating: ratingSchema,
  water: z.boolean(),
  electricity: z.boolean(),
  dumpStation: z.boolean(),
  cellSignal: z.boolean(),
  visitLimitNights: makeOptional(z.int().min(1).max(MAX_NIGHT_COUNT)),
  notes: notesSchema,
  createdAt: timestampSchema,
});

export type Campsite = z.infer<typeof campsiteSchema>;
/** The fields that the user edits. */
export type CampsiteValues = Omit<Campsite, 'id' | 'createdAt'>;
