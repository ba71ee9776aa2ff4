import ChartLine from 'lucide-react-native/icons/chart-line';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Column } from '../../../components/Layout';
import { List } from '../../../components/List';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { commonStrings } from '../../../i18n/commonStrings';
import { mockStrings } from '../../../i18n/mockStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import type { AttemptSummary } from '../../../services/exam/attemptSummary';
import { useBank, useCategory } from '../../../store/exam/examHooks';
import { selectAttempts } from '../../../store/exam/studySlice';
import { useAppSelector, useUser } from '../../../store/hooks';
import { StatRow } from '../StatRow';
import { StudyGate } from '../StudyGate';
import { useSyncOnFocus } from '../useSyncOnFocus';
import { AttemptCard } from './AttemptCard';
import { ScoreTrend } from './ScoreTrend';

const TREND_LENGTH = 10;

function HistoryOverview({ attempts }: { attempts: AttemptSummary[] }) {
  const t = useStrings(mockStrings);
  const { passScore } = useBank().getPaperRule(useCategory(), 'standard');
  // A ten-question paper moves in steps of ten points, which would swamp the trend.
  const theoryAttempts = attempts.filter(attempt => attempt.rule.format !== 'oral');
  const scores = theoryAttempts
    .slice(0, TREND_LENGTH)
    .map(attempt => attempt.score)
    .reverse();
  return (
    <Card gap="sm">
      <StatRow
        stats={[
          { label: t('attemptCount'), value: attempts.length },
          { label: t('passCount'), value: attempts.filter(attempt => attempt.passed).length },
          { label: t('bestScore'), value: Math.max(...attempts.map(attempt => attempt.score)) },
        ]}
      />
      {scores.length > 1 && (
        <>
          <ScoreTrend scores={scores} passScore={passScore} />
          <Text variant="caption" color="success" align="right">
            {t('trendLegend', { score: passScore })}
          </Text>
        </>
      )}
    </Card>
  );
}

export default function ExamHistoryScreen({ navigation }: ScreenProps<'ExamHistory'>) {
  const t = useStrings(mockStrings);
  const tCommon = useStrings(commonStrings);
  const user = useUser();
  const attempts = useAppSelector(selectAttempts);
  const syncNow = useSyncOnFocus();

  const header = (
    <Column gap="md">
      <HistoryOverview attempts={attempts} />
      {!user && (
        <Notice message={t('signInHint')}>
          <Button
            label={tCommon('signIn')}
            variant="secondary"
            compact
            onPress={() => navigation.navigate('SignIn')}
          />
        </Notice>
      )}
    </Column>
  );

  return (
    <StudyGate title={t('history')}>
      <Screen title={t('history')}>
        <List
          items={attempts}
          header={attempts.length > 0 ? header : undefined}
          getKey={attempt => attempt.id}
          renderItem={attempt => <AttemptCard attempt={attempt} />}
          onRefresh={syncNow}
          empty={
            <EmptyState
              icon={ChartLine}
              title={t('historyEmptyTitle')}
              message={t('historyEmptyMessage')}
              action={{ label: t('sitMock'), onPress: () => navigation.navigate('MockStart') }}
            />
          }
        />
      </Screen>
    </StudyGate>
  );
}
