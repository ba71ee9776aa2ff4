import { type Language, type LocalizedText, pickText } from '@hoverbook/core/common/language';
import { INPUT_SCHEMAS, type RecordInputs } from '@hoverbook/core/editor/records';
import { LICENCE_CATEGORIES } from '@hoverbook/core/exam/categories';
import { CHAPTER_NAMES, CHAPTERS } from '@hoverbook/core/exam/chapters';
import * as z from 'zod';
import { Card } from '../../../components/Card';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { ListGroup } from '../../../components/ListRow';
import { Markdown } from '../../../components/Markdown';
import { createOptions } from '../../../components/options';
import { StudyFigure } from '../../../components/StudyFigure';
import { Text } from '../../../components/Text';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useBank } from '../../../store/exam/examHooks';
import { FactRow } from '../../study/FactRow';
import type { ResourceFormProps } from '../editSession';
import { CategoriesField } from '../fields/CategoriesField';
import { EntryList } from '../fields/EntryList';
import { FigureField } from '../fields/FigureField';
import { FormSection } from '../fields/FormSection';
import { NumberField } from '../fields/NumberField';
import { SelectField } from '../fields/SelectField';
import { BLANK_TEXT, LocalizedField } from '../fields/TranslatedField';
import { RecordForm } from '../RecordForm';
import { getNextOrder } from './nextOrder';

type KeyPointValues = RecordInputs['key-points'] & { source: LocalizedText };

function convertToInput({ source, ...fields }: KeyPointValues): RecordInputs['key-points'] {
  return { ...fields, source: source.zh.trim() || source.en.trim() ? source : null };
}

const formSchema = z.preprocess(convertToInput, INPUT_SCHEMAS['key-points']);

function KeyPointPreview({ values, language }: { values: KeyPointValues; language: Language }) {
  const figure = useBank().findItem('figure', values.figureId);
  return (
    <>
      <Text variant="title">{pickText(values.title, language)}</Text>
      <Text color="secondary">{pickText(values.summary, language)}</Text>
      <Card gap="md">
        {figure && <StudyFigure svg={figure.svg} language={language} />}
        <Markdown source={pickText(values.body, language)} />
      </Card>
      {values.numbers.length > 0 && (
        <ListGroup>
          {values.numbers.map((fact, index) => (
            <FactRow key={index} fact={fact} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function KeyPointForm({ session }: ResourceFormProps<'key-points'>) {
  const { initialInput, preset } = session;
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const form = useSchemaForm(formSchema, {
    chapter: preset.chapter,
    categories: LICENCE_CATEGORIES,
    order: getNextOrder(useBank().keyPoints),
    title: BLANK_TEXT,
    summary: BLANK_TEXT,
    body: BLANK_TEXT,
    figureId: null,
    numbers: [],
    ...initialInput,
    source: initialInput?.source ?? BLANK_TEXT,
  });
  const { control } = form;
  return (
    <RecordForm
      session={session}
      form={form}
      renderPreview={(values, previewLanguage) => (
        <KeyPointPreview values={values} language={previewLanguage} />
      )}
    >
      <FormSection title={t('content')}>
        <LocalizedField control={control} name="title" label={t('title')} />
        <LocalizedField control={control} name="summary" label={t('summary')} multiline />
        <LocalizedField
          control={control}
          name="body"
          label={t('body')}
          hint={t('markdownHint')}
          multiline
        />
        <FigureField control={control} name="figureId" label={t('figure')} />
        <LocalizedField control={control} name="source" label={t('source')} />
      </FormSection>
      <EntryList
        control={control}
        name="numbers"
        title={t('numbers')}
        addLabel={t('addNumber')}
        createEntry={() => ({ label: BLANK_TEXT, value: BLANK_TEXT })}
        describeEntry={({ label }) => pickText(label, language)}
      >
        {index => (
          <>
            <LocalizedField control={control} name={`numbers.${index}.label`} label={t('label')} />
            <LocalizedField control={control} name={`numbers.${index}.value`} label={t('value')} />
          </>
        )}
      </EntryList>
      <FormSection title={t('classification')}>
        <CategoriesField control={control} name="categories" label={t('categories')} />
        <SelectField
          control={control}
          name="chapter"
          label={t('chapter')}
          options={createOptions(CHAPTERS, CHAPTER_NAMES, language)}
        />
        <NumberField control={control} name="order" label={t('order')} hint={t('orderHint')} />
      </FormSection>
    </RecordForm>
  );
}
