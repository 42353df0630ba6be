import { deleteRows, updateRow, upsertRows } from '../../database/rowQueries';
import { createCommand, type CommandContext } from '../../store/createCommand';
import type { MeterReading, MeterValue } from './meter';
import type { Vehicle } from './vehicle';
import type { VehicleFormOutput } from './vehicleForm';
import { meterReadingTable, vehicleTable } from './vehiclesTables';

function insertReading(
  { transaction, createId, timestamp, currentDate }: CommandContext,
  reading: Pick<MeterReading, 'vehicleId' | 'kind' | 'value' | 'unit'>,
): Promise<void> {
  return upsertRows(transaction, meterReadingTable, [
    { ...reading, id: createId(), date: currentDate, createdAt: timestamp },
  ]);
}

export const addVehicle = createCommand(
  'vehicles/vehicleAdded',
  async (context, { values, reading }: VehicleFormOutput) => {
    const vehicleId = context.createId();
    await upsertRows(context.transaction, vehicleTable, [{ ...values, id: vehicleId, isArchived: false }]);
    if (reading) await insertReading(context, { ...reading, vehicleId, kind: 'absolute' });
  },
);

export const updateVehicle = createCommand(
  'vehicles/vehicleUpdated',
  ({ transaction }, { vehicleId, changes }: { vehicleId: string; changes: Partial<Omit<Vehicle, 'id'>> }) =>
    updateRow(transaction, vehicleTable, vehicleId, changes),
);

export const deleteVehicle = createCommand('vehicles/vehicleDeleted', ({ transaction }, vehicleId: string) =>
  deleteRows(transaction, vehicleTable, [vehicleId]),
);

export const addMeterReading = createCommand('vehicles/readingAdded', insertReading);

export const correctMeterReading = createCommand(
  'vehicles/readingCorrected',
  ({ transaction }, { readingId, meterValue }: { readingId: string; meterValue: MeterValue }) =>
    updateRow(transaction, meterReadingTable, readingId, meterValue),
);

export const deleteMeterReading = createCommand(
  'vehicles/readingDeleted',
  ({ transaction }, readingId: string) => deleteRows(transaction, meterReadingTable, [readingId]),
);
