import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '../../lib/collections';
import { compareStrings, createSortKey } from '../../lib/text';
import { createTableSelectors } from '../../store/tableSelectors';
import { VEHICLE_TYPES, type Vehicle } from './vehicle';
import { meterReadingTable, vehicleTable } from './vehiclesTables';

const vehicleSelectors = createTableSelectors(vehicleTable);
const meterReadingSelectors = createTableSelectors(meterReadingTable);

export const { selectById: selectVehicleById, selectMap: selectVehicleMap } = vehicleSelectors;

function createVehicleSortKey({ type, name }: Vehicle): string {
  return `${VEHICLE_TYPES.indexOf(type)}${createSortKey(name)}`;
}

/** Sorted by type, living units first, then by name. */
export const selectVehicles = createSelector([vehicleSelectors.selectAll], (vehicles) =>
  [...vehicles].sort((left, right) =>
    compareStrings(createVehicleSortKey(left), createVehicleSortKey(right)),
  ),
);

export const selectActiveVehicles = createSelector([selectVehicles], (vehicles) =>
  vehicles.filter((vehicle) => !vehicle.isArchived),
);

export const selectReadingsByVehicleId = createSelector([meterReadingSelectors.selectAll], (readings) =>
  groupBy(readings, (reading) => reading.vehicleId),
);
