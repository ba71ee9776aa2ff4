import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PositionResult } from '../../device/positioning';
import type { AppThunk } from '../createAppStore';
import { updatePreferences } from '../preferencesSlice';

/** Kept in memory only: an exact position is never written to storage. */
interface PositionState {
  isLocating: boolean;
  result: PositionResult | null;
}

const initialState: PositionState = { isLocating: false, result: null };

export const positionSlice = createSlice({
  name: 'position',
  initialState,
  reducers: {
    positionRequested(state) {
      state.isLocating = true;
    },
    positionResolved: (_state, action: PayloadAction<PositionResult>) => ({
      isLocating: false,
      result: action.payload,
    }),
  },
});

const { positionRequested, positionResolved } = positionSlice.actions;

export function fetchPosition(): AppThunk<Promise<PositionResult>> {
  return async (dispatch, getState, { device }) => {
    dispatch(positionRequested());
    const result = await device.positioning.getPosition();
    dispatch(positionResolved(result));

    const wasAllowed = getState().preferences.isLocationAllowed;
    const isAllowed = result.status === 'found' || (wasAllowed && result.status !== 'denied');
    if (isAllowed !== wasAllowed) {
      await dispatch(updatePreferences({ isLocationAllowed: isAllowed }));
    }
    return result;
  };
}

/** Fetches the position only if the user allowed it before, so that no prompt comes unexplained. */
export function refreshPosition(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { preferences, position } = getState();
    if (preferences.isLocationAllowed && !position.isLocating) await dispatch(fetchPosition());
  };
}
