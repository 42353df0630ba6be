import { combineSlices } from '@reduxjs/toolkit';
import { sessionSlice } from './sessionSlice';
import { tablesReducer } from './tablesReducer';

/** Each feature slice adds itself here by declaration merging, and to `rootReducer` with `injectInto`. */
export interface FeatureSlices {}

export const rootReducer = combineSlices(sessionSlice, {
  tables: tablesReducer,
}).withLazyLoadedSlices<FeatureSlices>();

export type RootState = ReturnType<typeof rootReducer>;
