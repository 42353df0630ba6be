import { createSelector } from '@reduxjs/toolkit';
import { groupBy } from '../../lib/collections';
import type { LocalDate } from '../../lib/localDate';
import { roundToDecimals } from '../../lib/numbers';
import { compareStrings, createSortKey } from '../../lib/text';
import { selectLastFix } from '../../store/position';
import type { RootState } from '../../store/rootReducer';
import { selectCurrentDate } from '../../store/sessionSlice';
import { createSingletonSelector, createTableSelectors } from '../../store/tableSelectors';
import { calculateDailySun, DEFAULT_DAILY_SUN } from './dailySun';
import { calculateLoadWh } from './energyBalance';
import { analyzeSetup } from './solarAnalysis';
import {
  areSetupsEqual,
  DEFAULT_INPUTS,
  type LoadValues,
  type SolarInputs,
  type SolarProfile,
} from './solarSetup';
import { draftLoadTable, loadTable, solarDraftTable, solarProfileTable } from './solarTables';

export interface SavedSetup {
  inputs: SolarProfile;
  loads: readonly LoadValues[];
}

const selectDraft = createSingletonSelector(solarDraftTable);
const { selectAll: selectUnsortedDraftLoads, selectById: selectDraftLoadById } =
  createTableSelectors(draftLoadTable);
const { selectAll: selectProfiles, selectById: selectProfileById } = createTableSelectors(solarProfileTable);
const { selectAll: selectProfileLoads } = createTableSelectors(loadTable);

export { selectDraftLoadById };

export function selectHasSolarInputs(state: RootState): boolean {
  return selectDraft(state) !== undefined;
}

export function selectSolarInputs(state: RootState): SolarInputs {
  return selectDraft(state) ?? DEFAULT_INPUTS;
}

/** Largest daily energy first. `isEnabled` does not affect the order, so a toggled row keeps its position. */
export const selectDraftLoads = createSelector([selectUnsortedDraftLoads], (loads) =>
  [...loads].sort(
    (left, right) => calculateLoadWh(right) - calculateLoadWh(left) || compareStrings(left.name, right.name),
  ),
);

export const selectSolarSetup = createSelector([selectSolarInputs, selectDraftLoads], (inputs, loads) => ({
  inputs,
  loads,
}));

/** Sorted by name. */
export const selectSavedSetups = createSelector([selectProfiles, selectProfileLoads], (profiles, loads) => {
  const loadsByProfileId = groupBy(loads, (load) => load.profileId);
  return profiles
    .map((profile): SavedSetup => ({ inputs: profile, loads: loadsByProfileId.get(profile.id) ?? [] }))
    .sort((left, right) => compareStrings(createSortKey(left.inputs.name), createSortKey(right.inputs.name)));
});

/** The profile that was last loaded or saved. */
export function selectActiveProfile(state: RootState): SolarProfile | undefined {
  const profileId = selectDraft(state)?.profileId;
  return profileId ? selectProfileById(state, profileId) : undefined;
}

/** True when loading a profile would discard inputs that the active profile does not hold. */
export const selectHasUnsavedInputs = createSelector(
  [selectHasSolarInputs, selectSolarSetup, selectActiveProfile, selectSavedSetups],
  (hasInputs, setup, activeProfile, savedSetups) => {
    const savedSetup = savedSetups.find(({ inputs }) => inputs === activeProfile);
    return hasInputs && !(savedSetup && areSetupsEqual(setup, savedSetup));
  },
);

/** The latitude of the estimate, else of the last fix, rounded so that GPS jitter reruns no forecast. */
export function selectForecastLatitude(state: RootState): number | null {
  const latitude = selectSolarInputs(state).estimateLatitude ?? selectLastFix(state)?.latitude;
  return latitude === undefined ? null : roundToDecimals(latitude, 1);
}

/** The date of the estimate, unless it has passed. */
export function selectForecastDate(state: RootState): LocalDate {
  const { estimateDate } = selectSolarInputs(state);
  const currentDate = selectCurrentDate(state);
  return estimateDate !== null && estimateDate > currentDate ? estimateDate : currentDate;
}

export const selectDailySun = createSelector(
  [selectForecastLatitude, selectForecastDate],
  (latitude, date) => (latitude === null ? DEFAULT_DAILY_SUN : calculateDailySun(latitude, date)),
);

export const selectSolarAnalysis = createSelector([selectSolarSetup, selectDailySun], analyzeSetup);
