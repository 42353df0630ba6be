import { deleteRows, getRow, updateRow, upsertRows } from '../../database/rowQueries';
import { createCommand, type CommandContext } from '../../store/createCommand';
import type { CampsiteValues } from './campsite';
import { campsiteTable, visitTable } from './campsitesTables';
import { createVisitValues, type Visit, type VisitValues } from './visit';
import { copyRatingIfNewest, endOtherVisitsOnDate, findVisitOnDate } from './visitRepository';

/** Stores `visit` with `changes` applied. Setting `isOpen` confirms the visit for the current date. */
async function writeVisit(
  { transaction, currentDate }: CommandContext,
  visit: Visit,
  changes: Partial<VisitValues>,
): Promise<void> {
  const changedVisit = {
    ...visit,
    ...changes,
    ...(changes.isOpen && { nights: null, confirmedDate: currentDate }),
  };
  await upsertRows(transaction, visitTable, [changedVisit]);
  if (changedVisit.isOpen) await endOtherVisitsOnDate(transaction, changedVisit);
  if (changes.rating) await copyRatingIfNewest(transaction, changedVisit);
}

function createVisit({ createId, currentDate }: CommandContext, campsiteId: string): Visit {
  return { ...createVisitValues(currentDate), id: createId(), campsiteId, confirmedDate: null };
}

export const addCampsite = createCommand(
  'campsites/campsiteAdded',
  async (context, { values, firstVisit }: { values: CampsiteValues; firstVisit: VisitValues | null }) => {
    const id = context.createId();
    await upsertRows(context.transaction, campsiteTable, [{ ...values, id, createdAt: context.timestamp }]);
    if (firstVisit) await writeVisit(context, createVisit(context, id), firstVisit);
  },
);

/** Changing a coordinate clears `accuracyM`. */
export const updateCampsite = createCommand(
  'campsites/campsiteUpdated',
  async (
    { transaction },
    { campsiteId, changes }: { campsiteId: string; changes: Partial<CampsiteValues> },
  ) => {
    const campsite = await getRow(transaction, campsiteTable, campsiteId);
    const hasMoved = 'lat' in changes || 'lon' in changes;
    await updateRow(transaction, campsiteTable, campsiteId, {
      ...changes,
      accuracyM: hasMoved ? null : campsite.accuracyM,
    });
  },
);

export const deleteCampsite = createCommand(
  'campsites/campsiteDeleted',
  ({ transaction }, campsiteId: string) => deleteRows(transaction, campsiteTable, [campsiteId]),
);

export const addVisit = createCommand(
  'campsites/visitAdded',
  (context, { campsiteId, values }: { campsiteId: string; values: VisitValues }) =>
    writeVisit(context, createVisit(context, campsiteId), values),
);

export const updateVisit = createCommand(
  'campsites/visitUpdated',
  async (context, { visitId, changes }: { visitId: string; changes: Partial<VisitValues> }) =>
    writeVisit(context, await getRow(context.transaction, visitTable, visitId), changes),
);

/** Opens a visit on the current date. An existing visit of that date is reused, so a double tap adds one. */
export const startVisit = createCommand('campsites/visitStarted', async (context, campsiteId: string) => {
  const existingVisit = await findVisitOnDate(context.transaction, campsiteId, context.currentDate);
  await writeVisit(context, existingVisit ?? createVisit(context, campsiteId), { isOpen: true });
});

export const deleteVisit = createCommand('campsites/visitDeleted', ({ transaction }, visitId: string) =>
  deleteRows(transaction, visitTable, [visitId]),
);
