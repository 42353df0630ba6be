import { defineTable } from '../../database/table';
import { hitchPositionSchema, levelCalibrationSchema } from './calibrationSchemas';
import { levelSettingsSchema } from './levelSettings';

export const levelCalibrationTable = defineTable({
  key: 'levelCalibration',
  schema: levelCalibrationSchema,
  isSingleton: true,
  isDeviceLocal: true,
});

export const levelSettingsTable = defineTable({
  key: 'levelSettings',
  schema: levelSettingsSchema,
  isSingleton: true,
});

/** Device-local, because the stored pitch includes this phone's bias. */
export const hitchPositionTable = defineTable({
  key: 'hitchPosition',
  schema: hitchPositionSchema,
  isSingleton: true,
  isDeviceLocal: true,
});

export const LEVEL_TABLES = [levelCalibrationTable, levelSettingsTable, hitchPositionTable] as const;
