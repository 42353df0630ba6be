import { deleteRows, findRows, upsertRows } from '../../database/rowQueries';
import { SINGLETON_ID } from '../../lib/fieldSchemas';
import { createCommand } from '../../store/createCommand';
import { DEFAULT_LEVEL_SETTINGS, type LevelSettings } from './levelSettings';
import { hitchPositionTable, levelCalibrationTable, levelSettingsTable } from './levelTables';
import type { Tilt } from './tilt';

export const saveCalibration = createCommand('level/calibrated', ({ transaction }, offset: Tilt) =>
  upsertRows(transaction, levelCalibrationTable, [
    { id: SINGLETON_ID, pitchOffset: offset.pitch, rollOffset: offset.roll },
  ]),
);

export const resetCalibration = createCommand('level/calibrationReset', ({ transaction }) =>
  deleteRows(transaction, levelCalibrationTable, [SINGLETON_ID]),
);

export const saveHitchPosition = createCommand(
  'level/hitchPositionSaved',
  ({ transaction, timestamp }, rawPitch: number) =>
    upsertRows(transaction, hitchPositionTable, [{ id: SINGLETON_ID, rawPitch, savedAt: timestamp }]),
);

export const updateLevelSettings = createCommand(
  'level/settingsUpdated',
  async ({ transaction }, changes: Partial<Omit<LevelSettings, 'id'>>) => {
    const [settings = DEFAULT_LEVEL_SETTINGS] = await findRows(transaction, levelSettingsTable);
    await upsertRows(transaction, levelSettingsTable, [{ ...settings, ...changes }]);
  },
);
