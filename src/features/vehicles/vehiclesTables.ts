import { defineTable } from '../../database/table';
import { meterReadingSchema } from './meter';
import { vehicleSchema } from './vehicle';

export const vehicleTable = defineTable({ key: 'vehicles', schema: vehicleSchema });
export const meterReadingTable = defineTable({ key: 'meterReadings', schema: meterReadingSchema });

export const VEHICLES_TABLES = [vehicleTable, meterReadingTable] as const;
