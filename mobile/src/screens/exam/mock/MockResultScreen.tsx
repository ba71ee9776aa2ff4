import { groupByChapter } from '@hoverbook/core/exam/chapters';
import { countRequiredAnswers } from '@hoverbook/core/exam/scoring';
import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { List } from '../../../components/List';
import { ListGroup } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { mockStrings } from '../../../i18n/mockStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { AttemptReview } from '../../../store/exam/attemptApi';
import { resultSeen } from '../../../store/exam/mockSlice';
import { useAppDispatch } from '../../../store/hooks';
import { ChapterBar } from '../ChapterBar';
import { QuestionCard } from '../QuestionCard';
import { AttemptGate } from './AttemptGate';
import { ScoreCard } from './ScoreCard';

function ChapterScores({ attempt, items }: AttemptReview) {
  const chapters = groupByChapter(
    items.map(({ question, isCorrect }) => ({ chapter: question.chapter, isCorrect })),
  );
  return (
    <ListGroup>
      {[...chapters].map(([chapter, answers]) => {
        const correctCount = answers.filter(answer => answer.isCorrect).length;
        const isAtPassMark =
          correctCount >= countRequiredAnswers(answers.length, attempt.rule.passScore);
        return (
          <ChapterBar
            key={chapter}
            chapter={chapter}
            fraction={correctCount / answers.length}
            value={`${correctCount}/${answers.length}`}
            color={isAtPassMark ? 'success' : 'accent'}
          />
        );
      })}
    </ListGroup>
  );
}

function MockResult({ attempt, items }: AttemptReview) {
  const { id } = attempt;
  const t = useStrings(mockStrings);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const wrongItems = items.filter(item => !item.isCorrect);

  useEffect(() => {
    dispatch(resultSeen(id));
  }, [dispatch, id]);

  const header = (
    <Column gap="md">
      {attempt.status === 'expired' && (
        <Notice tone="orange" icon={Timer} title={t('expired')} message={t('expiredMessage')} />
      )}
      <ScoreCard attempt={attempt} />
      <Section title={t('byChapter')}>
        <ChapterScores attempt={attempt} items={items} />
      </Section>
      {wrongItems.length > 0 && (
        <Text variant="heading" role="heading">
          {t('wrongQuestions')}
        </Text>
      )}
    </Column>
  );
  const footer = (
    <>
      <Button
        label={t('reviewAll')}
        variant="secondary"
        flex={2}
        onPress={() => navigation.navigate('MockReview', { id, filter: 'all' })}
      />
      {wrongItems.length > 0 && (
        <Button
          label={t('reviewWrong')}
          flex={4}
          onPress={() => navigation.navigate('MockReview', { id, filter: 'wrong' })}
        />
      )}
    </>
  );

  return (
    <Screen title={t('result')} footer={footer}>
      <List
        items={wrongItems}
        header={header}
        getKey={item => item.question.id}
        renderItem={({ question }) => (
          <QuestionCard
            question={question}
            onPress={() =>
              navigation.navigate('MockReview', { id, filter: 'wrong', questionId: question.id })
            }
          />
        )}
      />
    </Screen>
  );
}

export default function MockResultScreen({ route }: ScreenProps<'MockResult'>) {
  const t = useStrings(mockStrings);
  return (
    <AttemptGate id={route.params.id} title={t('result')}>
      {review => <MockResult {...review} />}
    </AttemptGate>
  );
}
