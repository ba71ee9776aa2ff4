import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Bank } from '../../services/exam/Bank';

interface BankState {
  /** Null until it has loaded. A class instance, which Immer neither drafts nor traverses. */
  bank: Bank | null;
  /** Why the latest update failed, or null. */
  updateError: unknown;
}

const initialState: BankState = { bank: null, updateError: null };

export const bankSlice = createSlice({
  name: 'bank',
  initialState,
  reducers: {
    bankLoaded: (_state, action: PayloadAction<Bank>) => ({
      bank: action.payload,
      updateError: null,
    }),
    updateErrorChanged(state, action: PayloadAction<unknown>) {
      state.updateError = action.payload;
    },
  },
});

export const { bankLoaded, updateErrorChanged } = bankSlice.actions;
