import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BackupRoutes } from './backupRoutes';
import type { CampsitesRoutes } from './campsitesRoutes';
import type { FileImportRoutes } from './fileImportRoutes';
import type { InstrumentsRoutes } from './instrumentsRoutes';
import type { InventoryRoutes } from './inventoryRoutes';
import type { MaintenanceRoutes } from './maintenanceRoutes';
import type { SettingsRoutes } from './settingsRoutes';
import type { SolarRoutes } from './solarRoutes';
import type { ToolsRoutes } from './toolsRoutes';
import type { TripCheckRoutes } from './tripCheckRoutes';
import type { VehiclesRoutes } from './vehiclesRoutes';

/** Every tab's stack has all routes, so a screen opens above the one that linked to it, in the same tab. */
export type Routes = BackupRoutes &
  CampsitesRoutes &
  FileImportRoutes &
  InstrumentsRoutes &
  InventoryRoutes &
  MaintenanceRoutes &
  SettingsRoutes &
  SolarRoutes &
  ToolsRoutes &
  TripCheckRoutes &
  VehiclesRoutes;

export type RouteProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
