import type { RealtimeEvent } from '@hoverbook/core/common/realtime';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const initialState: { lastEvent: RealtimeEvent | null } = { lastEvent: null };

export const realtimeSlice = createSlice({
  name: 'realtime',
  initialState,
  reducers: {
    realtimeEventReceived: (_state, action: PayloadAction<RealtimeEvent>) => ({
      lastEvent: action.payload,
    }),
  },
  selectors: { selectLastRealtimeEvent: state => state.lastEvent },
});

export const { realtimeEventReceived } = realtimeSlice.actions;
export const { selectLastRealtimeEvent } = realtimeSlice.selectors;
