import { brandInputSchema, MAX_BRAND_SORT_ORDER } from '@hoverbook/core/catalog/brand';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';
import type { ResourceFormProps } from '../editSession';
import { AliasesField } from '../fields/AliasesField';
import { FormSection } from '../fields/FormSection';
import { ImagesField } from '../fields/ImagesField';
import { NumberField } from '../fields/NumberField';
import { TranslatedField } from '../fields/TranslatedField';
import { RecordForm } from '../RecordForm';

const BLANK_BRAND = {
  name: '',
  aliases: [],
  logoUrl: null,
  sortOrder: MAX_BRAND_SORT_ORDER,
  en: { name: '' },
};

export function BrandForm({ session }: ResourceFormProps<'brands'>) {
  const t = useStrings(editorFieldStrings);
  const form = useSchemaForm(brandInputSchema, session.initialInput ?? BLANK_BRAND);
  const { control } = form;
  return (
    <RecordForm session={session} form={form}>
      <FormSection title={t('basics')}>
        <TranslatedField control={control} name="name" englishName="en.name" label={t('name')} />
        <AliasesField control={control} name="aliases" label={t('aliases')} />
        <ImagesField control={control} name="logoUrl" label={t('logo')} maxCount={1} />
        <NumberField control={control} name="sortOrder" label={t('order')} hint={t('orderHint')} />
      </FormSection>
    </RecordForm>
  );
}
