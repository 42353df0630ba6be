import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../../store/rootReducer';
import { EMPTY_FILTERS, type ItemFilters } from './itemFilters';

const slice = createSlice({
  name: 'inventory',
  initialState: {
    filters: EMPTY_FILTERS,
    /** Items that were adjusted under "Low stock only". They stay listed until a filter changes. */
    retainedItemIds: [] as string[],
  },
  reducers: {
    filtersChanged: (state, action: PayloadAction<Partial<ItemFilters>>) => ({
      filters: { ...state.filters, ...action.payload },
      retainedItemIds: [],
    }),
    quantityAdjustmentStarted(state, { payload: itemId }: PayloadAction<string>) {
      if (state.filters.isLowStockOnly && !state.retainedItemIds.includes(itemId))
        state.retainedItemIds.push(itemId);
    },
  },
  selectors: {
    selectItemFilters: (state) => state.filters,
    selectRetainedItemIds: (state) => state.retainedItemIds,
  },
});

declare module '../../store/rootReducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { filtersChanged, quantityAdjustmentStarted } = slice.actions;
export const { selectItemFilters, selectRetainedItemIds } = slice.injectInto(rootReducer).selectors;
