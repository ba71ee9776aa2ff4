import { createRandom } from '@hoverbook/core/common/random';
import { advanceClock, getRemainingMs } from '@hoverbook/core/exam/attempt-clock';
import {
  type AttemptPaper,
  type AttemptSheet,
  finishAttempt,
  type LiveAttempt,
  type PaperDefinition,
  selectOption,
  startAttempt,
} from '@hoverbook/core/exam/live-attempt';
import { drawPaper } from '@hoverbook/core/exam/paper-drawing';
import type { PaperFormat } from '@hoverbook/core/exam/paper-rule';
import { toggleIndex } from '@hoverbook/core/exam/selection';
import { advanceLogicalTime } from '@hoverbook/core/exam/study-event';
import { v4 as createUuid } from 'uuid';
import { createSeed } from '../../services/exam/createSeed';
import { getExamServices } from '../../services/exam/ExamServices';
import { getDeviceKey } from '../../services/storageKeys';
import type { AppThunk } from '../createAppStore';
import { saveValues, showSaveFailure } from '../saveValues';
import { selectOwnerId, selectUser } from '../sessionSlice';
import { selectBank } from './bankSelectors';
import {
  finishingChanged,
  getMemberAccess,
  type MockAccess,
  mockFinished,
  mockLoaded,
  selectVisibleMock,
  sheetChanged,
} from './mockSlice';
import { selectCategory } from './studyPreferencesSlice';
import { logUpdated, selectGetProgress } from './studySlice';

// The paper is written once; a tap rewrites only the small sheet.
const PAPER_KEY = getDeviceKey('mock/paper');
const SHEET_KEY = getDeviceKey('mock/sheet');
const ACCESS_KEY = getDeviceKey('mock/access');
const CLEARED_VALUES = { [PAPER_KEY]: null, [SHEET_KEY]: null, [ACCESS_KEY]: null };

export function restoreMock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    if (getState().mock.isRestored) return;
    const [paper, sheet, storedAccess] = await Promise.all([
      storage.readValue<AttemptPaper | null>(PAPER_KEY),
      storage.readValue<AttemptSheet | null>(SHEET_KEY),
      storage.readValue<MockAccess | null>(ACCESS_KEY),
    ]);
    const user = selectUser(getState());
    const access = storedAccess && user ? getMemberAccess(storedAccess, user.id) : storedAccess;
    dispatch(mockLoaded(paper && sheet && access ? { paper, sheet, access } : null));
    await dispatch(tickMock());
  };
}

export function saveMockAccess(): AppThunk {
  return (dispatch, getState) => {
    const { running } = getState().mock;
    if (running) void dispatch(saveValues({ [ACCESS_KEY]: running.access }));
  };
}

/** Erases the running mock without scoring it, if it belongs to `ownerId`. */
export function discardOwnedMock(ownerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    if (getState().mock.running?.access.ownerId !== ownerId) return;
    dispatch(mockLoaded(null));
    await storage.removeKeys(Object.keys(CLEARED_VALUES));
  };
}

/** Null if the bank is too small for the format's rule. */
export function drawMockPaper(format: PaperFormat): AppThunk<PaperDefinition | null> {
  return (_dispatch, getState) => {
    const state = getState();
    const bank = selectBank(state);
    const rule = bank.getPaperRule(selectCategory(state), format);
    const questions = drawPaper(
      bank.questions,
      rule,
      selectGetProgress(state),
      createRandom(createSeed()),
    );
    return questions && { rule, predictedPaperId: null, questions };
  };
}

/** Does nothing while another mock is running. */
export function startMock(definition: PaperDefinition): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    if (getState().mock.running) return;
    const { paper, sheet } = startAttempt(
      createUuid(),
      definition,
      device.getTimeMs(),
      createRandom(createSeed()),
    );
    const access = { ownerId: selectOwnerId(getState()), isHidden: false };
    dispatch(mockLoaded({ paper, sheet, access }));
    dispatch(sheetChanged({ sheet, monotonicTimeMs: device.getMonotonicTimeMs() }));
    await dispatch(saveValues({ [PAPER_KEY]: paper, [SHEET_KEY]: sheet, [ACCESS_KEY]: access }));
  };
}

function readClock({
  sheet,
}: LiveAttempt): AppThunk<{ clock: AttemptSheet['clock']; monotonicTimeMs: number }> {
  return (_dispatch, getState, { device }) => {
    const monotonicTimeMs = device.getMonotonicTimeMs();
    const elapsedMs = monotonicTimeMs - (getState().mock.monotonicTimeMs ?? monotonicTimeMs);
    return { clock: advanceClock(sheet.clock, device.getTimeMs(), elapsedMs), monotonicTimeMs };
  };
}

/** Scores the running mock into its owner's log. If that cannot be saved, the mock stays live. */
export function finishMock(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { studyLog } = getExamServices(services);
    const { running, isFinishing } = getState().mock;
    if (!running || isFinishing) return;
    dispatch(finishingChanged(true));
    const { clock } = dispatch(readClock(running));
    const logicalTime = advanceLogicalTime(getState().study.logicalTime, clock.observedMs);
    const attempt = finishAttempt(running, clock, logicalTime);
    try {
      dispatch(
        logUpdated(await studyLog.addAttempt(running.access.ownerId, attempt, CLEARED_VALUES)),
      );
      dispatch(mockFinished(selectVisibleMock(getState()) ? attempt : null));
    } catch {
      dispatch(finishingChanged(false));
      dispatch(showSaveFailure());
    }
  };
}

/** Reads the clock, then applies `getSheet` if there is time left and otherwise finishes. */
function updateSheet(getSheet: (attempt: LiveAttempt) => AttemptSheet): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { running, isFinishing } = getState().mock;
    if (!running || isFinishing) return;
    const { clock, monotonicTimeMs } = dispatch(readClock(running));
    if (getRemainingMs(clock) === 0) return dispatch(finishMock());
    const sheet = { ...getSheet(running), clock };
    dispatch(sheetChanged({ sheet, monotonicTimeMs }));
    await dispatch(saveValues({ [SHEET_KEY]: sheet }));
  };
}

export const tickMock = () => updateSheet(({ sheet }) => sheet);

export const chooseMockOption = (optionIndex: number) =>
  updateSheet(attempt => selectOption(attempt, optionIndex));

export const showMockQuestion = (questionIndex: number) =>
  updateSheet(({ sheet }) => ({ ...sheet, questionIndex }));

export const toggleMockFlag = () =>
  updateSheet(({ sheet }) => ({
    ...sheet,
    flagged: toggleIndex(sheet.flagged, sheet.questionIndex),
  }));
