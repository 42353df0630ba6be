import { defineTable } from '../../database/table';
import { tripDismissalSchema, tripSchema } from './trip';

export const tripTable = defineTable({ key: 'trip', schema: tripSchema, isSingleton: true });
export const tripDismissalTable = defineTable({ key: 'tripDismissals', schema: tripDismissalSchema });

export const TRIP_CHECK_TABLES = [tripTable, tripDismissalTable] as const;
