import { backupModule } from './backupModule';
import { campsitesModule } from './campsitesModule';
import { fileImportModule } from './fileImportModule';
import { instrumentsModule } from './instrumentsModule';
import { inventoryModule } from './inventoryModule';
import { maintenanceModule } from './maintenanceModule';
import { settingsModule } from './settingsModule';
import { solarModule } from './solarModule';
import { toolsModule } from './toolsModule';
import { tripCheckModule } from './tripCheckModule';
import { vehiclesModule } from './vehiclesModule';

export const FEATURE_MODULES = [
  backupModule,
  campsitesModule,
  fileImportModule,
  instrumentsModule,
  inventoryModule,
  maintenanceModule,
  settingsModule,
  solarModule,
  toolsModule,
  tripCheckModule,
  vehiclesModule,
];
