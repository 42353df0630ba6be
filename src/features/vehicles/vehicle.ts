import { z } from 'zod';
import { idSchema, makeOptional, nameSchema } from '../../lib/fieldSchemas';
import { METER_TYPES } from './meter';

export const VEHICLE_TYPES = [
  'motorhome',
  'van',
  'travelTrailer',
  'fifthWheel',
  'towVehicle',
  'generator',
] as const;

export const MAX_TRACK_WIDTH_CM = 400;
export const MAX_WHEELBASE_CM = 2000;

export const vehicleSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: z.enum(VEHICLE_TYPES),
  meterType: z.enum(METER_TYPES).default('distance'),
  trackWidthCm: makeOptional(z.number().positive().max(MAX_TRACK_WIDTH_CM)),
  /** For a trailer, the distance from the axle to the coupler. */
  wheelbaseCm: makeOptional(z.number().positive().max(MAX_WHEELBASE_CM)),
  isArchived: z.boolean().default(false),
});

export type Vehicle = z.infer<typeof vehicleSchema>;
export type VehicleType = Vehicle['type'];
/** The fields that the user edits. */
export type VehicleValues = Omit<Vehicle, 'id' | 'isArchived'>;

export const VEHICLE_TYPE_LABELS: Record<VehicleType, string> = {
  motorhome: 'Motorhome',
  van: 'Van',
  travelTrailer: 'Travel trailer',
  fifthWheel: 'Fifth wheel',
  towVehicle: 'Tow vehicle',
  generator: 'Generator',
};

export function isTrailer(type: VehicleType): boolean {
  return type === 'travelTrailer' || type === 'fifthWheel';
}
