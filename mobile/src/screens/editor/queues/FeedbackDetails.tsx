import { localizeResource } from '@hoverbook/core/common/language';
import type { OpenReport, QuestionFeedback } from '@hoverbook/core/editor/question-feedback';
import { OPTION_LETTERS } from '@hoverbook/core/exam/question';
import { QUESTION_REPORT_REASON_NAMES } from '@hoverbook/core/exam/question-report';
import Check from 'lucide-react-native/icons/check';
import { Badge } from '../../../components/Badge';
import { Divider } from '../../../components/Divider';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import { editorStrings } from '../../../i18n/editorStrings';
import { formatTimeAgo } from '../../../i18n/formatDates';
import { useLanguage, useStrings } from '../../../i18n/strings';

function OptionShares({ question, candidateCount, optionCounts }: QuestionFeedback) {
  const t = useStrings(editorStrings);
  const { options } = localizeResource(question, useLanguage());
  const hasAnswers = candidateCount > 0;

  function renderOption(text: string, index: number) {
    const isCorrect = question.answer.includes(index);
    const fraction = hasAnswers ? (optionCounts[index] ?? 0) / candidateCount : 0;
    return (
      <Column key={index} gap="xs" accessible>
        <Row gap="sm">
          <Text variant="footnote" flex>
            {OPTION_LETTERS[index]}. {text}
          </Text>
          {isCorrect && <Badge label={t('key')} tone="green" icon={Check} />}
          {hasAnswers && (
            <Text variant="footnote" bold>
              {Math.round(fraction * 100)}%
            </Text>
          )}
        </Row>
        {hasAnswers && (
          <ProgressBar fraction={fraction} color={isCorrect ? 'success' : 'outline'} />
        )}
      </Column>
    );
  }

  return (
    <Column gap="sm">
      {options.map(renderOption)}
      <Text variant="caption" color="hint">
        {hasAnswers ? t('candidateCount', { count: candidateCount }) : t('noAnswers')}
      </Text>
    </Column>
  );
}

function ReportRow({ report, currentRevision }: { report: OpenReport; currentRevision: number }) {
  const t = useStrings(editorStrings);
  const language = useLanguage();
  const device = useDevice();
  return (
    <Column gap="xs">
      <Row gap="sm" wrap>
        <Badge label={QUESTION_REPORT_REASON_NAMES[report.reason][language]} tone="orange" />
        {report.revision < currentRevision && <Badge label={t('editedSince')} tone="blue" />}
        <Text variant="caption" color="hint">
          {formatTimeAgo(report.createdAt, device.getTimeMs(), language)}
        </Text>
      </Row>
      {report.text ? (
        <Text variant="footnote" color="secondary">
          {report.text}
        </Text>
      ) : null}
    </Column>
  );
}

/** How often each option is chosen, then the open reports. It goes inside a card. */
export function FeedbackDetails({ feedback }: { feedback: QuestionFeedback }) {
  return (
    <>
      <OptionShares {...feedback} />
      {feedback.reports.length > 0 && <Divider />}
      {feedback.reports.map(report => (
        <ReportRow key={report.id} report={report} currentRevision={feedback.question.revision} />
      ))}
    </>
  );
}
