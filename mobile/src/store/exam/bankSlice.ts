import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isAxiosError } from 'axios';
import { convertToApiError } from '../../services/apiError';
import { Bank } from '../../services/exam/Bank';
import type { AppThunk } from '../createAppStore';
import { showSaveFailure } from '../saveValues';

interface BankState {
  /** Empty until `isLoaded`. A class instance, which Immer neither drafts nor traverses. */
  bank: Bank;
  isLoaded: boolean;
  /** Why the latest update failed, or null. */
  updateError: unknown;
}

const initialState: BankState = { bank: new Bank([]), isLoaded: false, updateError: null };

export const bankSlice = createSlice({
  name: 'bank',
  initialState,
  reducers: {
    bankLoaded: (_state, action: PayloadAction<Bank>) => ({
      bank: action.payload,
      isLoaded: true,
      updateError: null,
    }),
    updateErrorChanged(state, action: PayloadAction<unknown>) {
      state.updateError = action.payload;
    },
  },
  selectors: { selectBank: state => state.bank },
});

const { bankLoaded, updateErrorChanged } = bankSlice.actions;
export const { selectBank } = bankSlice.selectors;

export function restoreBank(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { exam }) => {
    const bank = await exam.bankRepository.loadBank();
    if (bank) dispatch(bankLoaded(bank));
  };
}

/** After a failure the current bank stays in use. */
export function updateBank(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { exam }) => {
    dispatch(updateErrorChanged(null));
    try {
      dispatch(bankLoaded(await exam.bankRepository.updateBank()));
    } catch (error) {
      if (!isAxiosError(error)) dispatch(showSaveFailure());
      dispatch(updateErrorChanged(isAxiosError(error) ? convertToApiError(error) : error));
    }
  };
}
