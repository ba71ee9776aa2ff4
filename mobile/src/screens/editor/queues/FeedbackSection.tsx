import { QueryView } from '../../../components/QueryView';
import { editorStrings } from '../../../i18n/editorStrings';
import { useStrings } from '../../../i18n/strings';
import { useGetQuestionFeedbackQuery } from '../../../store/editor/editorApi';
import { FormSection } from '../fields/FormSection';
import { FeedbackDetails } from './FeedbackDetails';

export function FeedbackSection({ questionId }: { questionId: string }) {
  const t = useStrings(editorStrings);
  const query = useGetQuestionFeedbackQuery(questionId, { refetchOnMountOrArgChange: true });
  return (
    <FormSection title={t('feedback')}>
      <QueryView query={query}>{feedback => <FeedbackDetails feedback={feedback} />}</QueryView>
    </FormSection>
  );
}
