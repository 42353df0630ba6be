import { z } from 'zod';
import { defineTable } from '../database/table';
import { singletonIdSchema } from '../lib/fieldSchemas';

const lastFixSchema = z.object({
  id: singletonIdSchema,
  latitude: z.number().min(-90).max(90),
  longitude: z.number().min(-180).max(180),
  accuracy: z.number(),
  timestamp: z.number(),
});

/** The app stores its own last known fix, because iOS provides none. */
export const lastFixTable = defineTable({
  key: 'lastFix',
  schema: lastFixSchema,
  isSingleton: true,
  isDeviceLocal: true,
});
