import { addDays } from '../../lib/localDate';
import type { MeterLogEntry } from '../maintenance/meterLog';
import { calculateCurrentMeter, compareByCreation } from '../vehicles/meter';
import type { Trip } from './trip';

/**
 * The rise of a vehicle's meter since the departure, in `trip.distanceUnit`. It counts from the first reading
 * on the day before the departure or later, because the rise from an older reading includes earlier driving.
 * Without such a reading, only the increments since the departure count.
 */
export function calculateLoggedDistance(trip: Trip, meterLog: readonly MeterLogEntry[]): number {
  const { departureDate, distanceUnit } = trip;
  const minReadingDate = addDays(departureDate, -1);
  const firstReading = meterLog
    .filter(({ kind, date }) => kind !== 'increment' && date >= minReadingDate)
    .sort(compareByCreation)[0];
  const startEntries = meterLog.filter(
    (entry) =>
      entry.date < departureDate ||
      (firstReading !== undefined && compareByCreation(entry, firstReading) <= 0),
  );
  const startValue = calculateCurrentMeter(startEntries, distanceUnit)?.value ?? 0;
  const currentValue = calculateCurrentMeter(meterLog, distanceUnit)?.value ?? 0;
  return Math.max(0, currentValue - startValue);
}
