import { defineTable } from '../../database/table';
import { reminderSettingsSchema } from './reminders';
import { serviceRecordSchema } from './serviceRecord';
import { taskSchema, taskSpareSchema } from './task';

export const taskTable = defineTable({ key: 'maintenanceTasks', schema: taskSchema });
export const serviceRecordTable = defineTable({ key: 'serviceRecords', schema: serviceRecordSchema });
export const taskSpareTable = defineTable({ key: 'taskSpares', schema: taskSpareSchema });
export const reminderSettingsTable = defineTable({
  key: 'reminderSettings',
  schema: reminderSettingsSchema,
  isSingleton: true,
});

export const MAINTENANCE_TABLES = [
  taskTable,
  serviceRecordTable,
  taskSpareTable,
  reminderSettingsTable,
] as const;
