import { defineTable } from '../../database/table';
import { itemSchema } from './item';

export const itemTable = defineTable({ key: 'items', schema: itemSchema });

export const INVENTORY_TABLES = [itemTable] as const;
