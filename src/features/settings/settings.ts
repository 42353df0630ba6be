import { z } from 'zod';
import { DISTANCE_UNITS, type DistanceUnit } from '../../lib/distance';
import { SINGLETON_ID, singletonIdSchema } from '../../lib/fieldSchemas';

export const settingsSchema = z.object({
  id: singletonIdSchema,
  dueSoonDays: z.int().min(0).max(365),
  distanceUnit: z.enum(DISTANCE_UNITS),
  nightModeDefault: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export function createDefaultSettings(distanceUnit: DistanceUnit): Settings {
  return { id: SINGLETON_ID, dueSoonDays: 7, distanceUnit, nightModeDefault: false };
}
