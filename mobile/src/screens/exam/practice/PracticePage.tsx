import { createRandom } from '@hoverbook/core/common/random';
import { createOptionOrder } from '@hoverbook/core/exam/option-order';
import type { PracticeEntry } from '@hoverbook/core/exam/practice-session';
import { hasChangedKey } from '@hoverbook/core/exam/progress';
import type { Question } from '@hoverbook/core/exam/question';
import { CORRECT_STREAK_TO_LEAVE } from '@hoverbook/core/exam/wrong-answer-book';
import { memo, type RefObject, useRef, useState } from 'react';
import { type LayoutChangeEvent, type ScrollView, StyleSheet, View } from 'react-native';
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
import { getOutcome } from '../question/getOutcome';
import { Prerendered } from '../question/Prerendered';
import { QuestionOptions, QuestionStem } from '../question/QuestionView';
import { Verdict } from '../question/Verdict';
import { usePracticeAnswer } from './PracticeAnswersContext';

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

interface PagePartProps {
  question: Question;
  index: number;
  optionOrder: number[];
  isReadThrough: boolean;
}

interface PracticeOptionsProps extends PagePartProps {
  onSelect(optionIndex: number): void;
}

function PracticeOptions({ index, isReadThrough, ...props }: PracticeOptionsProps) {
  const { selection, draft } = usePracticeAnswer(index);
  const isRevealed = isReadThrough || selection !== null;
  return <QuestionOptions {...props} selection={selection ?? draft} isRevealed={isRevealed} />;
}

interface PracticeFeedbackProps extends PagePartProps {
  scrollRef: RefObject<ScrollView | null>;
}

const FeedbackCard = memo(function FeedbackCard({
  question,
  optionOrder,
  selection,
  isReadThrough,
  scrollRef,
}: PracticeFeedbackProps & Pick<PracticeEntry, 'selection'>) {
  const isRevealed = isReadThrough || selection !== null;

  // A figure or a small screen would otherwise leave the explanation out of sight.
  function revealExplanation({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (getOutcome(question, selection) === 'wrong')
      scrollRef.current?.scrollTo({ y: Math.max(0, layout.y - VISIBLE_OPTIONS_HEIGHT) });
  }

  return (
    <View onLayout={revealExplanation}>
      <Prerendered isShown={isRevealed} style={!isRevealed && styles.hiddenFeedback}>
        <Card gap="sm">
          <Column>
            {isRevealed && (
              <Verdict question={question} optionOrder={optionOrder} selection={selection} />
            )}
            {selection && <WrongAnswerStatus questionId={question.id} />}
          </Column>
          <Explanation question={question} />
        </Card>
      </Prerendered>
    </View>
  );
});

function PracticeFeedback(props: PracticeFeedbackProps) {
  const { selection } = usePracticeAnswer(props.index);
  return <FeedbackCard {...props} selection={selection} />;
}

interface PracticePageProps extends Pick<PracticeEntry, 'question' | 'seed'> {
  index: number;
  total: number;
  isReadThrough: boolean;
  onSelect(question: Question, optionIndex: number): void;
}

export const PracticePage = memo(function PracticePage({
  question,
  seed,
  index,
  total,
  isReadThrough,
  onSelect,
}: PracticePageProps) {
  const t = useStrings(practiceStrings);
  const tQuestion = useStrings(questionStrings);
  const store = useAppStore();
  // Read once, so that the notice does not vanish and shift the options when one is tapped.
  const [isKeyChanged] = useState(() =>
    hasChangedKey(question, selectGetProgress(store.getState())(question.id)),
  );
  const scrollRef = useRef<ScrollView>(null);
  const optionOrder = createOptionOrder(question, createRandom(seed));
  const partProps = { question, index, optionOrder, isReadThrough };

  return (
    <ScrollContent ref={scrollRef}>
      {isKeyChanged && <Notice tone="orange" message={t('keyChanged')} />}
      <QuestionStem
        question={question}
        caption={tQuestion('position', { number: index + 1, total })}
      />
      <PracticeOptions {...partProps} onSelect={optionIndex => onSelect(question, optionIndex)} />
      <PracticeFeedback {...partProps} scrollRef={scrollRef} />
    </ScrollContent>
  );
});

const styles = StyleSheet.create({
  // Has its final width, but adds nothing to the scrollable height.
  hiddenFeedback: { position: 'absolute', right: 0, bottom: 0, left: 0 },
});
