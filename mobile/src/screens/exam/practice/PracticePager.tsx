import type { PracticeEntry } from '@hoverbook/core/exam/practice-session';
import type { Question } from '@hoverbook/core/exam/question';
import { memo } from 'react';
import { QuestionPager } from '../question/QuestionPager';
import { PracticePage } from './PracticePage';

interface PracticePagerProps {
  /** The same array for the whole session. Selections come from `PracticeAnswersContext`. */
  entries: Pick<PracticeEntry, 'question' | 'seed'>[];
  index: number;
  isReadThrough: boolean;
  onIndexChange(index: number): void;
  onSelect(question: Question, optionIndex: number): void;
}

export const PracticePager = memo(function PracticePager(props: PracticePagerProps) {
  const { entries, index, isReadThrough, onIndexChange, onSelect } = props;
  return (
    <QuestionPager
      items={entries}
      index={index}
      onIndexChange={onIndexChange}
      renderPage={({ question, seed }, pageIndex) => (
        <PracticePage
          question={question}
          seed={seed}
          index={pageIndex}
          total={entries.length}
          isReadThrough={isReadThrough}
          onSelect={onSelect}
        />
      )}
    />
  );
});
