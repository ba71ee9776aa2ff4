import type { Model } from '@hoverbook/core/catalog/model';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** Whole models are kept, so that any selection can be compared offline. */
const initialState: { models: Model[] } = { models: [] };

export const compareTraySlice = createSlice({
  name: 'compareTray',
  initialState,
  reducers: {
    trayChanged(state, action: PayloadAction<Model[]>) {
      state.models = action.payload;
    },
  },
  selectors: { selectComparedModels: state => state.models },
});

export const { trayChanged } = compareTraySlice.actions;
export const { selectComparedModels } = compareTraySlice.selectors;
