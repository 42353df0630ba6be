import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/rootReducer';
import { selectCurrentDate } from '../../store/sessionSlice';
import { createSingletonSelector, createTableSelectors } from '../../store/tableSelectors';
import type { Campsite } from '../campsites/campsite';
import { selectCampsiteById } from '../campsites/campsitesSelectors';
import { selectItemMap, selectItems } from '../inventory/inventorySelectors';
import { selectTaskSpares, selectTaskSummaries } from '../maintenance/maintenanceSelectors';
import { listMeterEntries } from '../maintenance/meterLog';
import { selectMeterSources } from '../maintenance/meterSelectors';
import { selectRestockNeeds } from '../restock/restockSelectors';
import { calculateEnergyBalance } from '../solar/energyBalance';
import { selectForecastLatitude, selectSolarSetup } from '../solar/solarSelectors';
import { selectActiveVehicles } from '../vehicles/vehiclesSelectors';
import { calculateLoggedDistance } from './loggedDistance';
import { calculateTripSun, listPowerFindings } from './powerFindings';
import { listServiceFindings } from './serviceFindings';
import { listExpiringItems, listSupplyFindings } from './supplyFindings';
import { hasTripEnded } from './trip';
import { tripDismissalTable, tripTable } from './tripCheckTables';
import { createTripReport, type SectionResult } from './tripReport';

const { selectAll: selectDismissals } = createTableSelectors(tripDismissalTable);

/** Undefined without a trip and after its return date. */
export const selectCurrentTrip = createSelector(
  [createSingletonSelector(tripTable), selectCurrentDate],
  (trip, currentDate) => (trip && !hasTripEnded(trip, currentDate) ? trip : undefined),
);

export function selectDestination(state: RootState): Campsite | undefined {
  const campsiteId = selectCurrentTrip(state)?.campsiteId;
  return campsiteId ? selectCampsiteById(state, campsiteId) : undefined;
}

/** By vehicle id, the distance that its meter has logged on the current trip. Empty before the departure. */
const selectLoggedDistances = createSelector(
  [selectCurrentTrip, selectActiveVehicles, selectMeterSources, selectCurrentDate],
  (trip, vehicles, sources, currentDate) => {
    if (!trip || trip.distance === null || currentDate < trip.departureDate) return new Map<string, number>();
    return new Map(
      vehicles.map(({ id }) => [id, calculateLoggedDistance(trip, listMeterEntries(sources, id))]),
    );
  },
);

const selectTaskFindings = createSelector(
  [
    selectCurrentTrip,
    selectTaskSummaries,
    selectLoggedDistances,
    selectTaskSpares,
    selectItemMap,
    selectCurrentDate,
  ],
  (trip, summaries, loggedDistances, spares, itemsById, currentDate) =>
    trip ? listServiceFindings(trip, { summaries, loggedDistances, spares, itemsById, currentDate }) : [],
);

const selectServiceResult = createSelector(
  [selectTaskFindings, selectTaskSummaries],
  (findings, summaries): SectionResult => ({
    findings,
    emptyStatus: summaries.length > 0 ? 'passed' : 'noData',
  }),
);

const selectExpiringItems = createSelector([selectCurrentTrip, selectItems], (trip, items) =>
  trip ? listExpiringItems(trip, items) : [],
);

const selectSuppliesResult = createSelector(
  [selectItemMap, selectRestockNeeds, selectExpiringItems, selectTaskFindings],
  (itemsById, needs, expiringItems, taskFindings): SectionResult => {
    const restockItems = needs.map((need) => need.item);
    return {
      findings: listSupplyFindings(restockItems, expiringItems, taskFindings),
      emptyStatus: itemsById.size > 0 ? 'passed' : 'noData',
    };
  },
);

/** Undefined when the trip needs no forecast. */
const selectTripSun = createSelector(
  [selectCurrentTrip, (state: RootState) => selectDestination(state)?.lat ?? null, selectForecastLatitude],
  (trip, destinationLatitude, fallbackLatitude) =>
    trip && !trip.hasShorePower
      ? calculateTripSun(trip.departureDate, trip.nightCount, destinationLatitude, fallbackLatitude)
      : undefined,
);

/** Has no inventory input, so a quantity change does not rerun the forecast. */
export const selectPowerResult = createSelector(
  [selectSolarSetup, selectTripSun],
  (setup, tripSun): SectionResult => {
    if (!tripSun) return { findings: [], emptyStatus: 'shorePower' };
    if (calculateEnergyBalance(setup).verdict === 'noLoad') return { findings: [], emptyStatus: 'noData' };
    return { findings: listPowerFindings(setup, tripSun), emptyStatus: 'passed' };
  },
);

const selectDismissedKeys = createSelector(
  [selectDismissals],
  (dismissals) => new Set(dismissals.map((dismissal) => dismissal.findingKey)),
);

/** Meaningful only while `selectCurrentTrip` returns a trip. */
export const selectTripReport = createSelector(
  [selectServiceResult, selectSuppliesResult, selectPowerResult, selectDismissedKeys],
  (service, supplies, power, dismissedKeys) => createTripReport({ service, supplies, power }, dismissedKeys),
);

/** The number of rows that are neither resolved nor dismissed; 0 without a current trip. */
export function selectTripFindingCount(state: RootState): number {
  return selectCurrentTrip(state) ? selectTripReport(state).findingCount : 0;
}
