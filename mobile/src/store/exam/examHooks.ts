import type { Language } from '@hoverbook/core/common/language';
import { getMastery, type Mastery } from '@hoverbook/core/exam/mastery';
import type { GetProgress } from '@hoverbook/core/exam/progress';
import type { Question } from '@hoverbook/core/exam/question';
import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { useAppSelector } from '../hooks';
import { selectLanguage } from '../preferencesSlice';
import type { RootState } from '../rootReducer';
import { useFocusedSelector } from '../useFocusedSelector';
import { selectBank, selectIsBankLoaded } from './bankSelectors';
import { selectCategory } from './studyPreferencesSlice';
import { selectGetProgress } from './studySlice';

export const selectCategoryQuestions = createSelector(
  [selectBank, selectCategory],
  (bank, category) => bank.questions.filter(question => question.categories.includes(category)),
);

export const selectIsStudyReady = (state: RootState) =>
  selectIsBankLoaded(state) &&
  state.mock.isRestored &&
  state.study.ownerId !== null &&
  !state.study.hasRestoreFailed;

/** All downloaded study content. Empty until it has loaded, which `StudyGate` waits for. */
export const useBank = () => useAppSelector(selectBank);

export const useCategory = () => useAppSelector(selectCategory);

/** The questions of the chosen category, in syllabus order. */
export const useCategoryQuestions = () => useAppSelector(selectCategoryQuestions);

export function useQuestionLanguage(): Language {
  return useAppSelector(state => state.studyPreferences.questionLanguage ?? selectLanguage(state));
}

export const useGetProgress = (): GetProgress => useFocusedSelector(selectGetProgress);

/** Mastery by key point id, for every key point of the bank, over the chosen category's questions. */
export function useKeyPointMastery(): Map<string, Mastery> {
  const { keyPoints } = useBank();
  const questions = useCategoryQuestions();
  const getProgress = useGetProgress();
  return useMemo(() => {
    const groups = new Map<string, Question[]>(keyPoints.map(({ id }) => [id, []]));
    for (const question of questions) groups.get(question.keyPointId ?? '')?.push(question);
    return new Map([...groups].map(([id, group]) => [id, getMastery(group, getProgress)]));
  }, [keyPoints, questions, getProgress]);
}
