import type { Attempt } from '@hoverbook/core/exam/attempt';
import { countBlanks } from '@hoverbook/core/exam/live-attempt';
import { countRequiredAnswers } from '@hoverbook/core/exam/scoring';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Column, Row } from '../../../components/Layout';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../i18n/formatDates';
import { mockStrings } from '../../../i18n/mockStrings';
import { questionStrings } from '../../../i18n/questionStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { StatRow } from '../StatRow';
import { formatDuration } from './formatDuration';
import { usePaperTitle } from './usePaperTitle';

export function ScoreCard({ attempt }: { attempt: Attempt }) {
  const { score, passed, rule, verdicts, answers, startedAt, submittedAt } = attempt;
  const t = useStrings(mockStrings);
  const tQuestion = useStrings(questionStrings);
  const language = useLanguage();
  const title = usePaperTitle(attempt);
  const color = passed ? 'success' : 'danger';
  const correctCount = verdicts.filter(Boolean).length;
  const blankCount = countBlanks(answers);
  const missingCount = countRequiredAnswers(verdicts.length, rule.passScore) - correctCount;
  return (
    <Card gap="lg">
      <Column gap="md" align="center">
        <Text variant="caption" color="hint" align="center">
          {title} · {formatDate(submittedAt, language, 'dateTime')}
        </Text>
        <ProgressRing size="lg" fraction={score / 100} color={color}>
          <Text testID="score" variant="display" color={color}>
            {score}
          </Text>
          <Text variant="caption" color="hint">
            {t('points')}
          </Text>
        </ProgressRing>
        <Row gap="sm">
          <Icon icon={passed ? CircleCheck : CircleX} size="lg" color={color} />
          <Text variant="title" color={color}>
            {t(passed ? 'passed' : 'failed')}
          </Text>
        </Row>
        <Text variant="footnote" color="secondary" align="center">
          {t('passMarkIs', { score: rule.passScore })}
          {!passed && ` · ${t('shortBy', { count: missingCount })}`}
        </Text>
      </Column>
      <Divider />
      <StatRow
        stats={[
          { label: tQuestion('correctCell'), value: correctCount },
          { label: tQuestion('wrongCell'), value: verdicts.length - correctCount - blankCount },
          { label: tQuestion('blankCell'), value: blankCount },
          {
            label: t('timeUsed'),
            value: formatDuration(Date.parse(submittedAt) - Date.parse(startedAt)),
          },
        ]}
      />
    </Card>
  );
}
