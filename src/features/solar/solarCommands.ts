import { deleteRows, findRows, getRow, updateRow, upsertRows } from '../../database/rowQueries';
import { SINGLETON_ID } from '../../lib/fieldSchemas';
import { createCommand, type CommandContext } from '../../store/createCommand';
import { deleteDraftLoads, deleteProfileLoads, findProfileLoads } from './solarRepository';
import { DEFAULT_INPUTS, type LoadValues, type SolarInputs } from './solarSetup';
import { draftLoadTable, loadTable, solarDraftTable, solarProfileTable } from './solarTables';

/** The draft has no row until the first write. */
async function upsertDraft({ transaction }: CommandContext, changes: Partial<SolarInputs>): Promise<void> {
  const [draft] = await findRows(transaction, solarDraftTable);
  await upsertRows(transaction, solarDraftTable, [
    { id: SINGLETON_ID, profileId: null, ...DEFAULT_INPUTS, ...draft, ...changes },
  ]);
}

export const updateSolarInputs = createCommand('solar/inputsUpdated', upsertDraft);

export const addLoad = createCommand('solar/loadAdded', async (context, values: LoadValues) => {
  await upsertDraft(context, {});
  await upsertRows(context.transaction, draftLoadTable, [{ ...values, id: context.createId() }]);
});

export const updateLoad = createCommand(
  'solar/loadUpdated',
  ({ transaction }, { loadId, changes }: { loadId: string; changes: Partial<LoadValues> }) =>
    updateRow(transaction, draftLoadTable, loadId, changes),
);

export const deleteLoad = createCommand('solar/loadDeleted', ({ transaction }, loadId: string) =>
  deleteRows(transaction, draftLoadTable, [loadId]),
);

/** Copies the current inputs and loads to a new profile, or over the profile `replacedProfileId`. */
export const saveProfile = createCommand(
  'solar/profileSaved',
  async (
    { transaction, createId },
    { name, replacedProfileId }: { name: string; replacedProfileId?: string },
  ) => {
    const profileId = replacedProfileId ?? createId();
    const draft = await getRow(transaction, solarDraftTable, SINGLETON_ID);
    const draftLoads = await findRows(transaction, draftLoadTable);
    await upsertRows(transaction, solarProfileTable, [{ ...draft, id: profileId, name }]);
    await deleteProfileLoads(transaction, profileId);
    await upsertRows(
      transaction,
      loadTable,
      draftLoads.map((load) => ({ ...load, id: createId(), profileId })),
    );
    await updateRow(transaction, solarDraftTable, SINGLETON_ID, { profileId });
  },
);

/** Replaces the current inputs and loads with those of the profile. */
export const loadProfile = createCommand(
  'solar/profileLoaded',
  async ({ transaction, createId }, profileId: string) => {
    const profile = await getRow(transaction, solarProfileTable, profileId);
    const loads = await findProfileLoads(transaction, profileId);
    await upsertRows(transaction, solarDraftTable, [{ ...profile, id: SINGLETON_ID, profileId }]);
    await deleteDraftLoads(transaction);
    await upsertRows(
      transaction,
      draftLoadTable,
      loads.map((load) => ({ ...load, id: createId() })),
    );
  },
);

export const renameProfile = createCommand(
  'solar/profileRenamed',
  ({ transaction }, { profileId, name }: { profileId: string; name: string }) =>
    updateRow(transaction, solarProfileTable, profileId, { name }),
);

export const deleteProfile = createCommand('solar/profileDeleted', ({ transaction }, profileId: string) =>
  deleteRows(transaction, solarProfileTable, [profileId]),
);
