import { createRandom } from '@hoverbook/core/common/random';
import { createOptionOrder } from '@hoverbook/core/exam/option-order';
import type { PracticeEntry } from '@hoverbook/core/exam/practice-session';
import { hasChangedKey } from '@hoverbook/core/exam/progress';
import { CORRECT_STREAK_TO_LEAVE } from '@hoverbook/core/exam/wrong-answer-book';
import { Activity, memo, useMemo, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { ScrollContent } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import { selectGetProgress } from '../../../store/exam/studySlice';
import { useAppSelector, useAppStore } from '../../../store/hooks';
import { size } from '../../../theme/tokens';
import { Explanation } from '../question/Explanation';
import { QuestionView } from '../question/QuestionView';
import { getOutcome, Verdict } from '../question/Verdict';

const VISIBLE_OPTIONS_HEIGHT = 5 * size.button;

function WrongAnswerStatus({ questionId }: { questionId: string }) {
  const t = useStrings(practiceStrings);
  const streak = useAppSelector(state => {
    const { wrongCount, correctStreak } = selectGetProgress(state)(questionId);
    return wrongCount > 0 && correctStreak <= CORRECT_STREAK_TO_LEAVE ? correctStreak : null;
  });
  if (streak === null) return null;
  const leavingKey = streak === CORRECT_STREAK_TO_LEAVE ? 'leftBook' : 'leavingBook';
  return (
    <Text variant="caption" color="hint">
      {t(streak === 0 ? 'addedToBook' : leavingKey, { streak, target: CORRECT_STREAK_TO_LEAVE })}
    </Text>
  );
}

interface PracticePageProps {
  entry: PracticeEntry;
  index: number;
  total: number;
  /** The options of a multiple choice that are selected but not yet confirmed. */
  draft: number[];
  isReadThrough: boolean;
  onSelect(entry: PracticeEntry, optionIndex: number): void;
}

export const PracticePage = memo(function PracticePage({
  entry,
  index,
  total,
  draft,
  isReadThrough,
  onSelect,
}: PracticePageProps) {
  const { question, seed, selection } = entry;
  const t = useStrings(practiceStrings);
  const tQuestion = useStrings(questionStrings);
  const store = useAppStore();
  // Read once, so that the notice does not vanish and shift the options when one is tapped.
  const [isKeyChanged] = useState(() =>
    hasChangedKey(question, selectGetProgress(store.getState())(question.id)),
  );
  const optionOrder = useMemo(
    () => createOptionOrder(question, createRandom(seed)),
    [question, seed],
  );
  const isRevealed = isReadThrough || selection !== null;
  const scrollRef = useRef<ScrollView>(null);

  // A figure or a small screen would otherwise leave the explanation out of sight.
  function revealExplanation({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (getOutcome(question, selection) === 'wrong')
      scrollRef.current?.scrollTo({ y: Math.max(0, layout.y - VISIBLE_OPTIONS_HEIGHT) });
  }

  return (
    <ScrollContent ref={scrollRef}>
      {isKeyChanged && <Notice tone="orange" message={t('keyChanged')} />}
      <QuestionView
        question={question}
        caption={tQuestion('position', { number: index + 1, total })}
        optionOrder={optionOrder}
        selection={selection ?? draft}
        isRevealed={isRevealed}
        onSelect={optionIndex => onSelect(entry, optionIndex)}
      />
      <Activity mode={isRevealed ? 'visible' : 'hidden'}>
        <Column aria-hidden={!isRevealed} onLayout={revealExplanation}>
          <Card gap="sm">
            <Column>
              {isRevealed && (
                <Verdict question={question} optionOrder={optionOrder} selection={selection} />
              )}
              {selection && <WrongAnswerStatus questionId={question.id} />}
            </Column>
            <Explanation question={question} />
          </Card>
        </Column>
      </Activity>
    </ScrollContent>
  );
});
