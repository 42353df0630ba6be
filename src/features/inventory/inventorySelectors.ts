import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { RootState } from '../../store/rootReducer';
import { selectCurrentDate } from '../../store/sessionSlice';
import { createTableSelectors } from '../../store/tableSelectors';
import { selectRetainedItemIds } from './inventorySlice';
import { itemTable } from './inventoryTables';
import { isExpired, isLowStock } from './item';
import { createItemListEntries, filterByStatus, filterByText, type ItemFilters } from './itemFilters';
import { createItemIndex, haveEqualIndexedFields, listBins, listUnits } from './itemIndex';

export const {
  selectAll: selectItems,
  selectById: selectItemById,
  selectMap: selectItemMap,
} = createTableSelectors(itemTable);

/** Keeps its identity across quantity changes, so a stepper tap does not sort or search again. */
export const selectItemIndex = createSelector(
  [selectItems],
  lruMemoize(createItemIndex, { equalityCheck: haveEqualIndexedFields }),
);

export const selectBins = createSelector([selectItemIndex], listBins);
export const selectUnits = createSelector([selectItemIndex], listUnits);
export const selectNormalizedItemNames = createSelector(
  [selectItemIndex],
  (index) => new Set(index.map((entry) => entry.normalizedName)),
);

const getFiltersArgument = (_state: RootState, filters: ItemFilters): ItemFilters => filters;

const selectTextMatches = createSelector([selectItemIndex, getFiltersArgument], filterByText);

const selectMatches = createSelector(
  [selectTextMatches, selectItemMap, getFiltersArgument, selectRetainedItemIds, selectCurrentDate],
  filterByStatus,
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
    devModeChecks: { identityFunctionCheck: 'never' },
  },
);

/** The filters are an argument, so that the list can pass deferred ones. */
export const selectItemListEntries = createSelector([selectMatches], createItemListEntries);

export const selectInventoryCounts = createSelector(
  [selectItems, selectCurrentDate],
  (items, currentDate) => ({
    itemCount: items.length,
    lowCount: items.filter(isLowStock).length,
    expiredCount: items.filter((item) => isExpired(item, currentDate)).length,
  }),
);
