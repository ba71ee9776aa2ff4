import type { Language } from '@hoverbook/core/common/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface EnvironmentState {
  isConnected: boolean;
  isServerReachable: boolean;
  isForeground: boolean;
  /** The first screen has mounted. */
  isNavigationReady: boolean;
  systemLanguage: Language;
}

const initialState: EnvironmentState = {
  isConnected: true,
  isServerReachable: true,
  isForeground: true,
  isNavigationReady: false,
  systemLanguage: 'zh',
};

export const environmentSlice = createSlice({
  name: 'environment',
  initialState,
  reducers: {
    environmentChanged(state, action: PayloadAction<Partial<EnvironmentState>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: {
    selectIsOnline: state => state.isConnected && state.isServerReachable,
    selectIsForeground: state => state.isForeground,
  },
});

export const { environmentChanged } = environmentSlice.actions;
export const { selectIsOnline, selectIsForeground } = environmentSlice.selectors;
