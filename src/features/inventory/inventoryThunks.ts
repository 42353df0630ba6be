import type { CommandOutcome } from '../../store/commitTransaction';
import type { AppThunk } from '../../store/thunk';
import { addItems } from './inventoryCommands';
import { selectItemListEntries } from './inventorySelectors';
import { filtersChanged, selectItemFilters } from './inventorySlice';
import type { ItemValues } from './item';
import { EMPTY_FILTERS } from './itemFilters';

/** Adds the items, and clears the filters if they exclude one, which would look like a failed save. */
export function addAndListItems(
  valuesList: readonly ItemValues[],
): AppThunk<Promise<CommandOutcome<string[]>>> {
  return async (dispatch, getState) => {
    const outcome = await dispatch(addItems(valuesList));
    if (!outcome.isCommitted) return outcome;

    const entries = selectItemListEntries(getState(), selectItemFilters(getState()));
    const listedIds = new Set(entries.map((entry) => entry.id));
    if (!outcome.result.every((id) => listedIds.has(id))) dispatch(filtersChanged(EMPTY_FILTERS));
    return outcome;
  };
}
