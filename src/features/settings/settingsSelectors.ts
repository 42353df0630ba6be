import type { DistanceUnit } from '../../lib/distance';
import type { RootState } from '../../store/rootReducer';
import { createSingletonSelector } from '../../store/tableSelectors';
import type { Settings } from './settings';
import { settingsTable } from './settingsTables';

const selectStoredSettings = createSingletonSelector(settingsTable);

export function selectSettings(state: RootState): Settings {
  const settings = selectStoredSettings(state);
  if (!settings) throw new Error('Table settings has no row; startup must run insertMissingSettings');
  return settings;
}

export function selectDistanceUnit(state: RootState): DistanceUnit {
  return selectSettings(state).distanceUnit;
}

export function selectDueSoonDays(state: RootState): number {
  return selectSettings(state).dueSoonDays;
}
