import {
  ARTICLE_BODY_MAX_LENGTH,
  ARTICLE_SUMMARY_MAX_LENGTH,
  ARTICLE_TYPES,
  articleInputSchema,
  MAX_ARTICLE_MODELS,
} from '@hoverbook/core/catalog/article';
import { type Language, localizeResource } from '@hoverbook/core/common/language';
import { Controller } from 'react-hook-form';
import type * as z from 'zod';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/form/DateField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Markdown } from '../../../components/Markdown';
import { Text } from '../../../components/Text';
import { useDevice } from '../../../device/DeviceContext';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useStrings } from '../../../i18n/strings';
import type { ResourceFormProps } from '../editSession';
import { FormSection } from '../fields/FormSection';
import { ImagesField } from '../fields/ImagesField';
import { ModelsField } from '../fields/ModelsField';
import { SelectField } from '../fields/SelectField';
import { TranslatedField } from '../fields/TranslatedField';
import { RecordForm } from '../RecordForm';

const BLANK_TEXTS = { title: '', summary: '', bodyMarkdown: '' };

function renderPreview(values: z.input<typeof articleInputSchema>, language: Language) {
  const { title, summary, bodyMarkdown } = localizeResource(values, language);
  return (
    <Card gap="md">
      <Text variant="title">{title}</Text>
      {summary ? <Text color="secondary">{summary}</Text> : null}
      <Markdown source={bodyMarkdown} />
    </Card>
  );
}

export function ArticleForm({ session }: ResourceFormProps<'articles'>) {
  const t = useStrings(editorFieldStrings);
  const tCatalog = useStrings(catalogStrings);
  const form = useSchemaForm(articleInputSchema, {
    ...BLANK_TEXTS,
    en: BLANK_TEXTS,
    type: 'news',
    modelIds: [],
    publishedAt: new Date(useDevice().getTimeMs()).toISOString(),
    ...session.initialInput,
  });
  const { control } = form;
  return (
    <RecordForm session={session} form={form} renderPreview={renderPreview}>
      <FormSection title={t('basics')}>
        <TranslatedField control={control} name="title" englishName="en.title" label={t('title')} />
        <SelectField
          control={control}
          name="type"
          label={t('type')}
          options={ARTICLE_TYPES.map(value => ({ value, label: tCatalog(value) }))}
        />
        <ImagesField control={control} name="coverUrl" label={t('cover')} maxCount={1} />
        <ModelsField
          control={control}
          name="modelIds"
          label={t('linkedModels')}
          maxCount={MAX_ARTICLE_MODELS}
        />
        <Controller
          control={control}
          name="publishedAt"
          render={({ field, fieldState }) => (
            <DateField
              label={t('publishedAt')}
              mode="date"
              value={new Date(field.value)}
              onChange={date => field.onChange(date.toISOString())}
              error={fieldState.error?.message}
            />
          )}
        />
      </FormSection>
      <FormSection title={t('content')}>
        <TranslatedField
          control={control}
          name="summary"
          englishName="en.summary"
          label={t('summary')}
          characterLimit={ARTICLE_SUMMARY_MAX_LENGTH}
          multiline
        />
        <TranslatedField
          control={control}
          name="bodyMarkdown"
          englishName="en.bodyMarkdown"
          label={t('body')}
          hint={t('markdownHint')}
          characterLimit={ARTICLE_BODY_MAX_LENGTH}
          multiline
        />
      </FormSection>
    </RecordForm>
  );
}
