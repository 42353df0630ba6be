import { z } from 'zod';
import type { DistanceUnit } from '../../lib/distance';
import { createNumberFieldSchema, createOptionalTextFieldSchema } from '../../lib/formSchemas';
import type { Formatter } from '../../lib/formatter';
import type { LocalDate } from '../../lib/localDate';
import { getMeterUnit, type MeterUnit, type MeterValue } from '../vehicles/meter';
import { formatMeterInput, getPrecisionError, resolveMeterInput } from '../vehicles/meterInput';
import type { Vehicle } from '../vehicles/vehicle';
import {
  getInitialOdometer,
  getMeterInterval,
  taskSchema,
  taskSpareSchema,
  type SpareValues,
  type TaskValues,
} from './task';

export interface TaskFormInput {
  name: string;
  intervalDays: string;
  lastDoneAt: LocalDate | null;
  notes: string;
  vehicleId: string | null;
  meterInterval: string;
  initialOdometer: string;
  spares: { itemId: string; quantity: string }[];
}

export interface TaskFormOutput {
  values: TaskValues;
  spares: SpareValues[];
}

/** The state at the time the form opens. */
export interface TaskFormContext extends TaskFormOutput {
  lastDoneAt: LocalDate | null;
  vehicles: readonly Vehicle[];
  distanceUnit: DistanceUnit;
}

/** Null without a vehicle. */
export function getFormMeterUnit(
  vehicleId: string | null,
  { vehicles, distanceUnit }: TaskFormContext,
): MeterUnit | null {
  const vehicle = vehicles.find(({ id }) => id === vehicleId);
  return vehicle ? getMeterUnit(vehicle.meterType, distanceUnit) : null;
}

export function createTaskFormSchema(
  context: TaskFormContext,
  decimalSeparator: string,
): z.ZodType<TaskFormOutput, TaskFormInput> {
  const { shape } = taskSchema;
  const storedValues = context.values;
  const spareSchema = z.object({
    itemId: taskSpareSchema.shape.itemId,
    quantity: createNumberFieldSchema(taskSpareSchema.shape.quantity, decimalSeparator),
  });

  return z
    .object({
      name: shape.name,
      intervalDays: createNumberFieldSchema(shape.intervalDays, decimalSeparator),
      lastDoneAt: shape.initialDoneAt.unwrap(),
      notes: createOptionalTextFieldSchema(shape.notes),
      vehicleId: shape.vehicleId.unwrap(),
      meterInterval: createNumberFieldSchema(shape.meterInterval, decimalSeparator),
      initialOdometer: createNumberFieldSchema(shape.initialOdometer, decimalSeparator),
      spares: z.array(spareSchema),
    })
    .superRefine((fields, refinement) => {
      const unit = getFormMeterUnit(fields.vehicleId, context);
      for (const fieldName of ['meterInterval', 'initialOdometer'] as const) {
        const message = unit && getPrecisionError(fields[fieldName], unit);
        if (message) refinement.addIssue({ code: 'custom', path: [fieldName], message });
      }
    })
    .transform(({ lastDoneAt, meterInterval, initialOdometer, spares, ...fields }) => {
      const unit = getFormMeterUnit(fields.vehicleId, context);
      const resolveValue = (value: number | null, stored: MeterValue | null): MeterValue | null =>
        value === null || unit === null ? null : resolveMeterInput({ value, unit }, stored);
      const interval = resolveValue(meterInterval, getMeterInterval(storedValues));
      const odometer = resolveValue(initialOdometer, getInitialOdometer(storedValues));
      const values: TaskValues = {
        ...fields,
        // The field can show a record's date. Storing that would outlive the record's deletion.
        initialDoneAt: lastDoneAt === context.lastDoneAt ? storedValues.initialDoneAt : lastDoneAt,
        meterInterval: interval?.value ?? null,
        meterIntervalUnit: interval?.unit ?? context.distanceUnit,
        initialOdometer: odometer?.value ?? null,
        initialOdometerUnit: odometer?.unit ?? context.distanceUnit,
      };
      return { values, spares };
    });
}

export function toTaskFormInput(
  { values, spares, lastDoneAt, distanceUnit }: TaskFormContext,
  formatter: Formatter,
): TaskFormInput {
  return {
    name: values.name,
    intervalDays: formatter.formatInput(values.intervalDays),
    lastDoneAt,
    notes: values.notes ?? '',
    vehicleId: values.vehicleId,
    meterInterval: formatMeterInput(getMeterInterval(values), distanceUnit, formatter),
    initialOdometer: formatMeterInput(getInitialOdometer(values), distanceUnit, formatter),
    spares: spares.map(({ itemId, quantity }) => ({ itemId, quantity: formatter.formatInput(quantity) })),
  };
}
