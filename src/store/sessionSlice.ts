import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../lib/localDate';
import { remainingTablesLoaded } from './tablesReducer';

interface SessionState {
  currentDate: LocalDate;
  isNightMode: boolean;
  failedCommandCount: number;
  /** False while the store holds only the tables of the first screen. */
  hasAllTables: boolean;
}

/** Startup replaces this through `preloadedState`. */
const initialState: SessionState = {
  currentDate: '1970-01-01',
  isNightMode: false,
  failedCommandCount: 0,
  hasAllTables: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    currentDateChanged(state, action: PayloadAction<LocalDate>) {
      state.currentDate = action.payload;
    },
    nightModeToggled(state) {
      state.isNightMode = !state.isNightMode;
    },
    commandFailed(state, _action: PayloadAction<{ eventType: string; message: string }>) {
      state.failedCommandCount += 1;
    },
  },
  extraReducers(builder) {
    builder.addCase(remainingTablesLoaded, (state) => {
      state.hasAllTables = true;
    });
  },
  selectors: {
    selectHasAllTables: (state) => state.hasAllTables,
    selectCurrentDate: (state) => state.currentDate,
    selectIsNightMode: (state) => state.isNightMode,
    selectFailedCommandCount: (state) => state.failedCommandCount,
  },
});

export const { currentDateChanged, nightModeToggled, commandFailed } = sessionSlice.actions;
export const { selectCurrentDate, selectIsNightMode, selectFailedCommandCount, selectHasAllTables } =
  sessionSlice.selectors;
