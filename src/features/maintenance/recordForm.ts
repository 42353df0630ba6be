import { z } from 'zod';
import type { DistanceUnit } from '../../lib/distance';
import { createNumberFieldSchema, createOptionalTextFieldSchema } from '../../lib/formSchemas';
import type { Formatter } from '../../lib/formatter';
import type { LocalDate } from '../../lib/localDate';
import { getDisplayUnit } from '../vehicles/meter';
import { createMeterFieldSchema, formatMeterInput, resolveMeterInput } from '../vehicles/meterInput';
import { getOdometer, serviceRecordSchema, type RecordValues } from './serviceRecord';

export interface RecordFormInput {
  doneAt: LocalDate;
  odometer: string;
  cost: string;
  note: string;
}

export function createRecordFormSchema(
  initialValues: RecordValues,
  context: { currentDate: LocalDate; distanceUnit: DistanceUnit; decimalSeparator: string },
): z.ZodType<RecordValues, RecordFormInput> {
  const { currentDate, distanceUnit, decimalSeparator } = context;
  const { shape } = serviceRecordSchema;
  const unit = getDisplayUnit(initialValues.odometerUnit, distanceUnit);
  return z
    .object({
      // A stored date can be in the future after driving west, and stays valid.
      doneAt: shape.doneAt.refine(
        (date) => date <= currentDate || date === initialValues.doneAt,
        'Pick today or an earlier date',
      ),
      odometer: createMeterFieldSchema(shape.odometer, unit, decimalSeparator),
      cost: createNumberFieldSchema(shape.cost, decimalSeparator),
      note: createOptionalTextFieldSchema(shape.note),
    })
    .transform(({ odometer: value, ...fields }) => {
      const odometer = value === null ? null : resolveMeterInput({ value, unit }, getOdometer(initialValues));
      return { ...fields, odometer: odometer?.value ?? null, odometerUnit: odometer?.unit ?? unit };
    });
}

export function toRecordFormInput(
  values: RecordValues,
  distanceUnit: DistanceUnit,
  formatter: Formatter,
): RecordFormInput {
  return {
    doneAt: values.doneAt,
    odometer: formatMeterInput(getOdometer(values), distanceUnit, formatter),
    cost: formatter.formatInput(values.cost),
    note: values.note ?? '',
  };
}
