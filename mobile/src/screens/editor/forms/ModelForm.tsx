import {
  MAX_MODEL_IMAGES,
  MODEL_DESCRIPTION_MAX_LENGTH,
  type ModelInput,
  modelInputSchema,
  SPEC_NOTE_MAX_LENGTH,
} from '@hoverbook/core/catalog/model-input';
import { SCENARIO_NAMES, SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import { SPEC_KEYS } from '@hoverbook/core/catalog/spec-dictionary';
import { getChinaDate } from '@hoverbook/core/common/time';
import { Controller } from 'react-hook-form';
import { useBrandOptions } from '../../../components/catalog/useBrandOptions';
import { CalendarDateField } from '../../../components/form/CalendarDateField';
import { FormTextField } from '../../../components/form/FormTextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { createOptions } from '../../../components/options';
import { useDevice } from '../../../device/DeviceContext';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import type { ResourceFormProps } from '../editSession';
import { AliasesField } from '../fields/AliasesField';
import { FormSection } from '../fields/FormSection';
import { ImagesField } from '../fields/ImagesField';
import { MultiSelectField } from '../fields/MultiSelectField';
import { NumberField } from '../fields/NumberField';
import { SelectField } from '../fields/SelectField';
import { SwitchField } from '../fields/SwitchField';
import { TranslatedField } from '../fields/TranslatedField';
import { RecordForm } from '../RecordForm';
import { SpecFields } from './SpecFields';

const BLANK_MODEL: Omit<ModelInput, 'figuresAsOf'> = {
  brandId: '',
  name: '',
  aliases: [],
  description: '',
  scenarios: [],
  releaseDate: null,
  retailPriceCny: null,
  priceMinCny: null,
  priceMaxCny: null,
  isPriceApproximate: false,
  images: [],
  specs: {},
  specNote: '',
  en: { name: '', description: '', specNote: '' },
};

/** An end of the range that equals the retail price starts blank, so that it follows that price. */
function createModelValues(input: ModelInput): ModelInput {
  const omitRetailPrice = (price: number | null) => (price === input.retailPriceCny ? null : price);
  return {
    ...input,
    priceMinCny: omitRetailPrice(input.priceMinCny),
    priceMaxCny: omitRetailPrice(input.priceMaxCny),
  };
}

export function ModelForm({ session }: ResourceFormProps<'models'>) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const brandOptions = useBrandOptions();
  const today = getChinaDate(useDevice().getTimeMs());
  const input = session.initialInput ?? { ...BLANK_MODEL, figuresAsOf: today };
  const form = useSchemaForm(modelInputSchema, createModelValues(input));
  const { control } = form;
  return (
    <RecordForm session={session} form={form}>
      <FormSection title={t('basics')}>
        <SelectField control={control} name="brandId" label={t('brand')} options={brandOptions} />
        <TranslatedField control={control} name="name" englishName="en.name" label={t('name')} />
        <MultiSelectField
          control={control}
          name="scenarios"
          label={t('scenarios')}
          options={createOptions(SCENARIOS, SCENARIO_NAMES, language)}
        />
        <ImagesField
          control={control}
          name="images"
          label={t('pictures')}
          hint={t('picturesHint')}
          maxCount={MAX_MODEL_IMAGES}
        />
      </FormSection>
      <FormSection title={t('prices')}>
        <NumberField
          control={control}
          name="retailPriceCny"
          label={t('retailPrice')}
          hint={t('retailPriceHint')}
          onChangeText={() => form.setValue('figuresAsOf', today)}
        />
        <NumberField
          control={control}
          name="priceMinCny"
          label={t('priceMin')}
          placeholder={t('sameAsRetail')}
        />
        <NumberField
          control={control}
          name="priceMaxCny"
          label={t('priceMax')}
          placeholder={t('sameAsRetail')}
        />
        <SwitchField control={control} name="isPriceApproximate" label={t('isPriceApproximate')} />
        <Controller
          control={control}
          name="figuresAsOf"
          render={({ field, fieldState }) => (
            <CalendarDateField
              label={t('figuresAsOf')}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      </FormSection>
      <FormSection title={t('content')}>
        <TranslatedField
          control={control}
          name="description"
          englishName="en.description"
          label={t('description')}
          characterLimit={MODEL_DESCRIPTION_MAX_LENGTH}
          multiline
        />
        <FormTextField
          control={control}
          name="releaseDate"
          label={t('releaseDate')}
          hint={t('releaseDateHint')}
          keyboardType="numbers-and-punctuation"
        />
        <AliasesField control={control} name="aliases" label={t('aliases')} />
      </FormSection>
      <FormSection title={t('specs')}>
        <SpecFields control={control} initialKeys={SPEC_KEYS.filter(key => key in input.specs)} />
        <TranslatedField
          control={control}
          name="specNote"
          englishName="en.specNote"
          label={t('specNote')}
          characterLimit={SPEC_NOTE_MAX_LENGTH}
          multiline
        />
      </FormSection>
    </RecordForm>
  );
}
