import {
  MAX_REASON_LENGTH,
  PRESET_REASONS,
  reportInputSchema,
} from '@hoverbook/core/community/report';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/form/FormTextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Icon } from '../../components/Icon';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useToast } from '../../components/useToast';
import { reportStrings } from '../../i18n/reportStrings';
import { useStrings } from '../../i18n/strings';
import { useReportPostMutation } from '../../store/circle/reportApi';
import { useIsOnline } from '../../store/hooks';

const REASON_OPTIONS = [...PRESET_REASONS, 'other'] as const;
const reasonFormSchema = reportInputSchema.pick({ reason: true });

export const useReasonForm = () => useSchemaForm(reasonFormSchema, { reason: '' });

interface ReportFormProps {
  postId: string;
  form: ReturnType<typeof useReasonForm>;
  onSent(): void;
}

export function ReportForm({ postId, form, onSent }: ReportFormProps) {
  const t = useStrings(reportStrings);
  const toast = useToast();
  const isOnline = useIsOnline();
  const [reportPost, { isLoading }] = useReportPostMutation();
  const [selectedOption, setSelectedOption] = useState<(typeof REASON_OPTIONS)[number]>();
  // The presets are hidden while typing, so that the field and the button fit above the keyboard.
  const visibleOptions = selectedOption === 'other' ? [selectedOption] : REASON_OPTIONS;

  async function sendReport({ reason }: { reason: string }) {
    const { error } = await reportPost({ postId, reason });
    if (error) return toast.showError(error);
    toast.showSuccess(t('reportSent'));
    onSent();
  }

  async function submitReport() {
    if (selectedOption === 'other') await form.handleSubmit(sendReport)();
    else if (selectedOption) await sendReport({ reason: selectedOption });
  }

  return (
    <>
      <ListGroup>
        {visibleOptions.map(option => {
          const isSelected = option === selectedOption;
          return (
            <Touchable
              key={option}
              role="radio"
              aria-checked={isSelected}
              onPress={() => setSelectedOption(isSelected ? undefined : option)}
            >
              <ListRow
                title={t(option)}
                trailing={
                  <Icon
                    icon={isSelected ? CircleCheck : Circle}
                    color={isSelected ? 'accent' : 'outline'}
                  />
                }
              />
            </Touchable>
          );
        })}
      </ListGroup>
      {selectedOption === 'other' && (
        <FormTextField
          control={form.control}
          name="reason"
          label={t('reason')}
          characterLimit={MAX_REASON_LENGTH}
          multiline
          compact
          autoFocus
        />
      )}
      <Button
        label={t('sendReport')}
        disabled={!isOnline || !selectedOption}
        loading={isLoading}
        onPress={submitReport}
      />
    </>
  );
}
