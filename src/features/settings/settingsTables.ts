import { defineTable } from '../../database/table';
import { settingsSchema } from './settings';

export const settingsTable = defineTable({ key: 'settings', schema: settingsSchema, isSingleton: true });

export const SETTINGS_TABLES = [settingsTable] as const;
