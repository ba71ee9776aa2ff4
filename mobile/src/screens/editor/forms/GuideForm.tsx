import { pickText } from '@hoverbook/core/common/language';
import {
  AIRCRAFT_NAMES,
  AIRCRAFT_TYPES,
  LEVEL_NAMES,
  LICENCE_LEVELS,
} from '@hoverbook/core/exam/categories';
import { GUIDE_ANIMATIONS } from '@hoverbook/core/exam/guide';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { createOptions } from '../../../components/options';
import { editorFieldStrings } from '../../../i18n/editorFieldStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useBank } from '../../../store/exam/examHooks';
import type { ResourceFormProps } from '../editSession';
import { EntryList } from '../fields/EntryList';
import type { ControlProps } from '../fields/fieldProps';
import { FigureField } from '../fields/FigureField';
import { FormSection } from '../fields/FormSection';
import { MultiSelectField } from '../fields/MultiSelectField';
import { NumberField } from '../fields/NumberField';
import { SelectField } from '../fields/SelectField';
import { BLANK_TEXT, LocalizedField } from '../fields/TranslatedField';
import { RecordForm } from '../RecordForm';
import {
  createBlankGuide,
  createChecklistEntry,
  createGuideValues,
  expandScope,
  guideFormSchema,
  type GuideInput,
  type GuideValues,
} from './guideValues';
import { getNextOrder } from './nextOrder';

type GuideControlProps = ControlProps<GuideValues, GuideInput>;
type EntryPrefix = `${'tolerances' | 'steps' | 'failures' | 'checklist'}.${number}.`;

function ScopeFields({ control, prefix = '' }: GuideControlProps & { prefix?: EntryPrefix | '' }) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  return (
    <>
      <MultiSelectField
        control={control}
        name={`${prefix}aircraft`}
        label={t('aircraft')}
        options={createOptions(AIRCRAFT_TYPES, AIRCRAFT_NAMES, language)}
      />
      <MultiSelectField
        control={control}
        name={`${prefix}levels`}
        label={t('levels')}
        options={createOptions(LICENCE_LEVELS, LEVEL_NAMES, language)}
      />
    </>
  );
}

function GuideEntries({ control }: GuideControlProps) {
  const t = useStrings(editorFieldStrings);
  const language = useLanguage();
  return (
    <>
      <EntryList
        control={control}
        name="tolerances"
        title={t('tolerances')}
        addLabel={t('addTolerance')}
        createEntry={() => expandScope({ label: BLANK_TEXT, value: BLANK_TEXT })}
        describeEntry={({ label, value }) =>
          [pickText(label, language), pickText(value, language)].filter(Boolean).join(' · ')
        }
      >
        {index => (
          <>
            <LocalizedField
              control={control}
              name={`tolerances.${index}.label`}
              label={t('label')}
            />
            <LocalizedField
              control={control}
              name={`tolerances.${index}.value`}
              label={t('value')}
            />
            <ScopeFields control={control} prefix={`tolerances.${index}.`} />
          </>
        )}
      </EntryList>
      <EntryList
        control={control}
        name="steps"
        title={t('steps')}
        addLabel={t('addStep')}
        createEntry={() => expandScope({ title: BLANK_TEXT, body: BLANK_TEXT })}
        describeEntry={({ title }) => pickText(title, language)}
      >
        {index => (
          <>
            <LocalizedField control={control} name={`steps.${index}.title`} label={t('title')} />
            <LocalizedField
              control={control}
              name={`steps.${index}.body`}
              label={t('body')}
              multiline
            />
            <ScopeFields control={control} prefix={`steps.${index}.`} />
          </>
        )}
      </EntryList>
      <EntryList
        control={control}
        name="failures"
        title={t('failures')}
        addLabel={t('addFailure')}
        createEntry={() => expandScope({ fault: BLANK_TEXT, correction: BLANK_TEXT })}
        describeEntry={({ fault }) => pickText(fault, language)}
      >
        {index => (
          <>
            <LocalizedField control={control} name={`failures.${index}.fault`} label={t('fault')} />
            <LocalizedField
              control={control}
              name={`failures.${index}.correction`}
              label={t('correction')}
              multiline
            />
            <ScopeFields control={control} prefix={`failures.${index}.`} />
          </>
        )}
      </EntryList>
      <EntryList
        control={control}
        name="checklist"
        title={t('checklist')}
        addLabel={t('addCheck')}
        createEntry={createChecklistEntry}
        describeEntry={({ text }) => pickText(text, language)}
      >
        {index => (
          <>
            <LocalizedField control={control} name={`checklist.${index}.text`} label={t('check')} />
            <ScopeFields control={control} prefix={`checklist.${index}.`} />
          </>
        )}
      </EntryList>
    </>
  );
}

export function GuideForm({ session }: ResourceFormProps<'guides'>) {
  const t = useStrings(editorFieldStrings);
  const { guides } = useBank();
  const input = session.initialInput ?? createBlankGuide(getNextOrder(guides));
  const form = useSchemaForm(guideFormSchema, createGuideValues(input));
  const { control } = form;
  const animationOptions = [null, ...GUIDE_ANIMATIONS].map(value => ({
    value,
    label: t(value ?? 'none'),
  }));
  return (
    <RecordForm session={session} form={form}>
      <FormSection title={t('content')}>
        <LocalizedField control={control} name="title" label={t('title')} />
        <LocalizedField control={control} name="summary" label={t('summary')} multiline />
        <LocalizedField control={control} name="source" label={t('source')} />
        <FigureField control={control} name="figureId" label={t('figure')} />
        <SelectField
          control={control}
          name="animation"
          label={t('animation')}
          options={animationOptions}
        />
      </FormSection>
      <GuideEntries control={control} />
      <FormSection title={t('classification')}>
        <ScopeFields control={control} />
        <NumberField control={control} name="order" label={t('order')} hint={t('orderHint')} />
      </FormSection>
    </RecordForm>
  );
}
