import {
  type AttemptPaper,
  type AttemptSheet,
  countBlanks,
} from '@hoverbook/core/exam/live-attempt';
import Flag from 'lucide-react-native/icons/flag';
import { type ComponentProps, memo, useCallback, useState } from 'react';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useTapCooldown } from '../../../components/useTapCooldown';
import { useDevice } from '../../../device/DeviceContext';
import { mockStrings } from '../../../i18n/mockStrings';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import {
  finishMock,
  selectMockOption,
  showMockQuestion,
  toggleMockFlag,
} from '../../../store/exam/mockThunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { AnswerSheet } from '../question/AnswerSheet';
import { QuestionPager } from '../question/QuestionPager';
import { QuestionSettings } from '../question/QuestionSettings';
import { QuestionToolbar } from '../question/QuestionToolbar';
import { QuestionView } from '../question/QuestionView';
import { Countdown } from './Countdown';

const MockPage = memo(function MockPage(
  props: Omit<ComponentProps<typeof QuestionView>, 'isRevealed'>,
) {
  return (
    <ScrollContent>
      <QuestionView {...props} isRevealed={false} />
    </ScrollContent>
  );
});

export interface MockRunnerProps extends Omit<AttemptSheet, 'clock'> {
  paper: AttemptPaper;
}

function SubmitSheet({
  answers,
  flagged,
  questionIndex,
  isSubmitDisabled,
  onClose,
}: MockRunnerProps & { isSubmitDisabled: boolean; onClose(): void }) {
  const t = useStrings(mockStrings);
  const dispatch = useAppDispatch();
  const isFinishing = useAppSelector(state => state.mock.isFinishing);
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

export function MockRunner(props: MockRunnerProps) {
  const { paper, answers, flagged, questionIndex } = props;
  const t = useStrings(mockStrings);
  const tQuestion = useStrings(questionStrings);
  const device = useDevice();
  const dispatch = useAppDispatch();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { isCoolingDown, startCooldown } = useTapCooldown();
  const isFlagged = flagged.includes(questionIndex);
  const isLast = questionIndex === paper.questions.length - 1;
  const openSheet = () => setIsSheetOpen(true);
  const changeIndex = (index: number) => dispatch(showMockQuestion(index));

  const selectOption = useCallback(
    (optionIndex: number) => {
      device.triggerHaptic('selection');
      void dispatch(selectMockOption(optionIndex));
    },
    [device, dispatch],
  );

  // The sheet's submit button appears at the position of the finish button.
  function finishPaper() {
    startCooldown();
    openSheet();
  }

  function toggleFlag() {
    device.triggerHaptic('selection');
    void dispatch(toggleMockFlag());
  }

  const actions = (
    <>
      <QuestionSettings />
      <Button label={t('submit')} variant="plain" compact onPress={openSheet} />
    </>
  );
  const flagButton = (
    <IconButton
      icon={Flag}
      label={t(isFlagged ? 'removeFlag' : 'addFlag')}
      color={isFlagged ? 'warning' : 'secondary'}
      filled={isFlagged}
      onPress={toggleFlag}
    />
  );

  return (
    <Screen title={<Countdown />} actions={actions}>
      <QuestionPager
        items={paper.questions}
        index={questionIndex}
        onIndexChange={changeIndex}
        renderPage={(question, index) => (
          <MockPage
            question={question}
            caption={tQuestion('position', { number: index + 1, total: paper.questions.length })}
            optionOrder={paper.optionOrders[index] ?? []}
            selection={answers[index] ?? []}
            onSelect={selectOption}
          />
        )}
      />
      <QuestionToolbar
        index={questionIndex}
        marker={flagButton}
        onIndexChange={changeIndex}
        onOpenSheet={openSheet}
      >
        <Button
          label={tQuestion(isLast ? 'finish' : 'next')}
          variant={answers[questionIndex]?.length ? 'primary' : 'tinted'}
          flex={1}
          onPress={isLast ? finishPaper : () => changeIndex(questionIndex + 1)}
        />
      </QuestionToolbar>
      {isSheetOpen && (
        <SubmitSheet
          {...props}
          isSubmitDisabled={isCoolingDown}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
