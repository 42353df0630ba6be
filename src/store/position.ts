import { upsertRows } from '../database/rowQueries';
import { SINGLETON_ID } from '../lib/fieldSchemas';
import type { LocationFix, LocationResult } from '../platform/LocationSource';
import { createCommand } from './createCommand';
import { lastFixTable } from './lastFixTable';
import type { RootState } from './rootReducer';
import { createSingletonSelector } from './tableSelectors';
import type { AppThunk } from './thunk';

/** A fix this recent is not refreshed, so that switching tabs does not restart the GPS. */
const MIN_REFRESH_INTERVAL_MS = 60_000;

export const selectLastFix: (state: RootState) => LocationFix | undefined =
  createSingletonSelector(lastFixTable);

const storeFix = createCommand('position/fixReceived', ({ transaction }, fix: LocationFix) =>
  upsertRows(transaction, lastFixTable, [{ ...fix, id: SINGLETON_ID }]),
);

/** Gets and stores a fresh fix. It can show the permission prompt, so dispatch it only after a tap. */
export function requestPosition(): AppThunk<Promise<LocationResult>> {
  return async (dispatch, _getState, { dependencies }) => {
    const result = await dependencies.location.getCurrentFix();
    if (result.fix) await dispatch(storeFix(result.fix));
    return result;
  };
}

/** Updates the stored fix if permission was granted earlier. Never prompts. */
export function refreshPosition(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { dependencies: { clock, location } }) => {
    const lastFix = selectLastFix(getState());
    if (lastFix && Math.abs(clock.getNow().getTime() - lastFix.timestamp) < MIN_REFRESH_INTERVAL_MS) return;
    if (await location.hasPermission()) await dispatch(requestPosition());
  };
}
