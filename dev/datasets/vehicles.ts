import { meterReadingSchema, type MeterReading } from '../../src/features/vehicles/meter';
import { vehicleSchema, type Vehicle } from '../../src/features/vehicles/vehicle';
import { addDays, toLocalDateTime, type LocalDate } from '../../src/lib/localDate';

export const TRAILER = vehicleSchema.parse({
  id: 'vehicle-trailer',
  name: 'Trailer',
  type: 'travelTrailer',
  trackWidthCm: 198.12,
  wheelbaseCm: 426.72,
});
export const TRUCK = vehicleSchema.parse({ id: 'vehicle-truck', name: 'Truck', type: 'towVehicle' });
export const GENERATOR = vehicleSchema.parse({
  id: 'vehicle-generator',
  name: 'Generator',
  type: 'generator',
  meterType: 'hours',
});
export const SAMPLE_VEHICLES = [TRAILER, TRUCK, GENERATOR];

export function getSampleUnit(vehicle: Vehicle): MeterReading['unit'] {
  return vehicle.meterType === 'hours' ? 'h' : 'mi';
}

export function createReading(
  currentDate: LocalDate,
  vehicle: Vehicle,
  daysAgo: number,
  kind: MeterReading['kind'],
  value: number,
): MeterReading {
  const date = addDays(currentDate, -daysAgo);
  return meterReadingSchema.parse({
    id: `reading-${vehicle.id}-${daysAgo}`,
    vehicleId: vehicle.id,
    kind,
    value,
    unit: getSampleUnit(vehicle),
    date,
    createdAt: toLocalDateTime(date, 18).toISOString(),
  });
}

/** The current meters are 9,260 mi for the trailer, 48,210 mi for the truck and 288 h for the generator. */
export function createSampleReadings(currentDate: LocalDate): MeterReading[] {
  return [
    createReading(currentDate, TRAILER, 20, 'absolute', 8600),
    createReading(currentDate, TRAILER, 12, 'increment', 420),
    createReading(currentDate, TRAILER, 1, 'increment', 240),
    createReading(currentDate, TRUCK, 60, 'absolute', 46_480),
    createReading(currentDate, TRUCK, 1, 'absolute', 48_210),
    createReading(currentDate, GENERATOR, 1, 'absolute', 288),
  ];
}
