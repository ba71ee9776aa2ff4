import { getChinaDate, getChinaDayStartMs } from '@hoverbook/core/common/time';
import { groupByChapter } from '@hoverbook/core/exam/chapters';
import { countDaysToExam, createDailyPlan } from '@hoverbook/core/exam/daily-plan';
import { getMastery } from '@hoverbook/core/exam/mastery';
import { listNewQuestions } from '@hoverbook/core/exam/practice';
import type { GetProgress } from '@hoverbook/core/exam/progress';
import { estimateReadiness } from '@hoverbook/core/exam/readiness';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useDevice } from '../../device/DeviceContext';
import type { AppThunk } from '../createAppStore';
import { selectIsForeground } from '../environmentSlice';
import { useAppSelector } from '../hooks';
import type { RootState } from '../rootReducer';
import { selectBank } from './bankSelectors';
import { selectCategoryQuestions, useGetProgress } from './examHooks';
import { selectCategory } from './studyPreferencesSlice';
import { selectExamDate, selectGetProgress } from './studySlice';

const selectStudyOverview = createSelector(
  [
    selectCategoryQuestions,
    selectBank,
    selectCategory,
    selectExamDate,
    (_state: RootState, getProgress: GetProgress) => getProgress,
    (_state: RootState, _getProgress: GetProgress, today: string) => today,
  ],
  (questions, bank, category, examDate, getProgress, today) => {
    const dayStartMs = getChinaDayStartMs(today);
    return {
      plan: createDailyPlan(questions, getProgress, examDate, dayStartMs),
      readiness: estimateReadiness(
        questions,
        bank.getPaperRule(category, 'standard'),
        getProgress,
        dayStartMs,
      ),
      daysToExam: countDaysToExam(examDate, dayStartMs),
      newQuestions: listNewQuestions(questions),
      chapters: [...groupByChapter(questions)].map(([chapter, group]) => ({
        chapter,
        ...getMastery(group, getProgress),
      })),
    };
  },
  // Covered screens keep an older `getProgress`, and must not evict each other's results.
  { memoize: lruMemoize, memoizeOptions: { maxSize: 4 }, argsMemoize: lruMemoize },
);

/** Everything on Exam home that takes a pass over the bank. */
export function useStudyOverview() {
  const getProgress = useGetProgress();
  // Returning to the foreground renders again, which picks up a new day.
  useAppSelector(selectIsForeground);
  const today = getChinaDate(useDevice().getTimeMs());
  return useAppSelector(state => selectStudyOverview(state, getProgress, today));
}

/** Fills the selector's cache while loading, so that the first tap on the Exam tab does not wait. */
export function precomputeStudyOverview(): AppThunk {
  return (_dispatch, getState, { device }) => {
    const state = getState();
    selectStudyOverview(state, selectGetProgress(state), getChinaDate(device.getTimeMs()));
  };
}
