import { defineTable } from '../../database/table';
import { draftLoadSchema, loadSchema, solarDraftSchema, solarProfileSchema } from './solarSetup';

export const solarProfileTable = defineTable({ key: 'solarProfiles', schema: solarProfileSchema });
export const loadTable = defineTable({ key: 'loads', schema: loadSchema });
export const solarDraftTable = defineTable({
  key: 'solarDraft',
  schema: solarDraftSchema,
  isSingleton: true,
});
export const draftLoadTable = defineTable({ key: 'draftLoads', schema: draftLoadSchema });

export const SOLAR_TABLES = [solarProfileTable, loadTable, solarDraftTable, draftLoadTable] as const;
