import { z } from 'zod';
import {
  localDateSchema,
  makeOptional,
  SINGLETON_ID,
  singletonIdSchema,
  timestampSchema,
} from '../../lib/fieldSchemas';
import { addDays, type LocalDate } from '../../lib/localDate';

const REMINDER_INTERVAL_DAYS = 30;

export const backupStatusSchema = z.object({
  id: singletonIdSchema,
  /** The number of commands that have changed the user's data. */
  revision: z.int(),
  exportedRevision: z.int(),
  exportedAt: makeOptional(timestampSchema),
  /** The revision and the date of the last daily snapshot. */
  snapshotRevision: z.int(),
  snapshotDate: makeOptional(localDateSchema),
  /** The first date on which the export reminder can appear. */
  reminderDate: localDateSchema,
});

export type BackupStatus = z.infer<typeof backupStatusSchema>;

export function calculateReminderDate(currentDate: LocalDate): LocalDate {
  return addDays(currentDate, REMINDER_INTERVAL_DAYS);
}

export function createInitialBackupStatus(currentDate: LocalDate): BackupStatus {
  return {
    id: SINGLETON_ID,
    revision: 0,
    exportedRevision: 0,
    exportedAt: null,
    snapshotRevision: 0,
    snapshotDate: null,
    reminderDate: calculateReminderDate(currentDate),
  };
}

/** The fields to store when the data of `revision` is in a file that was exported at `exportedAt`. */
export function createExportedFields(
  revision: number,
  exportedAt: string,
  currentDate: LocalDate,
): Partial<BackupStatus> {
  return { exportedRevision: revision, exportedAt, reminderDate: calculateReminderDate(currentDate) };
}

export function isBeforeLastExport(status: BackupStatus, timestamp: string): boolean {
  return status.exportedAt !== null && Date.parse(timestamp) < Date.parse(status.exportedAt);
}

export function hasUnexportedChanges(status: BackupStatus): boolean {
  return status.revision > status.exportedRevision;
}

export function isExportReminderDue(status: BackupStatus, currentDate: LocalDate): boolean {
  return hasUnexportedChanges(status) && currentDate >= status.reminderDate;
}

export function isDailySnapshotDue(status: BackupStatus, currentDate: LocalDate): boolean {
  return status.revision > status.snapshotRevision && status.snapshotDate !== currentDate;
}
