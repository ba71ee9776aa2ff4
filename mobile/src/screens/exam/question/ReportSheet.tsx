import type { QuestionReference } from '@hoverbook/core/exam/question';
import {
  MAX_QUESTION_REPORT_LENGTH,
  QUESTION_REPORT_REASON_NAMES,
  QUESTION_REPORT_REASONS,
  questionReportInputSchema,
} from '@hoverbook/core/exam/question-report';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/FormTextField';
import { useConfirmDiscard } from '../../../components/form/useConfirmDiscard';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { useToast } from '../../../components/useToast';
import { questionStrings } from '../../../i18n/questionStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { reportQuestion } from '../../../store/exam/syncThunks';
import { useAppDispatch, useIsOnline } from '../../../store/hooks';

interface ReportSheetProps {
  question: QuestionReference;
  onClose(): void;
}

export function ReportSheet({ question, onClose }: ReportSheetProps) {
  const t = useStrings(questionStrings);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const toast = useToast();
  const isOnline = useIsOnline();
  const confirmDiscard = useConfirmDiscard();
  const [id] = useState(() => createUuid());
  const { control, handleSubmit, getValues, formState } = useSchemaForm(questionReportInputSchema, {
    id,
    questionId: question.id,
    revision: question.revision,
    reason: 'wrong-key',
    text: '',
  });
  const { field: reasonField } = useController({ control, name: 'reason' });

  const submitReport = handleSubmit(async report => {
    if (!(await dispatch(reportQuestion(report)))) return;
    onClose();
    toast.showSuccess(t(isOnline ? 'reportSent' : 'reportQueued'));
  });

  async function requestClose() {
    if (getValues('text').trim() === '' || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={t('report')}
      onClose={requestClose}
      footer={
        <Button
          label={t('sendReport')}
          flex={1}
          loading={formState.isSubmitting}
          onPress={submitReport}
        />
      }
    >
      <Field label={t('reportReason')}>
        <Row gap="xs" wrap>
          {QUESTION_REPORT_REASONS.map(reason => (
            <Chip
              key={reason}
              label={QUESTION_REPORT_REASON_NAMES[reason][language]}
              selected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </Row>
      </Field>
      <FormTextField
        control={control}
        name="text"
        label={t('reportDetails')}
        characterLimit={MAX_QUESTION_REPORT_LENGTH}
        multiline
      />
    </Sheet>
  );
}
