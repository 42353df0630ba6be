import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  makeOptional,
  nameSchema,
  notesSchema,
  timestampSchema,
} from '../../lib/fieldSchemas';
import { MAX_QUANTITY } from '../inventory/item';
import { MAX_METER_VALUE, meterUnitSchema, meterValueSchema, type MeterValue } from '../vehicles/meter';

export const taskSchema = z.object({
  id: idSchema,
  name: nameSchema,
  vehicleId: makeOptional(idSchema),
  intervalDays: z.int().min(1).max(3650),
  meterInterval: makeOptional(z.number().positive().max(MAX_METER_VALUE)),
  meterIntervalUnit: meterUnitSchema.default('mi'),
  /** The date typed in "Last completed". It is not a service record. */
  initialDoneAt: makeOptional(localDateSchema),
  initialOdometer: makeOptional(meterValueSchema),
  initialOdometerUnit: meterUnitSchema.default('mi'),
  /** Orders `initialOdometer` among the meter's entries. Null when it was entered at `createdAt`. */
  initialOdometerEnteredAt: makeOptional(timestampSchema),
  notes: notesSchema,
  createdAt: timestampSchema,
});

export const taskSpareSchema = z.object({
  id: idSchema,
  taskId: idSchema,
  itemId: idSchema,
  /** The quantity that one completion requires. */
  quantity: z.number().positive().max(MAX_QUANTITY),
});

export type MaintenanceTask = z.infer<typeof taskSchema>;
export type TaskSpare = z.infer<typeof taskSpareSchema>;
/** The fields that the user edits. */
export type TaskValues = Omit<MaintenanceTask, 'id' | 'createdAt' | 'initialOdometerEnteredAt'>;
export type SpareValues = Pick<TaskSpare, 'itemId' | 'quantity'>;

export const NEW_TASK_VALUES: TaskValues = {
  name: '',
  vehicleId: null,
  intervalDays: 90,
  meterInterval: null,
  meterIntervalUnit: 'mi',
  initialDoneAt: null,
  initialOdometer: null,
  initialOdometerUnit: 'mi',
  notes: null,
};

export function getMeterInterval(task: TaskValues): MeterValue | null {
  return task.meterInterval === null ? null : { value: task.meterInterval, unit: task.meterIntervalUnit };
}

export function getInitialOdometer(task: TaskValues): MeterValue | null {
  return task.initialOdometer === null
    ? null
    : { value: task.initialOdometer, unit: task.initialOdometerUnit };
}

/** False for a correction: a changed `initialOdometer` with the same `initialDoneAt`. */
export function hasNewInitialOdometer(storedValues: TaskValues, values: TaskValues): boolean {
  if (values.initialOdometer === storedValues.initialOdometer) return false;
  return storedValues.initialOdometer === null || values.initialDoneAt !== storedValues.initialDoneAt;
}
