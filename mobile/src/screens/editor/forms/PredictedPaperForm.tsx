import { describeCategories } from '@hoverbook/core/editor/describe-categories';
import type { RecordInputs } from '@hoverbook/core/editor/records';
import { getCategoryName, LICENCE_CATEGORIES } from '@hoverbook/core/exam/categories';
import {
  listPaperQuestionIds,
  type PaperSection,
  predictedPaperInputSchema,
} from '@hoverbook/core/exam/predicted-paper';
import { useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useBank } from '../../../store/exam/examHooks';
import type { ResourceFormProps } from '../editSession';
import { CategoriesField } from '../fields/CategoriesField';
import { EntryList } from '../fields/EntryList';
import type { ControlProps } from '../fields/fieldProps';
import { FormSection } from '../fields/FormSection';
import { NumberField } from '../fields/NumberField';
import { QuestionsField } from '../fields/QuestionsField';
import { BLANK_TEXT, LocalizedField } from '../fields/TranslatedField';
import { RecordForm } from '../RecordForm';
import { getNextOrder } from './nextOrder';

type PaperInput = RecordInputs['predicted-papers'];

const createSection = (): PaperSection => ({ categories: LICENCE_CATEGORIES, questionIds: [] });

function PaperSizes({ control }: ControlProps<PaperInput, PaperInput>) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const sections = useWatch({ control, name: 'sections' });
  return (
    <FormSection title={t('paperSizes')}>
      <Column gap="xs">
        {LICENCE_CATEGORIES.map(category => (
          <Row key={category} gap="sm" accessible>
            <Text variant="footnote" color="secondary" flex>
              {getCategoryName(category)[language]}
            </Text>
            <Text bold>{listPaperQuestionIds({ sections }, category).length}</Text>
          </Row>
        ))}
      </Column>
    </FormSection>
  );
}

export function PredictedPaperForm({ session }: ResourceFormProps<'predicted-papers'>) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const form = useSchemaForm(predictedPaperInputSchema, {
    order: getNextOrder(useBank().predictedPapers),
    title: BLANK_TEXT,
    reason: BLANK_TEXT,
    sections: [createSection()],
    ...session.initialInput,
  });
  const { control } = form;

  function describeSection({ categories, questionIds }: PaperSection): string {
    const categoriesText = describeCategories(categories, language);
    return t('sectionSummary', { categories: categoriesText, count: questionIds.length });
  }

  return (
    <RecordForm session={session} form={form}>
      <FormSection title={t('basics')}>
        <LocalizedField control={control} name="title" label={t('title')} />
        <LocalizedField control={control} name="reason" label={t('reason')} multiline />
        <NumberField control={control} name="order" label={t('order')} hint={t('orderHint')} />
      </FormSection>
      <EntryList
        control={control}
        name="sections"
        title={t('sections')}
        addLabel={t('addSection')}
        createEntry={createSection}
        describeEntry={describeSection}
      >
        {index => (
          <>
            <CategoriesField
              control={control}
              name={`sections.${index}.categories`}
              label={t('categories')}
            />
            <QuestionsField
              control={control}
              name={`sections.${index}.questionIds`}
              label={t('chooseQuestions')}
            />
          </>
        )}
      </EntryList>
      <PaperSizes control={control} />
    </RecordForm>
  );
}
