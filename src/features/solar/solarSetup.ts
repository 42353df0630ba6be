import { z } from 'zod';
import {
  idSchema,
  localDateSchema,
  makeOptional,
  nameSchema,
  singletonIdSchema,
} from '../../lib/fieldSchemas';

export const VOLTAGES = [12, 24, 48] as const;
export const SKY_CONDITIONS = ['clear', 'mixed', 'overcast'] as const;
export const LOAD_SCHEDULES = ['allDay', 'day', 'night'] as const;
export const HOURS_PER_DAY = 24;
/** Upper limit of a capacity in Ah and of a power in W. */
export const MAX_RATING = 100_000;

const ratingSchema = z.number().positive().max(MAX_RATING);
const percentageSchema = z.number().min(1).max(100);
const dailyHoursSchema = z.number().min(0).max(HOURS_PER_DAY);

export const solarInputsSchema = z.object({
  batteryAh: ratingSchema,
  voltage: z.literal(VOLTAGES),
  dodPct: percentageSchema,
  panelW: ratingSchema,
  sunHours: dailyHoursSchema,
  efficiencyPct: percentageSchema,
  /** State of charge at the start of the forecast, as a percentage of the full capacity. */
  startChargePct: percentageSchema.default(100),
  /** The parameters of the latest sun hours estimate. The forecast uses its latitude and date. */
  estimateLatitude: makeOptional(z.number().min(-90).max(90)),
  estimateDate: makeOptional(localDateSchema),
  skyCondition: z.enum(SKY_CONDITIONS).default('mixed'),
  /** False once the user has edited `sunHours`. */
  isSunHoursEstimated: z.boolean().default(false),
});

export const loadValuesSchema = z.object({
  name: nameSchema,
  watts: ratingSchema,
  hoursPerDay: dailyHoursSchema,
  schedule: z.enum(LOAD_SCHEDULES).default('allDay'),
  isEnabled: z.boolean().default(true),
});

export const solarProfileSchema = z.object({ id: idSchema, name: nameSchema, ...solarInputsSchema.shape });
export const loadSchema = z.object({ id: idSchema, profileId: idSchema, ...loadValuesSchema.shape });

/** The calculator's current inputs. `profileId` is the profile that was last loaded or saved. */
export const solarDraftSchema = z.object({
  id: singletonIdSchema,
  profileId: makeOptional(idSchema),
  ...solarInputsSchema.shape,
});
export const draftLoadSchema = z.object({ id: idSchema, ...loadValuesSchema.shape });

export type SolarInputs = z.infer<typeof solarInputsSchema>;
export type LoadValues = z.infer<typeof loadValuesSchema>;
export type SolarProfile = z.infer<typeof solarProfileSchema>;
export type DraftLoad = z.infer<typeof draftLoadSchema>;
export type SkyCondition = SolarInputs['skyCondition'];

export interface SolarSetup {
  inputs: SolarInputs;
  loads: readonly LoadValues[];
}

export const DEFAULT_INPUTS: SolarInputs = {
  batteryAh: 100,
  voltage: 12,
  dodPct: 50,
  panelW: 100,
  sunHours: 4,
  efficiencyPct: 80,
  startChargePct: 100,
  estimateLatitude: null,
  estimateDate: null,
  skyCondition: 'mixed',
  isSunHoursEstimated: false,
};

function serializeSetup({ inputs, loads }: SolarSetup): string {
  const inputFields = Object.keys(solarInputsSchema.shape);
  const loadFields = Object.keys(loadValuesSchema.shape);
  const serializedLoads = loads.map((load) => JSON.stringify(load, loadFields)).sort();
  return [JSON.stringify(inputs, inputFields), ...serializedLoads].join();
}

/** Ignores ids, the profile name and the order of the loads. */
export function areSetupsEqual(left: SolarSetup, right: SolarSetup): boolean {
  return serializeSetup(left) === serializeSetup(right);
}
