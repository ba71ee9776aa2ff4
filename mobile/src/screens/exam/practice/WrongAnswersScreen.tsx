import { type Chapter, CHAPTER_NAMES, groupByChapter } from '@hoverbook/core/exam/chapters';
import { MOST_MISSED_COUNT } from '@hoverbook/core/exam/practice';
import { listWrongAnswers, type WrongAnswerSort } from '@hoverbook/core/exam/wrong-answer-book';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import { Button } from '../../../components/Button';
import { ChipFilter } from '../../../components/ChipFilter';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useCategoryQuestions, useGetProgress } from '../../../store/exam/examHooks';
import { StudyGate } from '../StudyGate';
import { WrongAnswerCard } from './WrongAnswerCard';

export default function WrongAnswersScreen({ navigation }: ScreenProps<'WrongAnswers'>) {
  const t = useStrings(practiceStrings);
  const language = useLanguage();
  const questions = useCategoryQuestions();
  const getProgress = useGetProgress();
  const [sort, setSort] = useState<WrongAnswerSort>('most-missed');
  const [chosenChapter, setChosenChapter] = useState<Chapter>();

  const wrongQuestions = useMemo(
    () => listWrongAnswers(questions, getProgress, sort),
    [questions, getProgress, sort],
  );
  const chapters = groupByChapter(wrongQuestions);
  // A drill may have emptied the chosen chapter.
  const chapter = chosenChapter && chapters.has(chosenChapter) ? chosenChapter : undefined;
  const shownQuestions = (chapter && chapters.get(chapter)) ?? wrongQuestions;
  const scope = { mode: 'wrong', ...(chapter && { chapter }) } as const;

  const header = (
    <Column gap="xs">
      <SegmentedControl<WrongAnswerSort>
        options={[
          { value: 'most-missed', label: t('mostMissed') },
          { value: 'most-recent', label: t('mostRecent') },
        ]}
        value={sort}
        onChange={setSort}
      />
      <ChipFilter
        allLabel={`${t('allChapters')} ${wrongQuestions.length}`}
        options={[...chapters].map(([value, { length }]) => ({
          value,
          label: `${CHAPTER_NAMES[value][language]} ${length}`,
        }))}
        value={chapter}
        onChange={setChosenChapter}
      />
    </Column>
  );

  const footer = (
    <>
      {!chapter && wrongQuestions.length > MOST_MISSED_COUNT && (
        <Button
          label={t('drillTop', { count: MOST_MISSED_COUNT })}
          variant="secondary"
          flex={1}
          onPress={() => navigation.navigate('Practice', { mode: 'most-missed' })}
        />
      )}
      <Button
        label={t('drillCount', { count: shownQuestions.length })}
        flex={1}
        onPress={() => navigation.navigate('Practice', scope)}
      />
    </>
  );

  return (
    <StudyGate title={t('wrongBook')}>
      <Screen title={t('wrongBook')} footer={wrongQuestions.length > 0 && footer}>
        <List
          items={shownQuestions}
          header={wrongQuestions.length > 0 ? header : undefined}
          getKey={question => question.id}
          renderItem={question => (
            <WrongAnswerCard
              question={question}
              progress={getProgress(question.id)}
              onPress={() => navigation.navigate('Practice', { ...scope, questionId: question.id })}
            />
          )}
          empty={
            <EmptyState
              icon={CircleCheck}
              tone="green"
              title={t('wrongBookEmptyTitle')}
              message={t('wrongBookEmptyMessage')}
              action={{
                label: t('choosePractice'),
                onPress: () => navigation.navigate('PracticeModes'),
              }}
            />
          }
        />
      </Screen>
    </StudyGate>
  );
}
