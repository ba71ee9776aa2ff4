import { STAR_VALUES } from '@hoverbook/core/catalog/rating';
import { REVIEW_MAX_LENGTH, reviewInputSchema } from '@hoverbook/core/catalog/review';
import Star from 'lucide-react-native/icons/star';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/FormTextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { Touchable } from '../../../components/Touchable';
import { useToast } from '../../../components/useToast';
import { commonStrings } from '../../../i18n/commonStrings';
import { modelStrings } from '../../../i18n/modelStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { useDeleteReviewMutation, useSaveReviewMutation } from '../../../store/catalog/activityApi';
import { space } from '../../../theme/tokens';
import { ModelFormFrame } from '../model/ModelFormFrame';
import { type ModelFormData, ModelFormLoader } from '../model/ModelFormLoader';

function StarInput({ value, onChange }: { value: number; onChange(stars: number): void }) {
  const t = useStrings(modelStrings);
  return (
    <Row role="radiogroup" aria-label={t('rating')}>
      {STAR_VALUES.map(stars => (
        <Touchable
          key={stars}
          role="radio"
          aria-checked={stars === value}
          aria-label={t('stars', { count: stars })}
          onPress={() => onChange(stars)}
          style={styles.star}
        >
          <Icon
            icon={Star}
            size="xl"
            color={stars <= value ? 'rating' : 'outline'}
            filled={stars <= value}
          />
        </Touchable>
      ))}
    </Row>
  );
}

function ReviewForm({ model, review }: ModelFormData) {
  const t = useStrings(modelStrings);
  const tCommon = useStrings(commonStrings);
  const toast = useToast();
  const [saveReview] = useSaveReviewMutation();
  const [deleteReview] = useDeleteReviewMutation();
  const form = useSchemaForm(reviewInputSchema, {
    modelId: model.id,
    stars: review?.stars ?? 0,
    text: review?.text ?? '',
  });
  const stars = useController({ control: form.control, name: 'stars' });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);

  const submitReview = form.handleSubmit(async input => {
    try {
      await saveReview(input).unwrap();
      toast.showSuccess(tCommon('saved'));
      leaveScreen();
    } catch (error) {
      toast.showError(error);
    }
  });

  return (
    <ModelFormFrame
      title={t(review ? 'editReview' : 'writeReview')}
      model={model}
      isSaving={form.formState.isSubmitting}
      onSave={submitReview}
      deletion={
        review && {
          confirmationTitle: t('deleteReviewTitle'),
          async onDelete() {
            await deleteReview(review.id).unwrap();
            leaveScreen();
          },
        }
      }
    >
      <Field label={t('rating')} error={stars.fieldState.error && t('chooseRating')}>
        <StarInput value={stars.field.value} onChange={stars.field.onChange} />
      </Field>
      <FormTextField
        control={form.control}
        name="text"
        label={t('reviewText')}
        placeholder={t('reviewPlaceholder')}
        characterLimit={REVIEW_MAX_LENGTH}
        multiline
      />
    </ModelFormFrame>
  );
}

export default function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>) {
  const t = useStrings(modelStrings);
  return (
    <ModelFormLoader modelId={route.params.modelId} title={t('writeReview')}>
      {data => <ReviewForm {...data} />}
    </ModelFormLoader>
  );
}

const styles = StyleSheet.create({ star: { padding: space.xs } });
