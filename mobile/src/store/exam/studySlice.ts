import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { AttemptSummary } from '../../services/exam/attemptSummary';
import { ProgressIndex } from '../../services/exam/ProgressIndex';
import type { LogUpdate } from '../../services/exam/StudyLog';
import { VISITOR_ID } from '../../services/storageKeys';
import { signedIn, signedOut } from '../sessionSlice';

/** The current owner's exam date, and what is derived from their log. */
interface StudyState {
  /** Null while the log is loading. */
  ownerId: string | null;
  /** A storage read failed while the exam data was loading. */
  hasRestoreFailed: boolean;
  /** YYYY-MM-DD */
  examDate: string | null;
  progress: ProgressIndex;
  attempts: AttemptSummary[];
  pendingCount: number;
  logicalTime: number;
}

const initialState: StudyState = {
  ownerId: null,
  hasRestoreFailed: false,
  examDate: null,
  progress: new ProgressIndex(),
  attempts: [],
  pendingCount: 0,
  logicalTime: 0,
};

export const studySlice = createSlice({
  name: 'study',
  initialState,
  reducers: {
    logLoaded: (state, { payload }: PayloadAction<LogUpdate>) => ({
      ...state,
      ownerId: payload.ownerId,
      progress: new ProgressIndex(new Map(payload.progress)),
      attempts: payload.attempts ?? [],
      pendingCount: payload.pendingCount,
      logicalTime: Math.max(state.logicalTime, payload.logicalTime),
    }),
    restoreFailureChanged(state, action: PayloadAction<boolean>) {
      state.hasRestoreFailed = action.payload;
    },
    examDateChanged(state, action: PayloadAction<string | null>) {
      state.examDate = action.payload;
    },
    logUpdated(state, { payload }: PayloadAction<LogUpdate>) {
      if (payload.ownerId !== state.ownerId) return;
      state.progress = state.progress.mergeEntries(payload.progress);
      state.attempts = payload.attempts ?? state.attempts;
      state.pendingCount = payload.pendingCount;
      state.logicalTime = Math.max(state.logicalTime, payload.logicalTime);
    },
    /** Applies an event before it is saved, so the screen never waits for storage. */
    eventRecorded(state, { payload }: PayloadAction<Pick<LogUpdate, 'progress' | 'logicalTime'>>) {
      state.progress = state.progress.mergeEntries(payload.progress);
      state.logicalTime = payload.logicalTime;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), (state, action) => {
      const ownerId = signedIn.match(action) ? action.payload.user.id : VISITOR_ID;
      return ownerId === state.ownerId
        ? state
        : { ...initialState, logicalTime: state.logicalTime };
    }),
  selectors: {
    selectGetProgress: state => state.progress.getProgress,
    selectAttempts: state => state.attempts,
    selectExamDate: state => state.examDate,
  },
});

export const { restoreFailureChanged, examDateChanged, logLoaded, logUpdated, eventRecorded } =
  studySlice.actions;
export const { selectGetProgress, selectAttempts, selectExamDate } = studySlice.selectors;
