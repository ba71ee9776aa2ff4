import {
  type PurchasePriceInput,
  purchasePriceInputSchema,
} from '@hoverbook/core/catalog/member-data';
import { MAX_PRICE_REPORT_AGE_DAYS } from '@hoverbook/core/catalog/purchase-prices';
import { getChinaDate } from '@hoverbook/core/common/time';
import dayjs from 'dayjs';
import { useController } from 'react-hook-form';
import { CalendarDateField } from '../../../components/form/CalendarDateField';
import { FormTextField } from '../../../components/form/FormTextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useToast } from '../../../components/useToast';
import { useDevice } from '../../../device/DeviceContext';
import { commonStrings } from '../../../i18n/commonStrings';
import { describeError } from '../../../i18n/describeError';
import { modelStrings } from '../../../i18n/modelStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useDiscardGuard } from '../../../navigation/useDiscardGuard';
import { isApiError } from '../../../services/apiError';
import {
  useDeletePurchasePriceMutation,
  useSavePurchasePriceMutation,
} from '../../../store/catalog/activityApi';
import { ModelFormFrame } from './ModelFormFrame';
import { type ModelFormData, ModelFormLoader } from './ModelFormLoader';

const FIELDS_BY_REFUSAL_CODE: Record<string, keyof PurchasePriceInput> = {
  price_out_of_range: 'priceCny',
  future_purchase: 'purchasedOn',
};

function PriceForm({ model, purchasePrice }: ModelFormData) {
  const t = useStrings(modelStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const toast = useToast();
  const today = getChinaDate(useDevice().getTimeMs());
  const [savePrice] = useSavePurchasePriceMutation();
  const [deletePrice] = useDeletePurchasePriceMutation();
  const form = useSchemaForm(purchasePriceInputSchema, {
    modelId: model.id,
    priceCny: String(purchasePrice?.priceCny ?? ''),
    purchasedOn: purchasePrice?.purchasedOn ?? today,
  });
  const purchaseDate = useController({ control: form.control, name: 'purchasedOn' });
  const { leaveScreen } = useDiscardGuard(form.formState.isDirty);

  const submitPrice = form.handleSubmit(async input => {
    try {
      await savePrice(input).unwrap();
      toast.showSuccess(tCommon('saved'));
      leaveScreen();
    } catch (error) {
      const field = isApiError(error) && FIELDS_BY_REFUSAL_CODE[error.code ?? ''];
      if (field) form.setError(field, { message: describeError(error, language) });
      else toast.showError(error);
    }
  });

  return (
    <ModelFormFrame
      title={t('reportPrice')}
      model={model}
      isSaving={form.formState.isSubmitting}
      onSave={submitPrice}
      deletion={
        purchasePrice && {
          confirmationTitle: t('deletePriceTitle'),
          async onDelete() {
            await deletePrice(purchasePrice.id).unwrap();
            leaveScreen();
          },
        }
      }
    >
      <FormTextField
        control={form.control}
        name="priceCny"
        label={t('pricePaid')}
        hint={t('pricePaidHint')}
        inputMode="decimal"
        autoFocus={!purchasePrice}
      />
      <CalendarDateField
        label={t('purchaseDate')}
        hint={t('purchaseDateHint', { count: MAX_PRICE_REPORT_AGE_DAYS })}
        error={purchaseDate.fieldState.error?.message}
        maximumDate={dayjs(today).endOf('day').toDate()}
        value={purchaseDate.field.value}
        onChange={purchaseDate.field.onChange}
      />
    </ModelFormFrame>
  );
}

export default function PriceFormScreen({ route }: ScreenProps<'PriceForm'>) {
  const t = useStrings(modelStrings);
  return (
    <ModelFormLoader modelId={route.params.modelId} title={t('reportPrice')}>
      {data => <PriceForm {...data} />}
    </ModelFormLoader>
  );
}
