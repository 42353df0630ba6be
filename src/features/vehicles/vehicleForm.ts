import { z } from 'zod';
import type { DistanceUnit } from '../../lib/distance';
import { makeOptional } from '../../lib/fieldSchemas';
import { createNumberFieldSchema } from '../../lib/formSchemas';
import type { Formatter } from '../../lib/formatter';
import { CM_PER_LENGTH_UNIT, getLengthUnit } from '../../lib/length';
import { roundToDecimals } from '../../lib/numbers';
import { getMeterUnit, meterValueSchema, type MeterType, type MeterValue } from './meter';
import { getPrecisionError } from './meterInput';
import {
  MAX_TRACK_WIDTH_CM,
  MAX_WHEELBASE_CM,
  vehicleSchema,
  type VehicleType,
  type VehicleValues,
} from './vehicle';

export interface VehicleFormInput {
  name: string;
  type: VehicleType;
  meterType: MeterType;
  reading: string;
  trackWidth: string;
  wheelbase: string;
}

export interface VehicleFormOutput {
  values: VehicleValues;
  /** The first reading of a new vehicle. */
  reading: MeterValue | null;
}

export const NEW_VEHICLE_VALUES: VehicleValues = {
  name: '',
  type: 'motorhome',
  meterType: 'distance',
  trackWidthCm: null,
  wheelbaseCm: null,
};

/** A smaller value was typed in feet or meters, and would give a wrong lift. */
const MIN_LENGTH_CM = 76;

function toDisplayLength(lengthCm: number | null, distanceUnit: DistanceUnit): number | null {
  if (lengthCm === null) return null;
  return roundToDecimals(lengthCm / CM_PER_LENGTH_UNIT[getLengthUnit(distanceUnit)], 2);
}

export function createVehicleFormSchema(
  initialValues: VehicleValues,
  distanceUnit: DistanceUnit,
  decimalSeparator: string,
): z.ZodType<VehicleFormOutput, VehicleFormInput> {
  const cmPerUnit = CM_PER_LENGTH_UNIT[getLengthUnit(distanceUnit)];

  /** Outputs centimeters. An unedited field outputs `initialCm`, not its rounded display. */
  function createLengthSchema(initialCm: number | null, maxCm: number): z.ZodType<number | null, string> {
    const initialLength = toDisplayLength(initialCm, distanceUnit);
    const lengthSchema = z
      .number()
      .min(Math.ceil(MIN_LENGTH_CM / cmPerUnit))
      .max(Math.floor((100 * maxCm) / cmPerUnit) / 100);
    return createNumberFieldSchema(lengthSchema.nullable(), decimalSeparator).transform((length) => {
      if (length === initialLength) return initialCm;
      return length === null ? null : roundToDecimals(length * cmPerUnit, 4);
    });
  }

  const { shape } = vehicleSchema;
  return z
    .object({
      name: shape.name,
      type: shape.type,
      meterType: shape.meterType.unwrap(),
      reading: createNumberFieldSchema(makeOptional(meterValueSchema), decimalSeparator),
      trackWidth: createLengthSchema(initialValues.trackWidthCm, MAX_TRACK_WIDTH_CM),
      wheelbase: createLengthSchema(initialValues.wheelbaseCm, MAX_WHEELBASE_CM),
    })
    .superRefine(({ meterType, reading }, context) => {
      const message = getPrecisionError(reading, getMeterUnit(meterType, distanceUnit));
      if (message) context.addIssue({ code: 'custom', path: ['reading'], message });
    })
    .transform(({ name, type, meterType, reading, trackWidth, wheelbase }) => ({
      values: { name, type, meterType, trackWidthCm: trackWidth, wheelbaseCm: wheelbase },
      reading: reading === null ? null : { value: reading, unit: getMeterUnit(meterType, distanceUnit) },
    }));
}

export function toVehicleFormInput(
  { name, type, meterType, trackWidthCm, wheelbaseCm }: VehicleValues,
  distanceUnit: DistanceUnit,
  { formatInput }: Formatter,
): VehicleFormInput {
  return {
    name,
    type,
    meterType,
    reading: '',
    trackWidth: formatInput(toDisplayLength(trackWidthCm, distanceUnit)),
    wheelbase: formatInput(toDisplayLength(wheelbaseCm, distanceUnit)),
  };
}
