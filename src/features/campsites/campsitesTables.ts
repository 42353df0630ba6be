import { defineTable } from '../../database/table';
import { campsiteSchema } from './campsite';
import { visitSchema } from './visit';

export const campsiteTable = defineTable({ key: 'campsites', schema: campsiteSchema });
export const visitTable = defineTable({ key: 'visits', schema: visitSchema });

export const CAMPSITES_TABLES = [campsiteTable, visitTable] as const;
