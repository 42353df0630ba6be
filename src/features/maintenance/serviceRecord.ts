import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  makeOptional,
  notesSchema,
  timestampSchema,
} from '../../lib/fieldSchemas';
import { compareStrings } from '../../lib/text';
import { meterUnitSchema, meterValueSchema, type MeterValue } from '../vehicles/meter';

export const MAX_COST = 9_999_999;

export const serviceRecordSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  doneAt: localDateSchema,
  odometer: makeOptional(meterValueSchema),
  odometerUnit: meterUnitSchema.default('mi'),
  cost: makeOptional(z.number().min(0).max(MAX_COST)),
  note: notesSchema,
  createdAt: makeOptional(timestampSchema),
});

export type ServiceRecord = z.infer<typeof serviceRecordSchema>;
/** The fields that the user edits. */
export type RecordValues = Omit<ServiceRecord, 'id' | 'taskId' | 'createdAt'>;

export function getOdometer(record: RecordValues): MeterValue | null {
  return record.odometer === null ? null : { value: record.odometer, unit: record.odometerUnit };
}

/** Newest first by `doneAt`, then by the time of entry. */
export function compareRecords(left: ServiceRecord, right: ServiceRecord): number {
  return (
    compareStrings(right.doneAt, left.doneAt) ||
    compareStrings(right.createdAt ?? '', left.createdAt ?? '') ||
    compareStrings(right.id, left.id)
  );
}
