import { z } from 'zod';
import { DATASET_NAMES } from './datasets/createDataset';
import { LOCATION_OUTCOMES } from './fakes/fakeLocationSource';
import { DATABASE_FAULTS } from './fakes/faultyDatabaseFile';

/** The query parameters of the preview. */
const previewOptionsSchema = z.object({
  dataset: z.enum(DATASET_NAMES).optional(),
  reset: z.stringbool().default(true),
  database: z.enum(DATABASE_FAULTS).default('none'),
  location: z.enum(LOCATION_OUTCOMES).default('granted'),
  latitude: z.coerce.number().optional(),
  sensors: z.enum(['none', 'silent', 'inaccurate']).optional(),
  torch: z.literal('none').optional(),
  notifications: z.literal('denied').optional(),
  locale: z.enum(['us', 'metric']).default('us'),
  fontScale: z.coerce.number().positive().default(1),
  pitch: z.coerce.number().default(0.8),
  roll: z.coerce.number().default(1.5),
  heading: z.coerce.number().default(302),
  now: z.coerce.date().optional(),
});

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;

export function parsePreviewOptions(queryString: string): PreviewOptions {
  return previewOptionsSchema.parse(Object.fromEntries(new URLSearchParams(queryString)));
}
