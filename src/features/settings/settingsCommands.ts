import { updateRow } from '../../database/rowQueries';
import { SINGLETON_ID } from '../../lib/fieldSchemas';
import { createCommand } from '../../store/createCommand';
import type { Settings } from './settings';
import { settingsTable } from './settingsTables';

export const updateSettings = createCommand(
  'settings/settingsUpdated',
  ({ transaction }, changes: Partial<Omit<Settings, 'id'>>) =>
    updateRow(transaction, settingsTable, SINGLETON_ID, changes),
);
