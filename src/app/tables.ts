import { BACKUP_TABLES } from '../features/backup/backupTables';
import { CAMPSITES_TABLES } from '../features/campsites/campsitesTables';
import { CHECKLISTS_TABLES } from '../features/checklists/checklistsTables';
import { INVENTORY_TABLES } from '../features/inventory/inventoryTables';
import { LEVEL_TABLES } from '../features/level/levelTables';
import { MAINTENANCE_TABLES } from '../features/maintenance/maintenanceTables';
import { SETTINGS_TABLES } from '../features/settings/settingsTables';
import { SOLAR_TABLES } from '../features/solar/solarTables';
import { TRIP_CHECK_TABLES } from '../features/tripCheck/tripCheckTables';
import { VEHICLES_TABLES } from '../features/vehicles/vehiclesTables';
import { lastFixTable } from '../store/lastFixTable';

/** Every table, parents before the children that reference them. */
export const TABLES = [
  ...SETTINGS_TABLES,
  lastFixTable,
  ...INVENTORY_TABLES,
  ...VEHICLES_TABLES,
  ...MAINTENANCE_TABLES,
  ...CAMPSITES_TABLES,
  ...SOLAR_TABLES,
  ...LEVEL_TABLES,
  ...CHECKLISTS_TABLES,
  ...TRIP_CHECK_TABLES,
  ...BACKUP_TABLES,
] as const;

/** The tables that the Inventory screen reads. The others load after its first rows have rendered. */
export const STARTUP_TABLES = [...SETTINGS_TABLES, ...INVENTORY_TABLES, ...BACKUP_TABLES];
