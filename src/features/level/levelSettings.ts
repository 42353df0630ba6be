import { z } from 'zod';
import { idSchema, makeOptional, singletonIdSchema } from '../../lib/fieldSchemas';
import { CM_PER_LENGTH_UNIT } from '../../lib/length';

/** The inch range lies within the centimeter range, which is the stored one. */
export const BLOCK_HEIGHT_LIMITS = { in: { minimum: 0.25, maximum: 10 }, cm: { minimum: 0.5, maximum: 30 } };

export const levelSettingsSchema = z.object({
  id: singletonIdSchema,
  /** Null selects the first vehicle that has dimensions. */
  vehicleId: makeOptional(idSchema),
  blockHeightCm: z
    .number()
    .min(BLOCK_HEIGHT_LIMITS.cm.minimum)
    .max(BLOCK_HEIGHT_LIMITS.cm.maximum)
    .default(CM_PER_LENGTH_UNIT.in),
  isSoundEnabled: z.boolean().default(false),
});

export type LevelSettings = z.infer<typeof levelSettingsSchema>;

export const DEFAULT_LEVEL_SETTINGS = levelSettingsSchema.parse({});
