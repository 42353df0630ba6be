import { deleteRows, findRows, upsertRows } from '../../database/rowQueries';
import { SINGLETON_ID } from '../../lib/fieldSchemas';
import { createCommand } from '../../store/createCommand';
import { hasTripEnded, type TripValues } from './trip';
import { deleteAllDismissals } from './tripCheckRepository';
import { tripDismissalTable, tripTable } from './tripCheckTables';

/** An edit of the current trip keeps its dismissals; a new trip starts with none. */
export const saveTrip = createCommand(
  'tripCheck/tripSaved',
  async ({ transaction, currentDate }, values: TripValues) => {
    const [storedTrip] = await findRows(transaction, tripTable);
    if (!storedTrip || hasTripEnded(storedTrip, currentDate)) await deleteAllDismissals(transaction);
    await upsertRows(transaction, tripTable, [{ ...values, id: SINGLETON_ID }]);
  },
);

export const deleteTrip = createCommand('tripCheck/tripDeleted', async ({ transaction }) => {
  await deleteAllDismissals(transaction);
  await deleteRows(transaction, tripTable, [SINGLETON_ID]);
});

/** Its result is the ids to pass to `undoDismissals`. */
export const dismissFindings = createCommand(
  'tripCheck/findingsDismissed',
  async ({ transaction, createId }, findingKeys: readonly string[]) => {
    const dismissals = findingKeys.map((findingKey) => ({ id: createId(), findingKey }));
    await upsertRows(transaction, tripDismissalTable, dismissals);
    return dismissals.map(({ id }) => id);
  },
);

export const undoDismissals = createCommand(
  'tripCheck/dismissalsUndone',
  ({ transaction }, dismissalIds: string[]) => deleteRows(transaction, tripDismissalTable, dismissalIds),
);

export const clearDismissals = createCommand('tripCheck/dismissalsCleared', ({ transaction }) =>
  deleteAllDismissals(transaction),
);
