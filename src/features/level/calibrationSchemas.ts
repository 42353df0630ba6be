import { z } from 'zod';
import { singletonIdSchema, timestampSchema } from '../../lib/fieldSchemas';
import { MAX_ANGLE } from './tilt';

const angleSchema = z.number().min(-MAX_ANGLE).max(MAX_ANGLE);

export const levelCalibrationSchema = z.object({
  id: singletonIdSchema,
  pitchOffset: angleSchema,
  rollOffset: angleSchema,
});

export const hitchPositionSchema = z.object({
  id: singletonIdSchema,
  /** Uncalibrated, so that calibrating after unhitching does not move the target. */
  rawPitch: angleSchema,
  savedAt: timestampSchema,
});
