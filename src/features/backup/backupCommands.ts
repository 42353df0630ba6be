import { updateRow } from '../../database/rowQueries';
import { SINGLETON_ID } from '../../lib/fieldSchemas';
import { createCommand } from '../../store/createCommand';
import { calculateReminderDate, createExportedFields } from './backupStatus';
import { backupStatusTable } from './backupTables';

export const recordExport = createCommand(
  'backup/exportRecorded',
  ({ transaction, timestamp, currentDate }, exportedRevision: number) =>
    updateRow(
      transaction,
      backupStatusTable,
      SINGLETON_ID,
      createExportedFields(exportedRevision, timestamp, currentDate),
    ),
);

export const recordDailySnapshot = createCommand(
  'backup/dailySnapshotRecorded',
  ({ transaction, currentDate }, snapshotRevision: number) =>
    updateRow(transaction, backupStatusTable, SINGLETON_ID, { snapshotRevision, snapshotDate: currentDate }),
);

export const dismissExportReminder = createCommand(
  'backup/exportReminderDismissed',
  ({ transaction, currentDate }) =>
    updateRow(transaction, backupStatusTable, SINGLETON_ID, {
      reminderDate: calculateReminderDate(currentDate),
    }),
);
