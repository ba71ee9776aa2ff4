import { pickText } from '@hoverbook/core/common/language';
import type { QuestionFeedback } from '@hoverbook/core/editor/question-feedback';
import { summarizeQuestion } from '@hoverbook/core/editor/record-summaries';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Column, Row } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { StudyFigure } from '../../../components/StudyFigure';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/useToast';
import { commonStrings } from '../../../i18n/commonStrings';
import { editorStrings } from '../../../i18n/editorStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import {
  useListReportedQuestionsInfiniteQuery,
  useResolveQuestionReportsMutation,
} from '../../../store/editor/editorApi';
import { useBank } from '../../../store/exam/examHooks';
import { useIsOnline } from '../../../store/hooks';
import { EditorGate } from '../EditorGate';
import { FeedbackDetails } from './FeedbackDetails';

const getFeedbackKey = (feedback: QuestionFeedback) => feedback.question.id;

interface ReportedQuestionCardProps {
  feedback: QuestionFeedback;
  canResolve: boolean;
  onResolve(): void;
}

function ReportedQuestionCard({ feedback, canResolve, onResolve }: ReportedQuestionCardProps) {
  const t = useStrings(editorStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const figure = useBank().findItem('figure', feedback.question.figureId);
  const { id, title, subtitle } = summarizeQuestion(feedback.question);
  return (
    <Card gap="md" testID="reported-question">
      <Column gap="xxs">
        <Text variant="caption" color="hint">
          {subtitle[language]}
        </Text>
        <Text bold>{pickText(title, language)}</Text>
      </Column>
      {figure && <StudyFigure svg={figure.svg} />}
      <FeedbackDetails feedback={feedback} />
      <Row gap="sm" align="stretch">
        <Button
          label={t('resolve')}
          variant="secondary"
          compact
          flex={1}
          disabled={!canResolve}
          onPress={onResolve}
        />
        <Button
          label={tCommon('edit')}
          compact
          flex={1}
          onPress={() => navigation.navigate('Record', { resource: 'questions', id })}
        />
      </Row>
    </Card>
  );
}

function ReportQueue() {
  const t = useStrings(editorStrings);
  const toast = useToast();
  const isOnline = useIsOnline();
  const query = useListReportedQuestionsInfiniteQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const [resolveReports, { isLoading }] = useResolveQuestionReportsMutation();

  async function resolveFeedback({ reports }: QuestionFeedback) {
    const { error } = await resolveReports(reports.map(report => report.id));
    if (error) toast.showError(error);
    else toast.showSuccess(t('resolved'));
  }

  return (
    <Screen title={t('reportedQuestions')}>
      <PagedList
        query={query}
        getKey={getFeedbackKey}
        renderItem={feedback => (
          <ReportedQuestionCard
            feedback={feedback}
            canResolve={isOnline && !isLoading && !query.isFetching}
            onResolve={() => resolveFeedback(feedback)}
          />
        )}
        empty={
          <EmptyState
            icon={CircleCheck}
            tone="green"
            title={t('noReportsTitle')}
            message={t('noReportsMessage')}
          />
        }
      />
    </Screen>
  );
}

export default function ReportedQuestionsScreen() {
  return (
    <EditorGate>
      <ReportQueue />
    </EditorGate>
  );
}
