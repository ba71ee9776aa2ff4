import { createRandom } from '@hoverbook/core/common/random';
import { getChinaDate } from '@hoverbook/core/common/time';
import { listPracticeQuestions, type PracticeScope } from '@hoverbook/core/exam/practice';
import {
  createEntries,
  type PracticeSession,
  resumeSession,
} from '@hoverbook/core/exam/practice-session';
import { createSeed } from '../../services/exam/createSeed';
import {
  getSessionKey,
  readSession,
  type SessionLocation,
  writeSession,
} from '../../services/exam/practiceStorage';
import type { AppThunk } from '../createAppStore';
import type { RootState } from '../rootReducer';
import { showSaveFailure } from '../saveValues';
import { selectOwnerId } from '../sessionSlice';
import { selectBank } from './bankSelectors';
import { selectCategoryQuestions } from './examHooks';
import { selectExamDate, selectGetProgress } from './studySlice';

export interface OpenPractice {
  location: SessionLocation;
  session: PracticeSession;
}

function getLocation(scope: PracticeScope, state: RootState, nowMs: number): SessionLocation {
  const { category } = state.studyPreferences;
  const getKey = (...names: string[]) =>
    getSessionKey(selectOwnerId(state), [category, ...names].join(':'));
  if (scope.mode === 'search') return { key: getKey(scope.mode), variant: scope.query };
  if (scope.mode === 'plan')
    return { key: getKey(scope.mode), variant: `${getChinaDate(nowMs)}:${selectExamDate(state)}` };
  return { key: getKey(...Object.values(scope).filter(Boolean)), variant: '' };
}

/** Resumes the scope's saved session, or starts a new one, at `startQuestionId` if it is given. */
export function openPractice(
  scope: PracticeScope,
  startQuestionId?: string,
): AppThunk<Promise<OpenPractice>> {
  return async (dispatch, getState, { device, storage }) => {
    const state = getState();
    const bank = selectBank(state);
    const { category } = state.studyPreferences;
    const nowMs = device.getTimeMs();
    const questions = listPracticeQuestions(scope, {
      questions: selectCategoryQuestions(state),
      listPaperQuestions: paperId => bank.listPaperQuestions(paperId, category),
      getProgress: selectGetProgress(state),
      examDate: selectExamDate(state),
      nowMs,
      random: createRandom(createSeed()),
    });
    const freshEntries = createEntries(questions, createSeed());
    const startIndex = questions.findIndex(question => question.id === startQuestionId);

    const location = getLocation(scope, state, nowMs);
    const saved = startIndex === -1 ? await readSession(storage, location) : null;
    const session = saved
      ? resumeSession(saved, {
          freshEntries,
          findQuestion: id => bank.findItem('question', id),
          isSample: scope.mode === 'random' || scope.mode === 'most-missed',
        })
      : { entries: freshEntries, index: Math.max(0, startIndex) };
    await writeSession(storage, location, session).catch(() => dispatch(showSaveFailure()));
    return { location, session };
  };
}
