import { defineTable } from '../../database/table';
import { checklistItemSchema, checklistRunSchema, checklistSchema } from './checklist';

export const checklistTable = defineTable({ key: 'checklists', schema: checklistSchema });
export const checklistItemTable = defineTable({ key: 'checklistItems', schema: checklistItemSchema });
export const checklistRunTable = defineTable({ key: 'checklistRuns', schema: checklistRunSchema });

export const CHECKLISTS_TABLES = [checklistTable, checklistItemTable, checklistRunTable] as const;
