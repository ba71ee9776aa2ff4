import type { LoginResponse } from '@hoverbook/core/account/sign-in';
import type { User } from '@hoverbook/core/account/user';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { VISITOR_ID } from '../services/storageKeys';

interface SessionState {
  deviceId: string;
  token: string | null;
  user: User | null;
  /** The server refused the token, and the user has not yet been asked to sign in again. */
  needsSignInPrompt: boolean;
  isDeletingAccount: boolean;
}

const initialState: SessionState = {
  deviceId: '',
  token: null,
  user: null,
  needsSignInPrompt: false,
  isDeletingAccount: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    deviceIdentified(state, action: PayloadAction<string>) {
      state.deviceId = action.payload;
    },
    signedIn(state, action: PayloadAction<LoginResponse>) {
      return { ...state, ...action.payload, needsSignInPrompt: false };
    },
    signedOut({ deviceId }, action: PayloadAction<{ needsSignInPrompt: boolean }>) {
      return { ...initialState, deviceId, ...action.payload };
    },
    userUpdated(state, action: PayloadAction<User>) {
      state.user = action.payload;
    },
    accountDeletionChanged(state, action: PayloadAction<boolean>) {
      state.isDeletingAccount = action.payload;
    },
    signInPromptShown(state) {
      state.needsSignInPrompt = false;
    },
  },
  selectors: {
    selectUser: state => state.user,
    selectOwnerId: state => state.user?.id ?? VISITOR_ID,
  },
});

export const {
  deviceIdentified,
  signedIn,
  signedOut,
  userUpdated,
  accountDeletionChanged,
  signInPromptShown,
} = sessionSlice.actions;
export const { selectUser, selectOwnerId } = sessionSlice.selectors;
