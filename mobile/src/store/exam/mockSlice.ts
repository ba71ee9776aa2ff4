import type { Attempt } from '@hoverbook/core/exam/attempt';
import type { AttemptSheet, LiveAttempt } from '@hoverbook/core/exam/live-attempt';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { VISITOR_ID } from '../../services/storageKeys';
import type { RootState } from '../rootReducer';
import { signedIn, signedOut } from '../sessionSlice';

export interface MockAccess {
  ownerId: string;
  /** The owner has signed out, or another member has signed in. A 401 hides nothing. */
  isHidden: boolean;
}

/** The access to a mock while `userId` is signed in. A member takes over the visitor's mock. */
export function getMemberAccess(access: MockAccess, userId: string): MockAccess {
  const ownerId = access.ownerId === VISITOR_ID ? userId : access.ownerId;
  return { ownerId, isHidden: ownerId !== userId };
}

interface RunningMock extends LiveAttempt {
  access: MockAccess;
}

interface MockState {
  isRestored: boolean;
  /** The device's one live mock, whoever owns it. */
  running: RunningMock | null;
  /** The monotonic time of the latest clock reading, or null before the first since launch. */
  monotonicTimeMs: number | null;
  isFinishing: boolean;
  /** Lets the candidate see the result even when a 401 has hidden the owner's log. */
  lastFinished: Attempt | null;
  isResultSeen: boolean;
}

const initialState: MockState = {
  isRestored: false,
  running: null,
  monotonicTimeMs: null,
  isFinishing: false,
  lastFinished: null,
  isResultSeen: false,
};

export const mockSlice = createSlice({
  name: 'mock',
  initialState,
  reducers: {
    mockLoaded: (_state, action: PayloadAction<RunningMock | null>) => ({
      ...initialState,
      isRestored: true,
      running: action.payload,
    }),
    sheetChanged(
      state,
      { payload }: PayloadAction<{ sheet: AttemptSheet; monotonicTimeMs: number }>,
    ) {
      if (state.running) state.running.sheet = payload.sheet;
      state.monotonicTimeMs = payload.monotonicTimeMs;
    },
    finishingChanged(state, action: PayloadAction<boolean>) {
      state.isFinishing = action.payload;
    },
    resultSeen(state, { payload: attemptId }: PayloadAction<string>) {
      if (state.lastFinished?.id === attemptId) state.isResultSeen = true;
    },
    mockFinished: (_state, action: PayloadAction<Attempt | null>) => ({
      ...initialState,
      isRestored: true,
      lastFinished: action.payload,
    }),
  },
  extraReducers: builder =>
    builder
      .addCase(signedIn, (state, { payload }) => {
        state.lastFinished = null;
        if (state.running)
          state.running.access = getMemberAccess(state.running.access, payload.user.id);
      })
      .addCase(signedOut, (state, { payload: { needsSignInPrompt: hasSessionExpired } }) => {
        if (hasSessionExpired) return;
        state.lastFinished = null;
        if (state.running) state.running.access.isHidden = true;
      }),
});

export const { mockLoaded, sheetChanged, finishingChanged, mockFinished, resultSeen } =
  mockSlice.actions;

/** The running mock, unless it belongs to another account. */
export function selectVisibleMock({ mock }: RootState): RunningMock | null {
  return mock.running?.access.isHidden ? null : mock.running;
}
