import type { Migration } from '../migrate';
import { BACKUP_STATEMENTS } from './version1/backup';
import { CAMPSITES_STATEMENTS } from './version1/campsites';
import { CHECKLISTS_STATEMENTS } from './version1/checklists';
import { INVENTORY_STATEMENTS } from './version1/inventory';
import { LEVEL_STATEMENTS } from './version1/level';
import { MAINTENANCE_STATEMENTS } from './version1/maintenance';
import { POSITION_STATEMENTS } from './version1/position';
import { SETTINGS_STATEMENTS } from './version1/settings';
import { SOLAR_STATEMENTS } from './version1/solar';
import { TRIP_CHECK_STATEMENTS } from './version1/tripCheck';
import { VEHICLES_STATEMENTS } from './version1/vehicles';

const VERSION_1: Migration = [
  ...SETTINGS_STATEMENTS,
  ...POSITION_STATEMENTS,
  ...INVENTORY_STATEMENTS,
  ...VEHICLES_STATEMENTS,
  ...MAINTENANCE_STATEMENTS,
  ...CAMPSITES_STATEMENTS,
  ...SOLAR_STATEMENTS,
  ...LEVEL_STATEMENTS,
  ...CHECKLISTS_STATEMENTS,
  ...TRIP_CHECK_STATEMENTS,
  ...BACKUP_STATEMENTS,
];

/** The migration at index `n` produces schema version `n + 1`. */
export const MIGRATIONS: readonly Migration[] = [VERSION_1];
