import { getCategoryName } from '@hoverbook/core/exam/categories';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../i18n/formatDates';
import { mockStrings } from '../../../i18n/mockStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { AttemptSummary } from '../../../services/exam/attemptSummary';
import { useUser } from '../../../store/hooks';
import { usePaperTitle } from './usePaperTitle';

const SYNC_TONES = { waiting: 'orange', synced: 'grey', refused: 'red', local: 'grey' } as const;

export function AttemptCard({ attempt }: { attempt: AttemptSummary }) {
  const t = useStrings(mockStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const title = usePaperTitle(attempt);
  const syncState = useUser() ? attempt.syncState : 'local';
  return (
    <Card gap="sm" onPress={() => navigation.navigate('MockResult', { id: attempt.id })}>
      <Row gap="md">
        <Column flex>
          <Text bold>{title}</Text>
          <Text variant="caption" color="hint">
            {formatDate(attempt.submittedAt, language, 'dateTime')}
          </Text>
          <Text variant="caption" color="hint">
            {getCategoryName(attempt.category)[language]}
          </Text>
        </Column>
        <Text variant="display" color={attempt.passed ? 'success' : 'text'}>
          {attempt.score}
        </Text>
      </Row>
      <Row gap="sm" wrap>
        <Badge
          tone={attempt.passed ? 'green' : 'red'}
          label={t(attempt.passed ? 'passed' : 'failed')}
        />
        {attempt.status === 'expired' && <Badge tone="orange" label={t('expired')} />}
        <Badge tone={SYNC_TONES[syncState]} label={t(`${syncState}State`)} />
      </Row>
    </Card>
  );
}
