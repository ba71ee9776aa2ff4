import type { Attempt } from '@hoverbook/core/exam/attempt';
import type { AttemptSheet, LiveAttempt } from '@hoverbook/core/exam/live-attempt';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { VISITOR_ID } from '../../services/storageKeys';
import type { RootState } from '../rootReducer';
import { selectOwnerId, signedIn, signedOut } from '../sessionSlice';

export interface MockAccess {
  ownerId: string;
  /** The owner's session expired during the mock, so the candidate continues as a visitor. */
  isOpenToVisitor: boolean;
}

export interface RunningMock extends LiveAttempt {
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
        if (!state.running) return;
        const { ownerId } = state.running.access;
        state.running.access = {
          ownerId: ownerId === VISITOR_ID ? payload.user.id : ownerId,
          isOpenToVisitor: false,
        };
      })
      .addCase(signedOut, (state, { payload: { needsSignInPrompt: hasSessionExpired } }) => {
        if (!hasSessionExpired) state.lastFinished = null;
        if (state.running) state.running.access.isOpenToVisitor = hasSessionExpired;
      }),
});

export const { mockLoaded, sheetChanged, finishingChanged, mockFinished, resultSeen } =
  mockSlice.actions;

/** The running mock, unless it belongs to another account. */
export function selectVisibleMock(state: RootState): RunningMock | null {
  const { running } = state.mock;
  if (!running) return null;
  const ownerId = selectOwnerId(state);
  const isVisible =
    running.access.ownerId === ownerId ||
    (ownerId === VISITOR_ID && running.access.isOpenToVisitor);
  return isVisible ? running : null;
}
