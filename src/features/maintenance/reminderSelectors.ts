import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/rootReducer';
import { createSingletonSelector } from '../../store/tableSelectors';
import { selectDueSoonDays } from '../settings/settingsSelectors';
import { selectTaskSummaries } from './maintenanceSelectors';
import { reminderSettingsTable } from './maintenanceTables';
import { selectEffectiveMeterEntries } from './meterSelectors';
import type { ReminderInputs } from './reminders';

const selectReminderSettings = createSingletonSelector(reminderSettingsTable);

export function selectAreRemindersEnabled(state: RootState): boolean {
  return selectReminderSettings(state)?.isEnabled ?? false;
}

const selectMeterUpdateTimes = createSelector([selectEffectiveMeterEntries], (entriesByVehicleId) => {
  const updateTimes = new Map<string, string>();
  for (const [vehicleId, entries] of entriesByVehicleId) {
    for (const { createdAt } of entries) {
      if (createdAt > (updateTimes.get(vehicleId) ?? '')) updateTimes.set(vehicleId, createdAt);
    }
  }
  return updateTimes;
});

const selectEnabledInputs = createSelector(
  [selectTaskSummaries, selectDueSoonDays, selectMeterUpdateTimes],
  (summaries, dueSoonDays, meterUpdateTimes) => ({ summaries, dueSoonDays, meterUpdateTimes }),
);

/** Null while reminders are off. */
export function selectReminderInputs(state: RootState): ReminderInputs | null {
  return selectAreRemindersEnabled(state) ? selectEnabledInputs(state) : null;
}
