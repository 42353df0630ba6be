import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../../store/rootReducer';
import type { Axis, LevelReading } from './tilt';

const slice = createSlice({
  name: 'level',
  initialState: {
    reading: null as LevelReading | null,
    hasTimedOut: false,
    toneAxis: 'roll' as Axis,
    isRecallingHitch: false,
  },
  reducers: {
    tiltMeasured(state, action: PayloadAction<LevelReading>) {
      state.hasTimedOut = false;
      // Assigning field by field keeps the object's identity, and so renders nothing, when no value changed.
      state.reading = state.reading ? Object.assign(state.reading, action.payload) : action.payload;
    },
    sensorTimedOut: (state) => ({ ...state, reading: null, hasTimedOut: true }),
    sensorStopped: (state) => ({ ...state, reading: null, hasTimedOut: false }),
    toneAxisChanged(state, action: PayloadAction<Axis>) {
      state.toneAxis = action.payload;
    },
    hitchRecallChanged(state, action: PayloadAction<boolean>) {
      state.isRecallingHitch = action.payload;
    },
  },
  selectors: {
    selectLevelReading: (state) => state.reading,
    selectHasTimedOut: (state) => state.hasTimedOut,
    selectToneAxis: (state) => state.toneAxis,
    selectIsRecallingHitch: (state) => state.isRecallingHitch,
  },
});

declare module '../../store/rootReducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { tiltMeasured, sensorTimedOut, sensorStopped, toneAxisChanged, hitchRecallChanged } =
  slice.actions;
export const { selectLevelReading, selectHasTimedOut, selectToneAxis, selectIsRecallingHitch } =
  slice.injectInto(rootReducer).selectors;
