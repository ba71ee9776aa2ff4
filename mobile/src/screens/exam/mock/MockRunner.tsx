import { type AttemptPaper, countBlanks } from '@hoverbook/core/exam/live-attempt';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useTapCooldown } from '../../../components/useTapCooldown';
import { mockStrings } from '../../../i18n/mockStrings';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import {
  selectMockAnswers,
  selectMockFlags,
  selectMockQuestionIndex,
  selectMockSelection,
} from '../../../store/exam/mockSelectors';
import { finishMock, showMockQuestion } from '../../../store/exam/mockThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { AnswerSheet } from '../question/AnswerSheet';
import { QuestionSettings } from '../question/QuestionSettings';
import { QuestionToolbar } from '../question/QuestionToolbar';
import { Countdown } from './Countdown';
import { FlagButton } from './FlagButton';
import { MockPager } from './MockPager';

interface SubmitSheetProps {
  isSubmitDisabled: boolean;
  onClose(): void;
}

function SubmitSheet({ isSubmitDisabled, onClose }: SubmitSheetProps) {
  const t = useStrings(mockStrings);
  const dispatch = useAppDispatch();
  const isFinishing = useAppSelector(state => state.mock.isFinishing);
  const answers = useAppSelector(selectMockAnswers);
  const flagged = useAppSelector(selectMockFlags);
  const questionIndex = useAppSelector(selectMockQuestionIndex);
  const blankCount = countBlanks(answers);
  return (
    <AnswerSheet
      cells={answers.map((selection, index) => ({
        number: index + 1,
        state: selection.length > 0 ? 'answered' : 'blank',
        isFlagged: flagged.includes(index),
      }))}
      currentIndex={questionIndex}
      onIndexChange={index => dispatch(showMockQuestion(index))}
      onClose={onClose}
      footer={
        <>
          <Button label={t('keepGoing')} variant="secondary" flex={1} onPress={onClose} />
          <Button
            label={t('submitNow')}
            flex={1}
            disabled={isSubmitDisabled}
            loading={isFinishing}
            onPress={() => dispatch(finishMock())}
          />
        </>
      }
    >
      {blankCount > 0 && (
        <Notice tone="orange" message={t('blankWarning', { count: blankCount })} />
      )}
    </AnswerSheet>
  );
}

interface MockToolbarProps {
  paper: AttemptPaper;
  onOpenSheet(): void;
  onFinish(): void;
}

function MockToolbar({ paper, onOpenSheet, onFinish }: MockToolbarProps) {
  const t = useStrings(questionStrings);
  const dispatch = useAppDispatch();
  const questionIndex = useAppSelector(selectMockQuestionIndex);
  const isAnswered = useAppSelector(state => selectMockSelection(state, questionIndex).length > 0);
  const isLast = questionIndex === paper.questions.length - 1;
  const changeIndex = (index: number) => dispatch(showMockQuestion(index));
  return (
    <QuestionToolbar
      index={questionIndex}
      marker={<FlagButton />}
      onIndexChange={changeIndex}
      onOpenSheet={onOpenSheet}
    >
      <Button
        label={t(isLast ? 'finish' : 'next')}
        variant={isAnswered ? 'primary' : 'tinted'}
        flex={1}
        onPress={isLast ? onFinish : () => changeIndex(questionIndex + 1)}
      />
    </QuestionToolbar>
  );
}

/** Each part selects its own state, so a tap renders neither the header nor the other parts. */
export function MockRunner({ paper }: { paper: AttemptPaper }) {
  const t = useStrings(mockStrings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isCoolingDown, startCooldown } = useTapCooldown();
  const openSheet = () => setIsSheetOpen(true);

  // The sheet's submit button appears at the position of the finish button.
  function finishPaper() {
    startCooldown();
    openSheet();
  }

  const actions = (
    <>
      <QuestionSettings />
      <Button label={t('submit')} variant="plain" compact onPress={openSheet} />
    </>
  );
  return (
    <Screen title={<Countdown />} actions={actions}>
      <MockPager paper={paper} />
      <MockToolbar paper={paper} onOpenSheet={openSheet} onFinish={finishPaper} />
      {isSheetOpen && (
        <SubmitSheet isSubmitDisabled={isCoolingDown} onClose={() => setIsSheetOpen(false)} />
      )}
    </Screen>
  );
}
