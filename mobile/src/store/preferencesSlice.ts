import type { Language } from '@hoverbook/core/common/language';
import type { StickMode } from '@hoverbook/core/exam/manoeuvres/sticks';
import type { MapApp } from '@hoverbook/core/geo/map-links';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getDeviceKey } from '../services/storageKeys';
import type { AppThunk } from './createAppStore';
import type { RootState } from './rootReducer';
import { saveValues } from './saveValues';

const PREFERENCES_KEY = getDeviceKey('preferences');

export interface Preferences {
  language: Language | 'system';
  stickMode: StickMode;
  theme: 'light' | 'dark' | 'system';
  sendsDiagnostics: boolean;
  /** The app that Navigate tries first. */
  mapApp: MapApp | null;
  /** True from the first position until a denial. Screens then locate without being asked to. */
  isLocationAllowed: boolean;
}

const initialState: Preferences = {
  language: 'system',
  stickMode: 'mode2',
  theme: 'system',
  sendsDiagnostics: true,
  mapApp: null,
  isLocationAllowed: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
});

const { preferencesChanged } = preferencesSlice.actions;

export function selectLanguage({ preferences, environment }: RootState): Language {
  return preferences.language === 'system' ? environment.systemLanguage : preferences.language;
}

export function restorePreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    dispatch(preferencesChanged((await storage.readValue<Preferences>(PREFERENCES_KEY)) ?? {}));
  };
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk<Promise<boolean>> {
  return (dispatch, getState) => {
    dispatch(preferencesChanged(changes));
    return dispatch(saveValues({ [PREFERENCES_KEY]: getState().preferences }));
  };
}
