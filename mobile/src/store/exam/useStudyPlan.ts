import { getChinaDate, getChinaDayStartMs } from '@hoverbook/core/common/time';
import { countDaysToExam, createDailyPlan } from '@hoverbook/core/exam/daily-plan';
import { estimateReadiness } from '@hoverbook/core/exam/readiness';
import { useMemo } from 'react';
import { useDevice } from '../../device/DeviceContext';
import { selectIsForeground } from '../environmentSlice';
import { useAppSelector } from '../hooks';
import { useBank, useCategory, useCategoryQuestions, useGetProgress } from './examHooks';

export function useStudyPlan() {
  const bank = useBank();
  const category = useCategory();
  const questions = useCategoryQuestions();
  const getProgress = useGetProgress();
  const examDate = useAppSelector(state => state.studyPreferences.examDate);
  // Returning to the foreground renders again, which picks up a new day.
  useAppSelector(selectIsForeground);
  const dayStartMs = getChinaDayStartMs(getChinaDate(useDevice().getTimeMs()));

  return useMemo(
    () => ({
      plan: createDailyPlan(questions, getProgress, examDate, dayStartMs),
      readiness: estimateReadiness(
        questions,
        bank.getPaperRule(category, 'standard'),
        getProgress,
        dayStartMs,
      ),
      daysToExam: countDaysToExam(examDate, dayStartMs),
    }),
    [bank, category, questions, getProgress, examDate, dayStartMs],
  );
}
