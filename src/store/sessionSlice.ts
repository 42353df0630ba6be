import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LocalDate } from '../lib/localDate';

interface SessionState {
  currentDate: LocalDate;
  isNightMode: boolean;
  failedCommandCount: number;
}

/** Startup replaces this through `preloadedState`. */
const initialState: SessionState = { currentDate: '1970-01-01', isNightMode: false, failedCommandCount: 0 };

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
  selectors: {
    selectCurrentDate: (state) => state.currentDate,
    selectIsNightMode: (state) => state.isNightMode,
    selectFailedCommandCount: (state) => state.failedCommandCount,
  },
});

export const { currentDateChanged, nightModeToggled, commandFailed } = sessionSlice.actions;
export const { selectCurrentDate, selectIsNightMode, selectFailedCommandCount } = sessionSlice.selectors;
