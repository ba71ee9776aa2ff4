import { pickText } from '@hoverbook/core/common/language';
import { getMastery } from '@hoverbook/core/exam/mastery';
import type { PredictedPaper } from '@hoverbook/core/exam/predicted-paper';
import Timer from 'lucide-react-native/icons/timer';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { mockStrings } from '../../../i18n/mockStrings';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useBank, useCategory, useGetProgress } from '../../../store/exam/examHooks';
import { selectVisibleMock } from '../../../store/exam/mockSlice';
import { selectAttempts } from '../../../store/exam/studySlice';
import { useAppSelector } from '../../../store/hooks';
import type { ToneName } from '../../../theme/themes';
import { useStartMock } from './useStartMock';

export function PredictedPaperCard({ paper }: { paper: PredictedPaper }) {
  const t = useStrings(mockStrings);
  const tPractice = useStrings(practiceStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const bank = useBank();
  const category = useCategory();
  const startMock = useStartMock();
  const questions = bank.listPaperQuestions(paper.id, category);
  const { masteredCount } = getMastery(questions, useGetProgress());
  const isRunning = useAppSelector(
    state => selectVisibleMock(state)?.paper.predictedPaperId === paper.id,
  );
  const attempts = useAppSelector(selectAttempts).filter(
    attempt => attempt.predictedPaperId === paper.id && attempt.category === category,
  );

  function getStatus(): { label: string; tone: ToneName } {
    if (isRunning) return { label: t('sitting'), tone: 'blue' };
    if (attempts.length === 0) return { label: t('notSat'), tone: 'grey' };
    const hasPassed = attempts.some(attempt => attempt.passed);
    const bestScore = t('bestScoreIs', {
      score: Math.max(...attempts.map(attempt => attempt.score)),
    });
    return {
      label: `${bestScore} · ${t(hasPassed ? 'passed' : 'failed')}`,
      tone: hasPassed ? 'green' : 'orange',
    };
  }

  async function sitPaper() {
    const rule = { ...bank.getPaperRule(category, 'standard'), questionCount: questions.length };
    if (isRunning || (await startMock({ rule, predictedPaperId: paper.id, questions })))
      navigation.navigate('Mock');
  }

  return (
    <Card gap="md">
      <Column gap="xs">
        <Text variant="subheading" role="heading">
          {pickText(paper.title, language)}
        </Text>
        <Text variant="footnote" color="secondary">
          {pickText(paper.reason, language)}
        </Text>
      </Column>
      <Column gap="sm">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="caption" color="hint">
            {tPractice('masteredOf', { mastered: masteredCount, total: questions.length })}
          </Text>
          <Badge {...getStatus()} />
        </Row>
        <ProgressBar fraction={masteredCount / questions.length} />
      </Column>
      <Row gap="sm" align="stretch">
        <Button
          label={t('studyPaper')}
          variant="tinted"
          compact
          flex={1}
          onPress={() => navigation.navigate('Practice', { mode: 'paper', paperId: paper.id })}
        />
        <Button
          label={t(isRunning ? 'resume' : 'sitPaper')}
          icon={Timer}
          compact
          flex={1}
          onPress={sitPaper}
        />
      </Row>
    </Card>
  );
}
