import type { PracticeSession } from '@hoverbook/core/exam/practice-session';
import { createContext, useContext } from 'react';
import { EMPTY_DRAFT } from './usePracticeControls';

interface PracticeAnswers extends PracticeSession {
  /** The options of the current multiple choice that are selected but not yet confirmed. */
  draft: number[];
}

/** Passes an answer to the options and the verdict without rendering the pager around them. */
export const PracticeAnswersContext = createContext<PracticeAnswers>({
  entries: [],
  index: 0,
  draft: EMPTY_DRAFT,
});

export function usePracticeAnswer(entryIndex: number) {
  const { entries, index, draft } = useContext(PracticeAnswersContext);
  return {
    selection: entries[entryIndex]?.selection ?? null,
    draft: entryIndex === index ? draft : EMPTY_DRAFT,
  };
}
