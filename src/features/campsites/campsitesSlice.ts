import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../../store/rootReducer';
import type { Amenity } from './campsite';
import { EMPTY_FILTERS } from './campsiteFilters';
import type { CampsiteSortOrder } from './campsiteOrder';

const slice = createSlice({
  name: 'campsites',
  initialState: { filters: EMPTY_FILTERS, sortOrder: 'date' as CampsiteSortOrder },
  reducers: {
    queryChanged(state, action: PayloadAction<string>) {
      state.filters.query = action.payload;
    },
    amenityToggled({ filters }, { payload: amenity }: PayloadAction<Amenity>) {
      filters.amenities = filters.amenities.includes(amenity)
        ? filters.amenities.filter((selectedAmenity) => selectedAmenity !== amenity)
        : [...filters.amenities, amenity];
    },
    filtersCleared(state) {
      state.filters = EMPTY_FILTERS;
    },
    sortOrderChanged(state, action: PayloadAction<CampsiteSortOrder>) {
      state.sortOrder = action.payload;
    },
  },
  selectors: {
    selectCampsiteFilters: (state) => state.filters,
    selectSortOrder: (state) => state.sortOrder,
  },
});

declare module '../../store/rootReducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { queryChanged, amenityToggled, filtersCleared, sortOrderChanged } = slice.actions;
export const { selectCampsiteFilters, selectSortOrder } = slice.injectInto(rootReducer).selectors;
