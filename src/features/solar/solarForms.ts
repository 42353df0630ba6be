import { z } from 'zod';
import { localDateSchema } from '../../lib/fieldSchemas';
import type { Formatter } from '../../lib/formatter';
import { createNumberFieldSchema } from '../../lib/formSchemas';
import { parseCoordinate } from '../../lib/parseCoordinates';
import {
  loadValuesSchema,
  SKY_CONDITIONS,
  solarInputsSchema,
  type LoadValues,
  type SolarInputs,
} from './solarSetup';

const NUMBER_INPUT_NAMES = [
  'batteryAh',
  'dodPct',
  'startChargePct',
  'panelW',
  'sunHours',
  'efficiencyPct',
] as const;

export type NumberInputName = (typeof NUMBER_INPUT_NAMES)[number];
export type InputsFormInput = Record<NumberInputName, string>;
export type InputsFormOutput = Record<NumberInputName, number>;

function mapNumberInputs<Value>(getValue: (name: NumberInputName) => Value): Record<NumberInputName, Value> {
  const entries = NUMBER_INPUT_NAMES.map((name) => [name, getValue(name)]);
  return Object.fromEntries(entries) as Record<NumberInputName, Value>;
}

export function createInputFieldSchemas(
  decimalSeparator: string,
): Record<NumberInputName, z.ZodType<number, string>> {
  return mapNumberInputs((name) => createNumberFieldSchema(solarInputsSchema.shape[name], decimalSeparator));
}

export function toInputsFormInput(inputs: SolarInputs, { formatInput }: Formatter): InputsFormInput {
  return mapNumberInputs((name) => formatInput(inputs[name]));
}

export type LoadFormOutput = Omit<LoadValues, 'isEnabled'>;

export interface LoadFormInput extends Pick<LoadValues, 'name' | 'schedule'> {
  watts: string;
  hoursPerDay: string;
}

export const NEW_LOAD_FORM_INPUT: LoadFormInput = {
  name: '',
  watts: '',
  hoursPerDay: '',
  schedule: 'allDay',
};

export function createLoadFormSchema(decimalSeparator: string): z.ZodType<LoadFormOutput, LoadFormInput> {
  const { shape } = loadValuesSchema;
  return z.object({
    name: shape.name,
    watts: createNumberFieldSchema(shape.watts, decimalSeparator),
    hoursPerDay: createNumberFieldSchema(shape.hoursPerDay, decimalSeparator),
    schedule: shape.schedule.unwrap(),
  });
}

export function toLoadFormInput(
  { name, watts, hoursPerDay, schedule }: LoadFormOutput,
  { formatInput }: Formatter,
): LoadFormInput {
  return { name, watts: formatInput(watts), hoursPerDay: formatInput(hoursPerDay), schedule };
}

export const estimateFormSchema = z.object({
  latitude: z.string().transform((text, context) => {
    const result = parseCoordinate(text, 'lat');
    if (result.status === 'parsed') return result.value;
    context.addIssue('Enter a latitude between −90 and 90');
    return z.NEVER;
  }),
  date: localDateSchema,
  skyCondition: z.enum(SKY_CONDITIONS),
});
