import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../../store/rootReducer';
import { createSingletonSelector } from '../../store/tableSelectors';
import { isTrailer } from '../vehicles/vehicle';
import { selectActiveVehicles } from '../vehicles/vehiclesSelectors';
import { calculateHitchError, hasDimensions, HITCH_TOLERANCE } from './levelingSteps';
import { DEFAULT_LEVEL_SETTINGS, type LevelSettings } from './levelSettings';
import { selectIsRecallingHitch, selectLevelReading, selectToneAxis } from './levelSlice';
import { hitchPositionTable, levelCalibrationTable, levelSettingsTable } from './levelTables';
import { LEVEL_TOLERANCE, type Tilt } from './tilt';
import type { ToneTarget } from './tones';

export const selectCalibration = createSingletonSelector(levelCalibrationTable);
export const selectHitchPosition = createSingletonSelector(hitchPositionTable);
const selectStoredSettings = createSingletonSelector(levelSettingsTable);

export function selectLevelSettings(state: RootState): LevelSettings {
  return selectStoredSettings(state) ?? DEFAULT_LEVEL_SETTINGS;
}

export const selectOffset = createSelector([selectCalibration], (calibration): Tilt => ({
  pitch: calibration?.pitchOffset ?? 0,
  roll: calibration?.rollOffset ?? 0,
}));

/** The active vehicles, except generators and tow vehicles without dimensions. */
export const selectLevelVehicles = createSelector([selectActiveVehicles], (vehicles) =>
  vehicles.filter(
    (vehicle) => vehicle.type !== 'generator' && (vehicle.type !== 'towVehicle' || hasDimensions(vehicle)),
  ),
);

export const selectLevelVehicle = createSelector(
  [selectLevelVehicles, selectLevelSettings],
  (vehicles, { vehicleId }) =>
    vehicles.find((vehicle) => vehicle.id === vehicleId) ?? vehicles.find(hasDimensions) ?? vehicles[0],
);

/** The calibrated pitch to return to, or null unless the hitch height of a trailer is being recalled. */
export function selectHitchPitch(state: RootState): number | null {
  const hitchPosition = selectHitchPosition(state);
  const vehicle = selectLevelVehicle(state);
  if (!selectIsRecallingHitch(state) || !hitchPosition || !vehicle || !isTrailer(vehicle.type)) return null;
  return hitchPosition.rawPitch - selectOffset(state).pitch;
}

/** Null while there is no usable reading. */
export function selectToneTarget(state: RootState): ToneTarget | null {
  const reading = selectLevelReading(state);
  if (!reading?.isFlat) return null;
  const hitchPitch = selectHitchPitch(state);
  return hitchPitch === null
    ? { error: reading[selectToneAxis(state)], tolerance: LEVEL_TOLERANCE }
    : { error: calculateHitchError(reading.pitch, hitchPitch), tolerance: HITCH_TOLERANCE };
}
