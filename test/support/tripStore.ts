import { selectTripReport } from '../../src/features/tripCheck/tripCheckSelectors';
import { buildTrip } from '../builders/buildTrip';
import { createTestStore } from './createTestStore';

/** The current date is 2027-05-14, and the default trip runs from 2027-05-20 to 2027-05-24. */
export async function createTripStore(dataset, tripOverrides = {}) {
  const { store } = await createTestStore({ ...dataset, trip: [buildTrip(tripOverrides)] });
  return store;
}

export function getFindings(store) {
  return selectTripReport(store.getState()).sections.flatMap(({ findings }) => findings);
}

export function getSectionStatuses(store) {
  return selectTripReport(store.getState()).sections.map(({ status }) => status);
}
