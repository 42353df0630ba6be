import { createSlice, type PayloadAction, type WithSlice } from '@reduxjs/toolkit';
import { rootReducer } from '../../store/rootReducer';

type ScreenLightColor = 'white' | 'red';

const slice = createSlice({
  name: 'flashlight',
  initialState: { brightnessPercent: 100, dayColor: 'white' as ScreenLightColor },
  reducers: {
    brightnessChanged(state, action: PayloadAction<number>) {
      state.brightnessPercent = action.payload;
    },
    dayColorChanged(state, action: PayloadAction<ScreenLightColor>) {
      state.dayColor = action.payload;
    },
  },
  selectors: {
    selectBrightnessPercent: (state) => state.brightnessPercent,
    selectDayColor: (state) => state.dayColor,
  },
});

declare module '../../store/rootReducer' {
  interface FeatureSlices extends WithSlice<typeof slice> {}
}

export const { brightnessChanged, dayColorChanged } = slice.actions;
export const { selectBrightnessPercent, selectDayColor } = slice.injectInto(rootReducer).selectors;
