import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../../store/rootReducer';
import { calculateTurn } from './heading';

/** A change of heading below this many degrees is sensor noise, which would make the digits flicker. */
const HEADING_DEADBAND = 0.3;

interface CompassState {
  /** Magnetic. It is not wrapped at 360°, so that the dial turns the short way across north. */
  heading: number | null;
  isStarting: boolean;
  isAccuracyLow: boolean;
  targetCampsiteId: string | null;
}

const initialState: CompassState = {
  heading: null,
  isStarting: true,
  isAccuracyLow: false,
  targetCampsiteId: null,
};

const slice = createSlice({
  name: 'compass',
  initialState,
  reducers: {
    headingMeasured(state, { payload }: PayloadAction<Pick<CompassState, 'heading' | 'isAccuracyLow'>>) {
      state.isStarting = false;
      state.isAccuracyLow = payload.isAccuracyLow;
      if (payload.heading === null || state.heading === null) {
        state.heading = payload.heading;
        return;
      }
      const turn = calculateTurn(state.heading, payload.heading);
      if (Math.abs(turn) >= HEADING_DEADBAND) state.heading += turn;
    },
    sensorsTimedOut: (state) => ({ ...state, heading: null, isStarting: false, isAccuracyLow: false }),
    sensorsStopped: ({ targetCampsiteId }) => ({ ...initialState, targetCampsiteId }),
    targetChanged(state, action: PayloadAction<string | null>) {
      state.targetCampsiteId = action.payload;
    },
  },
  selectors: {
    selectMagneticHeading: (state) => state.heading,
    selectIsCompassStarting: (state) => state.isStarting,
    selectIsAccuracyLow: (state) => state.isAccuracyLow,
    selectTargetCampsiteId: (state) => state.targetCampsiteId,
  },
});

declare module '../../store/rootReducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { headingMeasured, sensorsTimedOut, sensorsStopped, targetChanged } = slice.actions;
export const { selectMagneticHeading, selectIsCompassStarting, selectIsAccuracyLow, selectTargetCampsiteId } =
  slice.injectInto(rootReducer).selectors;
