import { useCallback, useEffect, useState } from 'react';
import { Button, type ButtonProps } from '../../../components/Button';
import { useConfirm } from '../../../components/OverlayHost';
import { useTapCooldown } from '../../../components/useTapCooldown';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { OpenPractice } from '../../../store/exam/practiceThunks';
import { recordEvent } from '../../../store/exam/studyThunks';
import { useAppDispatch } from '../../../store/hooks';
import { AnswerSheet } from '../question/AnswerSheet';
import { BookmarkButton } from '../question/BookmarkButton';
import { getOutcome } from '../question/getOutcome';
import { QuestionToolbar } from '../question/QuestionToolbar';
import { PracticeAnswersContext } from './PracticeAnswersContext';
import { PracticePager } from './PracticePager';
import { PracticeSummary } from './PracticeSummary';
import { usePracticeControls } from './usePracticeControls';

interface PracticeRunnerProps {
  /** Has at least one entry. */
  practice: OpenPractice;
  isReadThrough: boolean;
  onRestart(): void;
}

export function PracticeRunner({ practice, isReadThrough, onRestart }: PracticeRunnerProps) {
  const t = useStrings(practiceStrings);
  const tQuestion = useStrings(questionStrings);
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const navigation = useAppNavigation();
  const { entries, index, isLast, draft, changeIndex, selectOption, submitAnswer, discardSession } =
    usePracticeControls(practice);
  const [view, setView] = useState<'question' | 'sheet' | 'summary'>('question');
  const openSheet = useCallback(() => setView('sheet'), []);
  const { isCoolingDown, startCooldown } = useTapCooldown();
  const currentEntry = entries[index]!;
  const { id: questionId, revision } = currentEntry.question;

  useEffect(() => {
    if (isReadThrough) void dispatch(recordEvent({ kind: 'read', questionId, revision }));
  }, [dispatch, isReadThrough, questionId, revision]);

  function restartSession() {
    discardSession();
    onRestart();
  }

  async function confirmRestart() {
    const texts = {
      title: t('restartTitle'),
      message: t('restartMessage'),
      confirmLabel: t('restart'),
    };
    if (await confirm(texts)) restartSession();
  }

  function finishSession() {
    if (!isReadThrough) return setView('summary');
    discardSession();
    navigation.goBack();
  }

  // The same button then moves to the next question, so a double tap would skip the explanation.
  function confirmDraft() {
    startCooldown();
    submitAnswer(currentEntry.question, draft);
  }

  function getMainAction(): ButtonProps {
    if (draft.length > 0) return { label: tQuestion('confirm'), onPress: confirmDraft };
    const variant = currentEntry.selection || isReadThrough ? 'primary' : 'tinted';
    if (isLast) return { label: tQuestion('finish'), variant, onPress: finishSession };
    return { label: tQuestion('next'), variant, onPress: () => changeIndex(index + 1) };
  }

  if (view === 'summary') {
    return (
      <PracticeSummary
        entries={entries}
        onRestart={restartSession}
        onShowEntry={entryIndex => {
          changeIndex(entryIndex);
          setView('question');
        }}
      />
    );
  }

  return (
    <>
      <PracticeAnswersContext value={{ entries, index, draft }}>
        <PracticePager
          entries={practice.session.entries}
          index={index}
          isReadThrough={isReadThrough}
          onIndexChange={changeIndex}
          onSelect={selectOption}
        />
      </PracticeAnswersContext>
      <QuestionToolbar
        index={index}
        marker={<BookmarkButton questionId={questionId} />}
        onIndexChange={changeIndex}
        onOpenSheet={openSheet}
      >
        <Button {...getMainAction()} disabled={isCoolingDown} flex={1} />
      </QuestionToolbar>
      {view === 'sheet' && (
        <AnswerSheet
          cells={entries.map(({ question, selection }, entryIndex) => ({
            number: entryIndex + 1,
            state: getOutcome(question, selection),
          }))}
          currentIndex={index}
          onIndexChange={changeIndex}
          onClose={() => setView('question')}
          footer={
            <>
              <Button label={t('restart')} variant="secondary" flex={1} onPress={confirmRestart} />
              {!isReadThrough && (
                <Button label={t('seeSummary')} flex={1} onPress={finishSession} />
              )}
            </>
          }
        />
      )}
    </>
  );
}
