import { APP_SCENARIOS } from './app';
import { BACKUP_SCENARIOS } from './backup';
import { CAMPSITES_SCENARIOS } from './campsites';
import { CHECKLISTS_SCENARIOS } from './checklists';
import { FILE_IMPORT_SCENARIOS } from './fileImport';
import { INSTRUMENTS_SCENARIOS } from './instruments';
import { INVENTORY_SCENARIOS } from './inventory';
import { MAINTENANCE_SCENARIOS } from './maintenance';
import { MAP_SCENARIOS } from './map';
import { SOLAR_SCENARIOS } from './solar';
import { TRIP_CHECK_SCENARIOS } from './tripCheck';
import { VEHICLES_SCENARIOS } from './vehicles';

/** Every screen, sheet and dialog in each of its states. `openScenario` documents the fields. */
export const SCENARIOS = [
  ...APP_SCENARIOS,
  ...BACKUP_SCENARIOS,
  ...CAMPSITES_SCENARIOS,
  ...CHECKLISTS_SCENARIOS,
  ...FILE_IMPORT_SCENARIOS,
  ...INSTRUMENTS_SCENARIOS,
  ...INVENTORY_SCENARIOS,
  ...MAINTENANCE_SCENARIOS,
  ...MAP_SCENARIOS,
  ...SOLAR_SCENARIOS,
  ...TRIP_CHECK_SCENARIOS,
  ...VEHICLES_SCENARIOS,
];
