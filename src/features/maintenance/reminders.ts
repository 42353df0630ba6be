import { z } from 'zod';
import { singletonIdSchema } from '../../lib/fieldSchemas';

export const reminderSettingsSchema = z.object({ id: singletonIdSchema, isEnabled: z.boolean() });
