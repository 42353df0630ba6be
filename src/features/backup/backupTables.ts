import { defineTable } from '../../database/table';
import { backupStatusSchema } from './backupStatus';

export const backupStatusTable = defineTable({
  key: 'backupStatus',
  schema: backupStatusSchema,
  isSingleton: true,
  isDeviceLocal: true,
});

export const BACKUP_TABLES = [backupStatusTable] as const;
