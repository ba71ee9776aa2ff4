import type { Question } from '@hoverbook/core/exam/question';
import { isCorrectSelection } from '@hoverbook/core/exam/scoring';
import { toggleIndex } from '@hoverbook/core/exam/selection';
import { useCallback, useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useDevice } from '../../../device/DeviceContext';
import type { OpenPractice } from '../../../store/exam/practiceThunks';
import { usePracticeSession } from '../../../store/exam/usePracticeSession';
import { useAppSelector } from '../../../store/hooks';

const ADVANCE_DELAY_MS = 700;

export const EMPTY_DRAFT: number[] = [];

/** Turns taps into answers: confirmation of a multiple choice, haptics and automatic advance. */
export function usePracticeControls(practice: OpenPractice) {
  const device = useDevice();
  const advancesWhenCorrect = useAppSelector(state => state.studyPreferences.advancesWhenCorrect);
  const { session, showEntry, answerCurrentEntry, discardSession } = usePracticeSession(practice);
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const [isAdvancing, setIsAdvancing] = useState(false);
  const isLast = session.index === session.entries.length - 1;

  const changeIndex = useCallback(
    (index: number) => {
      setDraft(EMPTY_DRAFT);
      setIsAdvancing(false);
      showEntry(index);
    },
    [showEntry],
  );

  const submitAnswer = useCallback(
    (question: Question, selection: number[]) => {
      const isCorrect = isCorrectSelection(question, selection);
      device.triggerHaptic(isCorrect ? 'success' : 'error');
      setDraft(EMPTY_DRAFT);
      setIsAdvancing(isCorrect && advancesWhenCorrect);
      answerCurrentEntry(selection);
    },
    [device, advancesWhenCorrect, answerCurrentEntry],
  );

  const selectOption = useLatestCallback((question: Question, optionIndex: number) => {
    // A press can end after its page has been hidden.
    if (question !== session.entries[session.index]?.question) return;
    if (question.type !== 'multi') return submitAnswer(question, [optionIndex]);
    device.triggerHaptic('selection');
    setDraft(indexes => toggleIndex(indexes, optionIndex));
  });

  useEffect(() => {
    if (!isAdvancing || isLast) return;
    const timer = setTimeout(() => changeIndex(session.index + 1), ADVANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing, isLast, session.index, changeIndex]);

  return { ...session, isLast, draft, changeIndex, selectOption, submitAnswer, discardSession };
}
