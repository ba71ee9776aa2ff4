import type { PracticeEntry } from '@hoverbook/core/exam/practice-session';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { List } from '../../../components/List';
import { ProgressRing } from '../../../components/ProgressRing';
import { Text } from '../../../components/Text';
import { commonStrings } from '../../../i18n/commonStrings';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { getOutcome } from '../question/getOutcome';
import { QuestionCard } from '../QuestionCard';
import { StatRow } from '../StatRow';

interface PracticeSummaryProps {
  entries: PracticeEntry[];
  onShowEntry(index: number): void;
  onRestart(): void;
}

export function PracticeSummary({ entries, onShowEntry, onRestart }: PracticeSummaryProps) {
  const t = useStrings(practiceStrings);
  const tQuestion = useStrings(questionStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const wrongEntries = entries.filter(
    ({ question, selection }) => getOutcome(question, selection) === 'wrong',
  );
  const answeredCount = entries.filter(entry => entry.selection).length;
  const correctCount = answeredCount - wrongEntries.length;
  const accuracy = correctCount / Math.max(1, answeredCount);
  const firstBlankIndex = entries.findIndex(entry => !entry.selection);
  const isComplete = firstBlankIndex === -1;

  const header = (
    <Column gap="lg">
      <Card gap="lg">
        <Column gap="md" align="center">
          <Text variant="heading">{t(isComplete ? 'summaryComplete' : 'summaryPartial')}</Text>
          <ProgressRing size="lg" fraction={accuracy}>
            <Text variant="display">{Math.round(accuracy * 100)}%</Text>
            <Text variant="caption" color="hint">
              {t('accuracy')}
            </Text>
          </ProgressRing>
        </Column>
        <StatRow
          stats={[
            { label: tQuestion('correctCell'), value: correctCount, color: 'success' },
            { label: tQuestion('wrongCell'), value: wrongEntries.length, color: 'danger' },
            { label: tQuestion('blankCell'), value: entries.length - answeredCount },
          ]}
        />
        <Row gap="sm" align="stretch">
          <Button
            label={t(isComplete ? 'restart' : 'continueBlank')}
            variant="secondary"
            flex={1}
            onPress={isComplete ? onRestart : () => onShowEntry(firstBlankIndex)}
          />
          <Button label={tCommon('done')} flex={1} onPress={navigation.goBack} />
        </Row>
      </Card>
      {wrongEntries.length > 0 && (
        <Text variant="heading" role="heading">
          {t('missedThisRound')}
        </Text>
      )}
    </Column>
  );

  return (
    <List
      items={wrongEntries}
      header={header}
      getKey={entry => entry.question.id}
      renderItem={entry => (
        <QuestionCard
          question={entry.question}
          onPress={() => onShowEntry(entries.indexOf(entry))}
        />
      )}
    />
  );
}
