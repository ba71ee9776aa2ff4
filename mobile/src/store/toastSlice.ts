import type { LocalizedText } from '@hoverbook/core/common/language';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Toast {
  message: string | LocalizedText;
  kind: 'success' | 'info' | 'error';
}

const initialState: { current: Toast | null } = { current: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    toastShown: (_state, action: PayloadAction<Toast>) => ({ current: action.payload }),
    toastHidden: () => initialState,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
