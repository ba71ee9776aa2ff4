import { createDrill, DRILL_KINDS, DRILLS } from '@hoverbook/core/exam/drills/drill';
import { getDrillProgressId } from '@hoverbook/core/exam/progress';
import { isCorrectSelection } from '@hoverbook/core/exam/scoring';
import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Screen, ScrollContent } from '../../../components/Screen';
import { useDevice } from '../../../device/DeviceContext';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { createSeed } from '../../../services/exam/createSeed';
import { useGetProgress } from '../../../store/exam/examHooks';
import { recordEvent } from '../../../store/exam/studyThunks';
import { useAppDispatch } from '../../../store/hooks';
import { Explanation } from '../question/Explanation';
import { QuestionSettings } from '../question/QuestionSettings';
import { QuestionView } from '../question/QuestionView';
import { Verdict } from '../question/Verdict';
import { StudyGate } from '../StudyGate';

export default function DrillScreen({ route }: ScreenProps<'Drill'>) {
  const t = useStrings(practiceStrings);
  const device = useDevice();
  const dispatch = useAppDispatch();
  // A link may carry any kind.
  const drillKind = DRILL_KINDS.find(kind => kind === route.params.kind) ?? DRILL_KINDS[0];
  const title = DRILLS[drillKind].name[useLanguage()];
  const getProgress = useGetProgress();
  const { answerCount, wrongCount } = getProgress(getDrillProgressId(drillKind));
  const [seed, setSeed] = useState(createSeed);
  const [selection, setSelection] = useState<number[]>([]);
  const question = useMemo(
    () => ({ ...createDrill(drillKind, seed), type: 'single' as const }),
    [drillKind, seed],
  );
  const optionOrder = [...question.options.keys()];
  const isAnswered = selection.length > 0;

  function submitAnswer(optionIndex: number) {
    const isCorrect = isCorrectSelection(question, [optionIndex]);
    device.triggerHaptic(isCorrect ? 'success' : 'error');
    setSelection([optionIndex]);
    void dispatch(
      recordEvent({ kind: 'drill', drillKind, seed, selection: [optionIndex], isCorrect }),
    );
  }

  function showNextDrill() {
    setSeed(createSeed());
    setSelection([]);
  }

  return (
    <StudyGate title={title}>
      <Screen
        title={title}
        actions={<QuestionSettings />}
        footer={
          <Button
            label={t('nextDrill')}
            variant={isAnswered ? 'primary' : 'tinted'}
            flex={1}
            onPress={showNextDrill}
          />
        }
      >
        <ScrollContent key={seed}>
          <QuestionView
            question={question}
            caption={
              answerCount > 0
                ? t('drillScore', { correct: answerCount - wrongCount, total: answerCount })
                : undefined
            }
            optionOrder={optionOrder}
            selection={selection}
            isRevealed={isAnswered}
            onSelect={submitAnswer}
          />
          {isAnswered && (
            <Card gap="sm">
              <Verdict question={question} optionOrder={optionOrder} selection={selection} />
              <Explanation question={question} />
            </Card>
          )}
        </ScrollContent>
      </Screen>
    </StudyGate>
  );
}
