import { MAX_NIGHT_COUNT, MAX_TRIP_DISTANCE } from '../../src/features/tripCheck/trip';
import { SINGLETON_ID } from '../../src/lib/fieldSchemas';
import { addDays, type LocalDate } from '../../src/lib/localDate';
import type { Dataset, DatasetSource } from './dataset';

const DAYS_UNTIL_DEPARTURE = 6;

function createTripRows(currentDate: LocalDate, nightCount: number, distance: number): Dataset {
  const departureDate = addDays(currentDate, DAYS_UNTIL_DEPARTURE);
  return {
    trip: [
      {
        id: SINGLETON_ID,
        departureDate,
        nightCount,
        distance,
        distanceUnit: 'mi',
        campsiteId: null,
        hasShorePower: false,
      },
    ],
  };
}

export const tripCheckDatasetSource: DatasetSource = {
  createSample: (currentDate) => createTripRows(currentDate, 4, 600),
  createGenerated: (currentDate, scale) => createTripRows(currentDate, 7 * scale, 800 * scale),
  createExtreme: (currentDate) => createTripRows(currentDate, MAX_NIGHT_COUNT, MAX_TRIP_DISTANCE),
};
