import { pickText } from '@hoverbook/core/common/language';
import {
  convertAnswer,
  convertToQuestionInput,
  createBlankQuestion,
  createQuestionFormValues,
  questionFormSchema,
} from '@hoverbook/core/editor/question-form';
import { CHAPTER_NAMES, CHAPTERS } from '@hoverbook/core/exam/chapters';
import {
  MAX_EXPLANATION_LENGTH,
  MAX_STEM_LENGTH,
  QUESTION_STATUSES,
  QUESTION_TYPE_NAMES,
  QUESTION_TYPES,
} from '@hoverbook/core/exam/question';
import { useController, useWatch } from 'react-hook-form';
import { Field } from '../../../components/form/Field';
import { FormTextField } from '../../../components/form/FormTextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { createOptions } from '../../../components/options';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useDevice } from '../../../device/DeviceContext';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { editorStrings } from '../../../i18n/editorStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useBank } from '../../../store/exam/examHooks';
import type { ResourceFormProps } from '../editSession';
import { CategoriesField } from '../fields/CategoriesField';
import { FigureField } from '../fields/FigureField';
import { FormSection } from '../fields/FormSection';
import { NumberField } from '../fields/NumberField';
import { SelectField } from '../fields/SelectField';
import { SwitchField } from '../fields/SwitchField';
import { TranslatedField } from '../fields/TranslatedField';
import { FeedbackSection } from '../queues/FeedbackSection';
import { RecordForm } from '../RecordForm';
import { OptionsSection, type QuestionControlProps } from './OptionsSection';
import { KeyChangeNotice, OutdatedRuleNotice } from './QuestionNotices';
import { QuestionPreview } from './QuestionPreview';

function StatusControl({ control }: QuestionControlProps) {
  const t = useStrings(editorStrings);
  const { field } = useController({ control, name: 'status' });
  const options = QUESTION_STATUSES.map(value => ({ value, label: t(value) }));
  return <SegmentedControl options={options} value={field.value} onChange={field.onChange} />;
}

function TypeControl({ control }: QuestionControlProps) {
  const { field: type } = useController({ control, name: 'type' });
  const { field: answer } = useController({ control, name: 'answer' });
  return (
    <SegmentedControl
      options={createOptions(QUESTION_TYPES, QUESTION_TYPE_NAMES, useLanguage())}
      value={type.value}
      onChange={nextType => {
        answer.onChange(convertAnswer(answer.value, type.value, nextType));
        type.onChange(nextType);
      }}
    />
  );
}

/** Offers the key points of the question's chapter. */
function KeyPointField({ control }: QuestionControlProps) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const [chapter, keyPointId] = useWatch({ control, name: ['chapter', 'keyPointId'] });
  const options = useBank()
    .keyPoints.filter(keyPoint => keyPoint.chapter === chapter || keyPoint.id === keyPointId)
    .map(({ id, title }) => ({ value: id, label: pickText(title, language) }));
  return (
    <SelectField
      control={control}
      name="keyPointId"
      label={t('keyPoint')}
      options={[{ value: null, label: t('none') }, ...options]}
    />
  );
}

/** The bank's latest year: a later one would replace the candidates' whole set of new questions. */
function useDefaultYearTag(): number {
  const { questions } = useBank();
  const device = useDevice();
  const latestYearTag = questions.reduce((latest, { yearTag }) => Math.max(latest, yearTag), 0);
  return latestYearTag || new Date(device.getTimeMs()).getFullYear();
}

export function QuestionForm({ session }: ResourceFormProps<'questions'>) {
  const { record, initialInput, preset } = session;
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  const blankQuestion = createBlankQuestion(useDefaultYearTag(), preset.chapter);
  const form = useSchemaForm(
    questionFormSchema,
    createQuestionFormValues(initialInput ?? blankQuestion),
  );
  const { control } = form;
  return (
    <RecordForm
      session={session}
      form={form}
      renderPreview={(values, previewLanguage) => (
        <QuestionPreview input={convertToQuestionInput(values)} language={previewLanguage} />
      )}
    >
      <FormSection title={t('question')}>
        <Field label={t('status')}>
          <StatusControl control={control} />
        </Field>
        <Field label={t('type')}>
          <TypeControl control={control} />
        </Field>
        <TranslatedField
          control={control}
          name="stem"
          englishName="en.stem"
          label={t('stem')}
          characterLimit={MAX_STEM_LENGTH}
          multiline
        />
        <FigureField control={control} name="figureId" label={t('figure')} />
      </FormSection>
      <OptionsSection control={control}>
        {record?.status === 'published' && (
          <KeyChangeNotice control={control} storedInput={record} />
        )}
        <OutdatedRuleNotice control={control} />
      </OptionsSection>
      <FormSection title={t('afterAnswering')}>
        <TranslatedField
          control={control}
          name="explanation"
          englishName="en.explanation"
          label={t('explanation')}
          characterLimit={MAX_EXPLANATION_LENGTH}
          multiline
        />
        <TranslatedField
          control={control}
          name="source"
          englishName="en.source"
          label={t('source')}
        />
      </FormSection>
      <FormSection title={t('classification')}>
        <CategoriesField control={control} name="categories" label={t('categories')} />
        <SelectField
          control={control}
          name="chapter"
          label={t('chapter')}
          options={createOptions(CHAPTERS, CHAPTER_NAMES, language)}
        />
        <KeyPointField control={control} />
        <FormTextField control={control} name="topic" label={t('topic')} />
        <NumberField
          control={control}
          name="yearTag"
          label={t('yearTag')}
          hint={t('yearTagHint')}
        />
        <SwitchField control={control} name="isScenario" label={t('isScenario')} />
      </FormSection>
      {record && <FeedbackSection questionId={record.id} />}
    </RecordForm>
  );
}
